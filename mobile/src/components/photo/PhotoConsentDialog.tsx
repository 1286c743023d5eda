import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPhotosAwaitingConsent } from '../../state/photos/photoSelectors';
import { photoKeptAsDraft } from '../../state/photos/photosSlice';
import { submitPhoto } from '../../state/photos/submitPhoto';
import { selectUserId } from '../../state/session/sessionSlice';
import { layout } from '../kit/layout';
import { RootDialog } from '../kit/RootDialog';
import { Row } from '../kit/Row';
import { OwnPhotoThumbnail } from './own/OwnPhotoThumbnail';

/** Asks whoever signs in whether the photos submitted while signed out are theirs to send. */
export function PhotoConsentDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const photos = useAppSelector(selectPhotosAwaitingConsent);

  if (userId === null || photos.length === 0) return null;
  return (
    <RootDialog
      title={t('photo.consent.title', { count: photos.length })}
      message={t('photo.consent.message', { count: photos.length })}
      actions={[
        {
          label: t('photo.consent.confirm'),
          onPress: () => photos.forEach(({ id }) => dispatch(submitPhoto(id))),
        },
      ]}
      dismissLabel={t('photo.consent.dismiss')}
      onDismiss={() => photos.forEach(({ id }) => dispatch(photoKeptAsDraft(id)))}
    >
      <Row gap="sm" isWrapping style={layout.centered}>
        {photos.map(photo => (
          <OwnPhotoThumbnail key={photo.id} photo={photo} />
        ))}
      </Row>
    </RootDialog>
  );
}
