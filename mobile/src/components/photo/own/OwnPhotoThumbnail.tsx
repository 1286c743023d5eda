import { fitSize } from '@glimmerlane/core/photo/size';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OwnPhoto } from '../../../state/photos/ownPhoto';
import { colors } from '../../../theme/theme';
import { PhotoComposition } from '../composition/PhotoComposition';
import { ServerImage } from '../ServerImage';

interface OwnPhotoThumbnailProps {
  photo: OwnPhoto;
}

const THUMBNAIL_BOUNDS = { width: 96, height: 128 };

export function OwnPhotoThumbnail({ photo }: OwnPhotoThumbnailProps): ReactElement {
  const canvas = fitSize(photo, THUMBNAIL_BOUNDS);
  return (
    <View aria-hidden style={[styles.thumbnail, canvas]}>
      {photo.origin === 'local' ? (
        <PhotoComposition photo={photo} canvas={canvas} isThumbnail />
      ) : (
        <ServerImage path={photo.thumbnailUrl} isPrivate isThumbnail />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', backgroundColor: colors.raised, borderRadius: 6 },
});
