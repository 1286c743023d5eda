import type { Bounds } from '@glimmerlane/core/model/geometry';
import { DraftProvider } from '../components/organise/DraftProvider';
import { EditAreaScreen } from '../screens/EditAreaScreen';
import { EditDetailsScreen } from '../screens/EditDetailsScreen';
import { EditGuideLineScreen } from '../screens/EditGuideLineScreen';
import { EditLetterScreen } from '../screens/EditLetterScreen';
import { EditMapScreen } from '../screens/EditMapScreen';
import { EditStopListScreen } from '../screens/EditStopListScreen';
import { EditStopScreen } from '../screens/EditStopScreen';
import { EditWordScreen } from '../screens/EditWordScreen';
import { GuideLinesScreen } from '../screens/GuideLinesScreen';
import { PosterScreen } from '../screens/PosterScreen';
import { PublishScreen } from '../screens/PublishScreen';
import { RedeemScreen } from '../screens/RedeemScreen';
import { TrailEditorScreen } from '../screens/TrailEditorScreen';
import { VotingControlScreen } from '../screens/VotingControlScreen';
import { Stack } from './stack';

type TrailParams = { trailId: string };

export type OrganiseRoutes = {
  TrailEditor: TrailParams;
  /** With `isNew`, details and area are the first two steps of creating a trail. */
  EditDetails: TrailParams & { isNew?: boolean };
  EditArea: TrailParams & { isNew?: boolean };
  EditMap: TrailParams & { stopId?: string; searchedBounds?: Bounds };
  EditStopList: TrailParams;
  EditStop: TrailParams & { stopId: string };
  EditWord: TrailParams;
  EditLetter: TrailParams & { letterIndex: number };
  GuideLines: TrailParams;
  EditGuideLine: TrailParams & { lineId: string };
  Publish: TrailParams;
  Poster: TrailParams;
  VotingControl: TrailParams;
  Redeem: TrailParams;
};

export const organiseScreens = (
  <Stack.Group
    screenLayout={({ route, children }) => (
      <DraftProvider
        trailId={(route.params as TrailParams).trailId}
        shouldRefresh={route.name === 'TrailEditor'}
      >
        {children}
      </DraftProvider>
    )}
  >
    <Stack.Screen name="TrailEditor" component={TrailEditorScreen} />
    <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
    <Stack.Screen name="EditArea" component={EditAreaScreen} />
    {/* On iOS the back swipe would take over a drag of the map. */}
    <Stack.Screen name="EditMap" component={EditMapScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="EditStopList" component={EditStopListScreen} />
    <Stack.Screen name="EditStop" component={EditStopScreen} />
    <Stack.Screen name="EditWord" component={EditWordScreen} />
    <Stack.Screen name="EditLetter" component={EditLetterScreen} />
    <Stack.Screen name="GuideLines" component={GuideLinesScreen} />
    <Stack.Screen name="EditGuideLine" component={EditGuideLineScreen} />
    <Stack.Screen name="Publish" component={PublishScreen} />
    <Stack.Screen name="Poster" component={PosterScreen} />
    <Stack.Screen name="VotingControl" component={VotingControlScreen} />
    <Stack.Screen name="Redeem" component={RedeemScreen} />
  </Stack.Group>
);
