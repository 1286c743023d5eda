import { LIMITS } from '@glimmerlane/core/model/limits';
import type { Photo } from '@glimmerlane/core/model/photo';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewPhotoMutation } from '../../../state/queries/photoQueries';
import { describeError } from '../../../text/describeError';
import { Banner } from '../../kit/Banner';
import { Dialog } from '../../kit/Dialog';
import { TextField } from '../../kit/TextField';

interface RejectDialogProps {
  photo: Photo;
  onRejected(): void;
  onDismiss(): void;
}

/** Rejects a pending photo, or takes an approved one down, with an optional reason. */
export function RejectDialog({ photo, onRejected, onDismiss }: RejectDialogProps): ReactElement {
  const { t } = useTranslation();
  const [reviewPhoto, { isLoading, error }] = useReviewPhotoMutation();
  const [reason, setReason] = useState('');
  const action = photo.state === 'approved' ? 'takeDown' : 'reject';

  async function rejectPhoto(): Promise<void> {
    const result = await reviewPhoto({ photo, decision: 'reject', reason: reason.trim() || null });
    if (!result.error) onRejected();
  }

  return (
    <Dialog
      title={t(`photo.review.${action}Title`)}
      message={t(`photo.review.${action}Message`)}
      actions={[
        {
          label: t(`photo.review.${action}Confirm`),
          variant: 'danger',
          isLoading,
          onPress: rejectPhoto,
        },
      ]}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('photo.review.reason')}
        placeholder={t('photo.review.reasonPlaceholder')}
        maxLength={LIMITS.maxRejectReasonLength}
        returnKeyType="done"
        value={reason}
        onChangeText={setReason}
      />
      {error && <Banner tone="error" message={describeError(error)} />}
    </Dialog>
  );
}
