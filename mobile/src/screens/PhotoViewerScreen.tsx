import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/kit/IconButton';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/kit/Screen';
import { GalleryPlaceholder } from '../components/photo/gallery/GalleryPlaceholder';
import { SwipeArea } from '../components/photo/gallery/SwipeArea';
import { useTrailPhotos } from '../components/photo/gallery/useTrailPhotos';
import { TakeDownButton } from '../components/photo/review/TakeDownButton';
import { ServerImage } from '../components/photo/ServerImage';
import type { ScreenProps } from '../navigation/routes';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { trailId, photoId, canTakeDown } = route.params;
  const query = useTrailPhotos({ trailId, state: 'approved' });
  const { photos = [], loadNextPage } = query;
  // If the photo has been taken down meanwhile, the newest one is shown.
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const isLast = index === photos.length - 1;
  const shouldLoadNextPage = isLast && !query.isFetching && !query.error;

  useEffect(() => {
    if (shouldLoadNextPage) loadNextPage();
  }, [shouldLoadNextPage, loadNextPage]);

  function showAdjacentPhoto(step: number): void {
    if (photos[index + step]) navigation.setParams({ photoId: photos[index + step].id });
  }

  if (photos.length === 0) {
    return (
      <Screen title={t('photo.gallery.title')}>
        <GalleryPlaceholder query={query} />
      </Screen>
    );
  }

  const photo = photos[index];
  const title = t('photo.gallery.photoLabel', { number: index + 1 });
  const footer = (
    <Row style={styles.controls}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('photo.gallery.previous')}
        isDisabled={index === 0}
        onPress={() => showAdjacentPhoto(-1)}
      />
      {canTakeDown && (
        <TakeDownButton key={photo.id} photo={photo} onTakenDown={navigation.goBack} />
      )}
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t('photo.gallery.next')}
        isDisabled={isLast}
        onPress={() => showAdjacentPhoto(1)}
      />
    </Row>
  );
  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      <SwipeArea key={photo.id} onSwipe={showAdjacentPhoto}>
        <ServerImage path={photo.imageUrl} isPrivate={canTakeDown} accessibilityLabel={title} />
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between' },
});
