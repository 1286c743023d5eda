import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../components/kit/ChoiceChips';
import { Screen } from '../components/kit/Screen';
import { GalleryGrid } from '../components/photo/gallery/GalleryGrid';
import { useTrailPhotos } from '../components/photo/gallery/useTrailPhotos';
import { ReviewQueue } from '../components/photo/review/ReviewQueue';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/theme';

export function PhotoReviewScreen({ route }: ScreenProps<'PhotoReview'>): ReactElement {
  const { t } = useTranslation();
  const { trailId } = route.params;
  const [shownState, setShownState] = useState<'pending' | 'approved'>('pending');
  const pendingQuery = useTrailPhotos({ trailId, state: 'pending' });
  const pendingLabel = t(
    pendingQuery.hasNextPage ? 'photo.review.pendingAtLeast' : 'photo.review.pending',
    {
      count: pendingQuery.photos?.length ?? 0,
    },
  );

  return (
    <Screen title={t('photo.review.title')} isScrollable={false}>
      <View style={styles.filter}>
        <ChoiceChips<typeof shownState>
          accessibilityLabel={t('photo.review.filter')}
          options={[
            { value: 'pending', label: pendingLabel },
            { value: 'approved', label: t('photo.review.approved') },
          ]}
          value={shownState}
          onChange={setShownState}
        />
      </View>
      {shownState === 'pending' ? (
        <ReviewQueue query={pendingQuery} />
      ) : (
        <GalleryGrid trailId={trailId} canTakeDown />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
