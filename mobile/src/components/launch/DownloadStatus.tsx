import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackDownload } from '../../state/packs/packsSlice';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { ProgressBar } from '../kit/ProgressBar';

interface DownloadStatusProps {
  download: PackDownload;
  /** Offered after a failure, when a version already on the phone can be walked instead. */
  onUseSavedVersion?(): void;
}

const BYTES_PER_MEGABYTE = 1_000_000;

export function DownloadStatus({ download, onUseSavedVersion }: DownloadStatusProps): ReactElement {
  const { t } = useTranslation();
  if (download.status === 'failed') {
    return (
      <Banner
        tone="error"
        message={t(`walk.launch.downloadFailure.${download.reason}`)}
        action={
          onUseSavedVersion && {
            label: t('walk.launch.useSavedVersion'),
            onPress: onUseSavedVersion,
          }
        }
      />
    );
  }

  const { progress, totalBytes } = download;
  return (
    <>
      <AppText variant="caption" color="quietText" isCentered>
        {totalBytes === null
          ? t('walk.launch.downloading')
          : t('walk.launch.downloadProgress', {
              percentage: Math.floor(progress * 100),
              megabytes: (totalBytes / BYTES_PER_MEGABYTE).toFixed(1),
            })}
      </AppText>
      <ProgressBar accessibilityLabel={t('walk.launch.downloading')} progress={progress} />
    </>
  );
}
