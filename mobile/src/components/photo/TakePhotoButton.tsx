import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import type { PhotoPoint } from '../../state/photos/ownPhoto';
import { Button } from '../kit/Button';

export function TakePhotoButton(photoPoint: PhotoPoint): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      variant="secondary"
      size="large"
      icon="camera"
      label={t('photo.takePhoto')}
      onPress={() => navigation.navigate('Camera', { photoPoint })}
    />
  );
}
