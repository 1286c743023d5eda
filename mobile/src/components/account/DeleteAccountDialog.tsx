import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../state/hooks';
import { useDeleteAccountMutation } from '../../state/queries/accountQueries';
import { endSession } from '../../state/session/sessionThunks';
import { describeError } from '../../text/describeError';
import { Banner } from '../kit/Banner';
import { Dialog } from '../kit/Dialog';
import { showToast } from '../kit/showToast';

interface DeleteAccountDialogProps {
  onDeleted(): void;
  onDismiss(): void;
}

export function DeleteAccountDialog({
  onDeleted,
  onDismiss,
}: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    if ((await deleteAccount()).error) return;
    onDeleted();
    await dispatch(endSession('accountDeleted'));
    showToast(t('account.deleted'));
  }

  return (
    <Dialog
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage')}
      actions={[
        {
          label: t('account.deleteConfirm'),
          variant: 'danger',
          isLoading,
          onPress: confirmDeletion,
        },
      ]}
      onDismiss={onDismiss}
    >
      {error && <Banner tone="error" message={describeError(error)} />}
    </Dialog>
  );
}
