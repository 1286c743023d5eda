import type { Photo } from '@glimmerlane/core/model/photo';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../kit/Button';
import { layout } from '../../kit/layout';
import { showToast } from '../../kit/showToast';
import { RejectDialog } from './RejectDialog';

interface TakeDownButtonProps {
  photo: Photo;
  onTakenDown(): void;
}

export function TakeDownButton({ photo, onTakenDown }: TakeDownButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleRejected(): void {
    showToast(t('photo.review.takenDown'));
    onTakenDown();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="eye-off-outline"
        label={t('photo.review.takeDown')}
        onPress={() => setIsConfirming(true)}
        style={layout.fill}
      />
      {isConfirming && (
        <RejectDialog
          photo={photo}
          onRejected={handleRejected}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
