import { Stack } from './stack';

export type ExploreRoutes = {
  TrailDetail: { trailId: string };
  Scan: undefined;
};

export const exploreScreens = <Stack.Group>{null}</Stack.Group>;
