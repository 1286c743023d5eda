import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { InitialState, Theme } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../state/hooks';
import type { RootState } from '../state/rootReducer';
import { selectActiveWalk } from '../state/walks/walksSlice';
import { colors } from '../theme/theme';
import { accountScreens } from './accountScreens';
import { exploreScreens } from './exploreScreens';
import { subscribeToTrailLinks } from './linking';
import { organiseScreens } from './organiseScreens';
import { photoScreens } from './photoScreens';
import type { RootRoutes } from './routes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useSignInOnExpiry } from './useSignInOnExpiry';
import { walkScreens } from './walkScreens';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.gold,
    background: colors.night,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.berry,
  },
};

/** The screens can remount during a walk: after an error, or when Android recreates the activity. */
function createInitialState(state: RootState): InitialState | undefined {
  const walk = selectActiveWalk(state);
  return walk && { routes: [{ name: 'Tabs' }, { name: 'Walk', params: { walkId: walk.id } }] };
}

export function RootNavigator(): ReactElement {
  const store = useStore<RootState>();
  const [initialState] = useState(() => createInitialState(store.getState()));
  const { device } = useServices();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);

  useSignInOnExpiry(navigation);
  useEffect(
    () => (isReady ? subscribeToTrailLinks(device.lifecycle, navigation) : undefined),
    [isReady, device, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {exploreScreens}
        {walkScreens}
        {photoScreens}
        {organiseScreens}
        {accountScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
