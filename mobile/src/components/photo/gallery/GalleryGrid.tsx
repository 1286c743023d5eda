import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { describeError } from '../../../text/describeError';
import { spacing } from '../../../theme/theme';
import { Banner } from '../../kit/Banner';
import { Button } from '../../kit/Button';
import { GalleryPlaceholder } from './GalleryPlaceholder';
import { COLUMN_COUNT, GalleryTile } from './GalleryTile';
import { useTrailPhotos } from './useTrailPhotos';

interface GalleryGridProps {
  trailId: string;
  /** For the trail's organiser. */
  canTakeDown?: boolean;
}

/** A trail's approved photos. The next page loads as the end comes into view. */
export function GalleryGrid({ trailId, canTakeDown }: GalleryGridProps): ReactElement {
  const { t } = useTranslation();
  const query = useTrailPhotos({ trailId, state: 'approved' });
  const footer = (
    <>
      {query.error ? <Banner tone="warning" message={describeError(query.error)} /> : null}
      <Button
        variant="plain"
        label={t('photo.showMore')}
        isLoading={query.isFetching}
        onPress={query.loadNextPage}
      />
    </>
  );
  return (
    <FlatList
      data={query.photos}
      numColumns={COLUMN_COUNT}
      renderItem={({ item, index }) => (
        <GalleryTile photo={item} index={index} canTakeDown={canTakeDown} />
      )}
      onEndReached={query.error ? undefined : query.loadNextPage}
      ListEmptyComponent={<GalleryPlaceholder query={query} />}
      ListFooterComponent={query.hasNextPage ? footer : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
});
