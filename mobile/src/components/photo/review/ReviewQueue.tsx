import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../kit/EmptyState';
import { ErrorState } from '../../kit/ErrorState';
import { LoadingState } from '../../kit/LoadingState';
import type { TrailPhotos } from '../gallery/useTrailPhotos';
import { PendingPhoto } from './PendingPhoto';

interface ReviewQueueProps {
  query: TrailPhotos;
}

/** Shows pending photos one at a time. */
export function ReviewQueue({ query }: ReviewQueueProps): ReactElement {
  const { t } = useTranslation();
  const [shownPhotoId, setShownPhotoId] = useState<string>();
  // The shown photo stays until it is decided, whatever a refetch puts ahead of it.
  const photo = query.photos?.find(({ id }) => id === shownPhotoId) ?? query.photos?.[0];
  if (photo?.id !== shownPhotoId) setShownPhotoId(photo?.id);

  if (photo) return <PendingPhoto key={photo.id} photo={photo} />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.photos || query.isFetching) return <LoadingState />;
  return (
    <EmptyState
      icon="check-decagram-outline"
      title={t('photo.review.emptyTitle')}
      message={t('photo.review.emptyMessage')}
      action={{
        label: t('photo.review.refresh'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: query.refetch,
      }}
    />
  );
}
