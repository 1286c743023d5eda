import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiFailure } from '../../api/ApiError';
import { useStackNavigation } from '../../navigation/stack';
import { describeError } from '../../text/describeError';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { LoadingState } from '../kit/LoadingState';
import { Section } from '../kit/Section';
import { COLUMN_COUNT, GalleryTile, TILE_PADDING } from './gallery/GalleryTile';
import { useTrailPhotos } from './gallery/useTrailPhotos';

interface TrailGalleryProps {
  trailId: string;
}

function GalleryPreview({ trailId }: TrailGalleryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { photos, error, refetch } = useTrailPhotos({ trailId, state: 'approved' });

  if (!photos && !error) return <LoadingState />;
  if (!photos) {
    const isOffline = toApiFailure(error).code === 'unreachable';
    return (
      <>
        <AppText color="quietText">
          {isOffline ? t('photo.gallery.unavailable') : describeError(error)}
        </AppText>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('photo.gallery.reload')}
          onPress={refetch}
        />
      </>
    );
  }
  if (photos.length === 0)
    return <AppText color="quietText">{t('photo.gallery.emptyMessage')}</AppText>;
  return (
    <>
      <View style={styles.row}>
        {photos.slice(0, COLUMN_COUNT).map((photo, index) => (
          <GalleryTile key={photo.id} photo={photo} index={index} />
        ))}
      </View>
      {photos.length > COLUMN_COUNT && (
        <Button
          variant="secondary"
          icon="image-multiple-outline"
          label={t('photo.gallery.seeAll')}
          onPress={() => navigation.navigate('Gallery', { trailId })}
        />
      )}
    </>
  );
}

/** Trail Detail's section: the first row of the gallery, and the way to the rest. */
export function TrailGallery({ trailId }: TrailGalleryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('photo.gallery.title')}>
      <GalleryPreview trailId={trailId} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', margin: -TILE_PADDING },
});
