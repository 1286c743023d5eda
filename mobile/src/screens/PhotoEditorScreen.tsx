import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/kit/EmptyState';
import { Screen } from '../components/kit/Screen';
import { PhotoEditor } from '../components/photo/editor/PhotoEditor';
import { SubmittedPhoto } from '../components/photo/own/SubmittedPhoto';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../state/hooks';
import { isEditable } from '../state/photos/ownPhoto';
import { selectOwnPhoto } from '../state/photos/photoSelectors';

/** Edits a photo until it is submitted, and from then on shows its review state. */
export function PhotoEditorScreen({ route }: ScreenProps<'PhotoEditor'>): ReactElement {
  const { t } = useTranslation();
  const photo = useAppSelector(state => selectOwnPhoto(state, route.params.photoId));

  if (isEditable(photo)) return <PhotoEditor key={photo.id} photo={photo} />;
  if (photo) return <SubmittedPhoto photo={photo} />;
  return (
    <Screen title={t('photo.own.screenTitle')}>
      <EmptyState
        icon="image-off-outline"
        title={t('photo.own.missingTitle')}
        message={t('photo.own.missingMessage')}
      />
    </Screen>
  );
}
