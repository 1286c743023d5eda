import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../state/hooks';
import type { PhotoPoint } from '../../state/photos/ownPhoto';
import { selectOwnPhotos } from '../../state/photos/photoSelectors';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';

export function TakePhotoButton(photoPoint: PhotoPoint): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useAppSelector(selectOwnPhotos).filter(
    photo =>
      photo.origin === 'local' &&
      photo.walkId === photoPoint.walkId &&
      photo.stopId === photoPoint.stopId,
  ).length;
  return (
    <>
      <Button
        variant="secondary"
        size="large"
        icon="camera"
        label={t(count === 0 ? 'photo.takePhoto' : 'photo.takeAnotherPhoto')}
        onPress={() => navigation.navigate('Camera', { photoPoint })}
      />
      {count > 0 && (
        <AppText variant="caption" color="quietText" isCentered>
          {t('photo.savedCount', { count })}
        </AppText>
      )}
    </>
  );
}
