import type { Photo } from '@glimmerlane/core/model/photo';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/stack';
import { colors } from '../../../theme/theme';
import { Touchable } from '../../kit/Touchable';
import { ServerImage } from '../ServerImage';

interface GalleryTileProps {
  photo: Photo;
  index: number;
  canTakeDown?: boolean;
}

export const COLUMN_COUNT = 3;
export const TILE_PADDING = 3;

/** One cell of a row of approved photos. It opens the full-screen view. */
export const GalleryTile = memo(function GalleryTile({
  photo,
  index,
  canTakeDown,
}: GalleryTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={t('photo.gallery.photoLabel', { number: index + 1 })}
        onPress={() =>
          navigation.navigate('PhotoViewer', {
            trailId: photo.trailId,
            photoId: photo.id,
            canTakeDown,
          })
        }
        style={styles.tile}
      >
        <ServerImage path={photo.thumbnailUrl} isPrivate={canTakeDown} isThumbnail />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: TILE_PADDING },
  tile: { aspectRatio: 3 / 4, overflow: 'hidden', backgroundColor: colors.card, borderRadius: 8 },
});
