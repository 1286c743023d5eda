import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { useServices } from '../../../state/hooks';
import { Dialog } from '../../kit/Dialog';

interface SubmitDialogProps {
  renderedPath: string;
  onConfirm(): void;
  onDismiss(): void;
}

const PREVIEW_HEIGHT_FRACTION = 0.25;

/** Shows the exported file itself, so that the family sees exactly what would be sent. */
export function SubmitDialog({
  renderedPath,
  onConfirm,
  onDismiss,
}: SubmitDialogProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices().device;
  const { height } = useWindowDimensions();
  return (
    <Dialog
      title={t('photo.submit.title')}
      message={t('photo.submit.message')}
      actions={[{ label: t('photo.submit.confirm'), onPress: onConfirm }]}
      dismissLabel={t('photo.submit.dismiss')}
      onDismiss={onDismiss}
    >
      <Image
        accessible
        aria-label={t('photo.own.screenTitle')}
        source={{ uri: files.getUri(renderedPath) }}
        resizeMode="contain"
        style={{ height: height * PREVIEW_HEIGHT_FRACTION }}
      />
    </Dialog>
  );
}
