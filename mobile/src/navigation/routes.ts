import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExploreRoutes } from './exploreScreens';
import type { OrganiseRoutes } from './organiseScreens';
import type { PhotoRoutes } from './photoScreens';

export type TabRoutes = {
  Explore: undefined;
  MyWalks: undefined;
  Favourites: undefined;
  Organise: undefined;
};

type WalkRoutes = {
  Walk: { walkId: string };
  StopArrived: { walkId: string; stopId: string };
  Story: { walkId: string };
  Finish: { walkId: string };
  Treat: { walkId: string };
};

type AccountRoutes = {
  /** Returns to the screen below it once the user has signed in. */
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: { email: string };
  Account: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ExploreRoutes &
  OrganiseRoutes &
  PhotoRoutes &
  WalkRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
