import type { Photo } from '@glimmerlane/core/model/photo';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewPhotoMutation } from '../../../state/queries/photoQueries';
import { describeError } from '../../../text/describeError';
import { Banner } from '../../kit/Banner';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { layout } from '../../kit/layout';
import { showToast } from '../../kit/showToast';
import { ReasonField } from './ReasonField';

interface TakeDownButtonProps {
  photo: Photo;
  onTakenDown(): void;
}

export function TakeDownButton({ photo, onTakenDown }: TakeDownButtonProps): ReactElement {
  const { t } = useTranslation();
  const [reviewPhoto, { isLoading, error }] = useReviewPhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [reason, setReason] = useState('');

  async function takeDownPhoto(): Promise<void> {
    const result = await reviewPhoto({ photo, decision: 'reject', reason: reason.trim() || null });
    if (result.error) return;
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
        <Dialog
          title={t('photo.review.takeDownTitle')}
          message={t('photo.review.takeDownMessage')}
          actions={[
            {
              label: t('photo.review.takeDownConfirm'),
              variant: 'danger',
              isLoading,
              onPress: takeDownPhoto,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        >
          <ReasonField value={reason} onChangeText={setReason} />
          {error && <Banner tone="error" message={describeError(error)} />}
        </Dialog>
      )}
    </>
  );
}
