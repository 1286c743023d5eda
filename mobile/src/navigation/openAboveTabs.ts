import { StackActions } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** Opens a screen with only the tabs below it, so that Back leads there. */
export function openAboveTabs<Name extends keyof RootRoutes>(
  navigation: { dispatch(action: NavigationAction): void },
  name: Name,
  params: RootRoutes[Name],
): void {
  navigation.dispatch(StackActions.popTo('Tabs'));
  navigation.dispatch(StackActions.push(name, params));
}
