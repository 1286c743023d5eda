import { ScanScreen } from '../screens/ScanScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { TrailDetailScreen } from '../screens/TrailDetailScreen';
import { Stack } from './stack';

export type ExploreRoutes = {
  TrailDetail: { trailId: string };
  Scan: undefined;
  Search: undefined;
};

export const exploreScreens = (
  <Stack.Group>
    <Stack.Screen name="TrailDetail" component={TrailDetailScreen} />
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
