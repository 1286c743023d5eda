import { Stack } from './stack';

export type OrganiseRoutes = {
  TrailEditor: { trailId: string };
};

export const organiseScreens = <Stack.Group>{null}</Stack.Group>;
