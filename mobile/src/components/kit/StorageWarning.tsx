import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsStorageFailing } from '../../state/device/deviceSlice';
import { useAppSelector, useServices } from '../../state/hooks';
import { RootDialog } from './RootDialog';

function StorageDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { persistence } = useServices();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <RootDialog
      title={t('common.storageFullTitle')}
      message={t('common.storageFull')}
      actions={[{ label: t('common.retry'), onPress: persistence.flush }]}
      dismissLabel={t('common.close')}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

/** Warns once each time that saving starts to fail. Unsaved changes stay in memory and are retried. */
export function StorageWarning(): ReactElement | null {
  return useAppSelector(selectIsStorageFailing) ? <StorageDialog /> : null;
}
