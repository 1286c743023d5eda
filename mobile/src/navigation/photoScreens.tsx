import { CameraScreen } from '../screens/CameraScreen';
import { GalleryScreen } from '../screens/GalleryScreen';
import { PhotoEditorScreen } from '../screens/PhotoEditorScreen';
import { PhotoReviewScreen } from '../screens/PhotoReviewScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import type { PhotoPoint } from '../state/photos/ownPhoto';
import { Stack } from './stack';

export type PhotoRoutes = {
  Camera: { photoPoint: PhotoPoint; replacedPhotoId?: string };
  PhotoEditor: { photoId: string };
  Gallery: { trailId: string };
  PhotoViewer: { trailId: string; photoId: string; canTakeDown?: boolean };
  PhotoReview: { trailId: string };
};

// On iOS the swipe back would take over a sticker or a photo dragged to the right.
const NO_SWIPE_BACK = { gestureEnabled: false };

export const photoScreens = (
  <Stack.Group>
    <Stack.Screen name="Camera" component={CameraScreen} />
    <Stack.Screen name="PhotoEditor" component={PhotoEditorScreen} options={NO_SWIPE_BACK} />
    <Stack.Screen name="Gallery" component={GalleryScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={NO_SWIPE_BACK} />
    <Stack.Screen name="PhotoReview" component={PhotoReviewScreen} />
  </Stack.Group>
);
