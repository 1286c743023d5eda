import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../state/hooks';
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

export function RootNavigator(): ReactElement {
  const { device } = useServices();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);

  useSignInOnExpiry(navigation);
  useEffect(
    () => (isReady ? subscribeToTrailLinks(device.lifecycle, navigation) : undefined),
    [isReady, device, navigation],
  );

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {exploreScreens}
        {photoScreens}
        {organiseScreens}
        {accountScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
