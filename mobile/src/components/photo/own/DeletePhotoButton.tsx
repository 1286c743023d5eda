import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../state/hooks';
import { deletePhoto } from '../../../state/photos/deletePhoto';
import { isEditable } from '../../../state/photos/ownPhoto';
import type { OwnPhoto } from '../../../state/photos/ownPhoto';
import { Dialog } from '../../kit/Dialog';
import { IconButton } from '../../kit/IconButton';
import { showErrorToast } from '../../kit/showToast';
import { getPhotoTitle } from './getPhotoTitle';

interface DeletePhotoButtonProps {
  photo: OwnPhoto;
  onDelete?(): void;
}

export function DeletePhotoButton({ photo, onDelete }: DeletePhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    onDelete?.();
    dispatch(deletePhoto(photo)).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="berryText"
        accessibilityLabel={t('photo.own.deleteLabel', { title: getPhotoTitle(photo) })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('photo.own.deleteTitle')}
          message={t(
            isEditable(photo) ? 'photo.own.deleteLocalMessage' : 'photo.own.deleteSentMessage',
          )}
          actions={[
            { label: t('photo.own.deleteConfirm'), variant: 'danger', onPress: confirmDeletion },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
