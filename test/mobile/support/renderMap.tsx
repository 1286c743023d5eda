import { Stack } from '@glimmerlane/mobile/src/navigation/stack';
import { RuntimeContext } from '@glimmerlane/mobile/src/state/hooks';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { View } from 'react-native';
import { Provider } from 'react-redux';

/** Renders a map alone on a screen. `coverScreen` pushes another screen over it. */
export async function renderMap(runtime, element) {
  const navigation = createNavigationContainerRef();
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Map">{() => children}</Stack.Screen>
            <Stack.Screen name="Cover" component={View} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </RuntimeContext>
  );
  await renderAsync(element, { wrapper });
  return { coverScreen: () => navigation.navigate('Cover') };
}
