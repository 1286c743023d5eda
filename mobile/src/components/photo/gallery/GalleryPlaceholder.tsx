import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../kit/EmptyState';
import { ErrorState } from '../../kit/ErrorState';
import { LoadingState } from '../../kit/LoadingState';
import type { TrailPhotos } from './useTrailPhotos';

interface GalleryPlaceholderProps {
  query: TrailPhotos;
}

/** The loading, error or empty state of a gallery that has no photo to show. */
export function GalleryPlaceholder({ query }: GalleryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.photos) return <LoadingState />;
  return (
    <EmptyState
      icon="image-multiple-outline"
      title={t('photo.gallery.emptyTitle')}
      message={t('photo.gallery.emptyMessage')}
    />
  );
}
