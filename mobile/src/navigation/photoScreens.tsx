import { Stack } from './stack';

export type PhotoRoutes = {
  PhotoReview: { trailId: string };
};

export const photoScreens = <Stack.Group>{null}</Stack.Group>;
