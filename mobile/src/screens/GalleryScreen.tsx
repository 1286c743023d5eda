import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/kit/Screen';
import { GalleryGrid } from '../components/photo/gallery/GalleryGrid';
import type { ScreenProps } from '../navigation/routes';

export function GalleryScreen({ route }: ScreenProps<'Gallery'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('photo.gallery.title')} isScrollable={false}>
      <GalleryGrid trailId={route.params.trailId} />
    </Screen>
  );
}
