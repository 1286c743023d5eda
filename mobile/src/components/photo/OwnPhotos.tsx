import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectOwnPhotos } from '../../state/photos/photoSelectors';
import { Button } from '../kit/Button';
import { Section } from '../kit/Section';
import { OwnPhotoCard } from './own/OwnPhotoCard';
import { useOwnPhotoRefresh } from './own/useOwnPhotoRefresh';

interface OwnPhotosProps {
  /** Without it, the photos of every walk are listed, deleted walks included. */
  walkId?: string;
}

// The section is inside its screen's scroll view, so it cannot be a virtualised list.
const PAGE_SIZE = 8;

export function OwnPhotos({ walkId }: OwnPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const photos = useAppSelector(selectOwnPhotos).filter(
    photo => walkId === undefined || (photo.origin === 'local' && photo.walkId === walkId),
  );
  useOwnPhotoRefresh();

  if (photos.length === 0) return null;
  return (
    <Section title={t('photo.own.title')}>
      {photos.slice(0, visibleCount).map(photo => (
        <OwnPhotoCard key={photo.id} photo={photo} />
      ))}
      {photos.length > visibleCount && (
        <Button
          variant="plain"
          label={t('photo.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
