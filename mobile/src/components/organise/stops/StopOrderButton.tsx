import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { TextField } from '../../kit/TextField';
import { useDraft, useEditDraft } from '../draftContext';

interface StopOrderProps {
  stopId: string;
}

function StopOrderDialog({ stopId, onClose }: StopOrderProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const stopCount = useDraft().content.stops.length;
  const editDraft = useEditDraft();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const order = Number(text);
  const isValid = Number.isInteger(order) && order >= 1 && order <= stopCount;
  const rangeMessage = t('organise.stop.orderHint', { total: stopCount });

  function submitOrder(): void {
    setIsSubmitted(true);
    if (!isValid) return;
    editDraft({ type: 'reorderStop', stopId, targetIndex: order - 1 });
    onClose();
  }

  return (
    <Dialog
      title={t('organise.stop.order')}
      actions={[{ label: t('organise.stop.applyOrder'), onPress: submitOrder }]}
      onDismiss={onClose}
    >
      <TextField
        autoFocus
        inputMode="numeric"
        label={t('organise.stop.orderField')}
        hint={rangeMessage}
        errorMessage={isSubmitted && !isValid ? rangeMessage : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitOrder}
      />
    </Dialog>
  );
}

/** Moves a stop to any number, which the list's arrows cannot do quickly on a long trail. */
export function StopOrderButton({ stopId }: StopOrderProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="swap-vertical"
        label={t('organise.stop.order')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StopOrderDialog stopId={stopId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
