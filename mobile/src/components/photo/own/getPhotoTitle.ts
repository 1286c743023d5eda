import { t } from 'i18next';
import type { OwnPhoto } from '../../../state/photos/ownPhoto';

export function getPhotoTitle(photo: OwnPhoto): string {
  return photo.origin === 'local' ? photo.stopName : t('photo.own.fromAnotherPhone');
}
