import { FinishScreen } from '../screens/FinishScreen';
import { MagicWordScreen } from '../screens/MagicWordScreen';
import { StopArrivedScreen } from '../screens/StopArrivedScreen';
import { StoryScreen } from '../screens/StoryScreen';
import { TreatScreen } from '../screens/TreatScreen';
import { WalkScreen } from '../screens/WalkScreen';
import { Stack } from './stack';
import { withWalk } from './withWalk';

export type WalkRoutes = {
  Walk: { walkId: string };
  StopArrived: { walkId: string; stopId: string };
  Story: { walkId: string };
  MagicWord: { walkId: string };
  Finish: { walkId: string };
  Treat: { walkId: string };
};

export const walkScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Finish"
      component={withWalk<'Finish'>(FinishScreen)}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="MagicWord" component={withWalk<'MagicWord'>(MagicWordScreen)} />
    <Stack.Screen
      name="StopArrived"
      component={withWalk<'StopArrived'>(StopArrivedScreen)}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="Story" component={withWalk<'Story'>(StoryScreen)} />
    <Stack.Screen name="Treat" component={withWalk<'Treat'>(TreatScreen)} />
    <Stack.Screen
      name="Walk"
      component={withWalk<'Walk'>(WalkScreen)}
      options={{ gestureEnabled: false }}
    />
  </Stack.Group>
);
