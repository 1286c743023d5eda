import type { Guide } from '@glimmerlane/core/model/guide';
import type { Walk } from '@glimmerlane/core/model/walk';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { useAppSelector, useWalkController } from '../../state/hooks';
import { selectInstalledGuides } from '../../state/packs/packsSlice';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { DownloadStatus } from './DownloadStatus';
import { useWalkLaunch } from './useWalkLaunch';

interface ResumeWalkActionsProps {
  walk: Walk;
  /** The newest version known so far. Resume never waits for the network to find out. */
  publishedVersion: number;
  guide: Guide;
  /** Shown beside the button. */
  children?: ReactNode;
}

export function ResumeWalkActions({
  walk,
  publishedVersion,
  guide,
  children,
}: ResumeWalkActionsProps): ReactElement {
  const { t } = useTranslation();
  const walkController = useWalkController();
  const isOnline = useAppSelector(selectIsOnline);
  const installedGuides = useAppSelector(state => selectInstalledGuides(state, walk));
  const { download, isBusy, launchWalk, downloadAndLaunchWalk } = useWalkLaunch(walk.trailId);
  const [isOfferingUpdate, setIsOfferingUpdate] = useState(false);
  const hasSavedVersion = installedGuides.includes(walk.guide);
  const hasFailed = download?.status === 'failed';

  function resumeSavedVersion(): void {
    setIsOfferingUpdate(false);
    void launchWalk(async () => {
      if (installedGuides.includes(guide)) walkController.changeGuide(walk.id, guide);
      await walkController.resumeWalk(walk.id);
      return walk.id;
    });
  }

  function downloadAndResume(): void {
    setIsOfferingUpdate(false);
    void downloadAndLaunchWalk(guide, async pack => {
      await walkController.updateWalkPack(walk.id, pack.packVersion, guide);
      await walkController.resumeWalk(walk.id);
      return walk.id;
    });
  }

  function handlePress(): void {
    const hasUpdate = isOnline && publishedVersion > walk.packVersion;
    if (hasFailed || !hasSavedVersion) downloadAndResume();
    else if (hasUpdate) setIsOfferingUpdate(true);
    else if (isOnline && !installedGuides.includes(guide)) downloadAndResume();
    else resumeSavedVersion();
  }

  return (
    <>
      {download && (
        <DownloadStatus
          download={download}
          onUseSavedVersion={hasSavedVersion ? resumeSavedVersion : undefined}
        />
      )}
      <Row gap="sm">
        <Button
          label={t(hasFailed ? 'common.retry' : 'walk.launch.resume')}
          icon={hasFailed ? 'refresh' : 'play'}
          size="large"
          isLoading={isBusy}
          onPress={handlePress}
          style={layout.fill}
        />
        {children}
      </Row>
      {isOfferingUpdate && (
        <Dialog
          title={t('walk.launch.updateTitle')}
          message={t('walk.launch.updateMessage')}
          actions={[
            { label: t('walk.launch.update'), onPress: downloadAndResume },
            {
              label: t('walk.launch.keepVersion'),
              variant: 'secondary',
              onPress: resumeSavedVersion,
            },
          ]}
          onDismiss={() => setIsOfferingUpdate(false)}
        />
      )}
    </>
  );
}
