import { useState } from 'react';
import type { ReactElement } from 'react';
import { describeError } from '../../text/describeError';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import type { ButtonProps } from '../kit/Button';
import { Dialog } from '../kit/Dialog';

interface ConfirmedActionProps {
  trigger: Omit<ButtonProps, 'onPress'>;
  title: string;
  message: string;
  confirmation: Omit<ButtonProps, 'onPress'>;
  /** If it rejects, the dialog stays open and shows the error. */
  onConfirm(): Promise<unknown>;
}

/** A button that asks before it makes a request. */
export function ConfirmedAction({
  trigger,
  title,
  message,
  confirmation,
  onConfirm,
}: ConfirmedActionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeDialog(): void {
    setIsOpen(false);
    setErrorMessage(null);
  }

  async function confirmAction(): Promise<void> {
    setIsLoading(true);
    try {
      await onConfirm();
      closeDialog();
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <>
      <Button {...trigger} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={title}
          message={message}
          actions={[{ ...confirmation, isLoading, onPress: confirmAction }]}
          onDismiss={closeDialog}
        >
          {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
        </Dialog>
      )}
    </>
  );
}
