import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { DialogContent } from './DialogContent';
import type { DialogProps } from './DialogContent';

/** A modal question. It is open for as long as it is mounted. */
export function Dialog(dialogProps: DialogProps): ReactElement {
  return (
    <Modal
      aria-label={dialogProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dialogProps.onDismiss}
    >
      <DialogContent {...dialogProps} />
    </Modal>
  );
}
