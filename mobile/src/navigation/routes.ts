import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './accountScreens';
import type { ExploreRoutes } from './exploreScreens';
import type { OrganiseRoutes } from './organiseScreens';
import type { PhotoRoutes } from './photoScreens';
import type { WalkRoutes } from './walkScreens';

export type TabRoutes = {
  Explore: undefined;
  MyWalks: undefined;
  Favourites: undefined;
  Organise: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ExploreRoutes &
  OrganiseRoutes &
  PhotoRoutes &
  WalkRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
