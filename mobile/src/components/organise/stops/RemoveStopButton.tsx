import { getStopName } from '@glimmerlane/core/editing/draftContent';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../kit/Dialog';
import { IconButton } from '../../kit/IconButton';
import { useEditDraft } from '../draftContext';
import type { DraftStopHandle } from './useDraftStop';

interface RemoveStopButtonProps extends Pick<DraftStopHandle, 'stop' | 'index'> {
  onRemoved?(): void;
}

export function RemoveStopButton({ stop, index, onRemoved }: RemoveStopButtonProps): ReactElement {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeStop(): void {
    setIsConfirming(false);
    editDraft({ type: 'removeStop', stopId: stop.id });
    onRemoved?.();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="berryText"
        accessibilityLabel={t('organise.stop.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('organise.stop.removeTitle', { name: getStopName(stop, index) })}
          message={t('organise.stop.removeMessage')}
          actions={[
            { label: t('organise.stop.confirmRemove'), variant: 'danger', onPress: removeStop },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
