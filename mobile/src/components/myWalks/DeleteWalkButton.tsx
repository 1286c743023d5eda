import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalkController } from '../../state/hooks';
import { Dialog } from '../kit/Dialog';
import { IconButton } from '../kit/IconButton';
import { showErrorToast } from '../kit/showToast';

interface DeleteWalkButtonProps {
  walkId: string;
  trailName: string;
}

export function DeleteWalkButton({ walkId, trailName }: DeleteWalkButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deleteWalk } = useWalkController();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="berryText"
        size="large"
        accessibilityLabel={t('myWalks.deleteWalk', { name: trailName })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('myWalks.deleteTitle')}
          message={t('myWalks.deleteMessage')}
          actions={[
            {
              label: t('common.delete'),
              variant: 'danger',
              onPress: () => deleteWalk(walkId).catch(showErrorToast),
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
