import type { Guide } from '@glimmerlane/core/model/guide';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Walk } from '@glimmerlane/core/model/walk';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector, useWalkController } from '../../state/hooks';
import { downloadPack } from '../../state/packs/downloadPack';
import { selectNewestPackWithGuide } from '../../state/packs/packsSlice';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { SideButton } from '../kit/SideButton';
import { DownloadStatus } from './DownloadStatus';
import { useWalkLaunch } from './useWalkLaunch';

export interface NewWalkActionsProps {
  trailId: string;
  publishedVersion: number;
  guide: Guide;
  /** A left walk whose ticks the family may keep. */
  leftWalk?: Walk;
}

/** What Retry repeats. */
type LaunchRequest = { type: 'download' } | { type: 'start'; carryOverWalkId?: string };

export function NewWalkActions({
  trailId,
  publishedVersion,
  guide,
  leftWalk,
}: NewWalkActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const walkController = useWalkController();
  const isOnline = useAppSelector(selectIsOnline);
  const savedPack = useAppSelector(state => selectNewestPackWithGuide(state, trailId, guide));
  const { download, isBusy, launchWalk, downloadAndLaunchWalk } = useWalkLaunch(trailId);
  const [lastRequest, setLastRequest] = useState<LaunchRequest | null>(null);
  const [isOfferingCarryOver, setIsOfferingCarryOver] = useState(false);

  const isOutdated = isOnline && (savedPack?.packVersion ?? 0) < publishedVersion;
  const readyPack = isOutdated ? undefined : savedPack;
  const failedRequest = download?.status === 'failed' ? lastRequest : null;

  function runRequest(request: LaunchRequest, installedPack = readyPack): void {
    setLastRequest(request);
    setIsOfferingCarryOver(false);
    if (request.type === 'download') {
      void dispatch(downloadPack(trailId, guide));
      return;
    }
    const startWalk = ({ packVersion }: TrailPack): Promise<string> =>
      walkController.startWalk({
        trailId,
        packVersion,
        guide,
        carryOverWalkId: request.carryOverWalkId,
      });
    if (installedPack) void launchWalk(() => startWalk(installedPack));
    else void downloadAndLaunchWalk(guide, startWalk);
  }

  if (download && failedRequest) {
    const canUseSavedPack = savedPack && failedRequest.type === 'start';
    return (
      <>
        <DownloadStatus
          download={download}
          onUseSavedVersion={
            canUseSavedPack ? () => runRequest(failedRequest, savedPack) : undefined
          }
        />
        <Button
          label={t('common.retry')}
          icon="refresh"
          size="large"
          onPress={() => runRequest(failedRequest)}
        />
      </>
    );
  }

  return (
    <>
      {download?.status === 'downloading' && <DownloadStatus download={download} />}
      <Row gap="sm">
        {!readyPack && !isBusy && (
          <SideButton
            icon="download"
            size="large"
            label={t('walk.launch.download')}
            accessibilityLabel={t('walk.launch.downloadForLater')}
            onPress={() => runRequest({ type: 'download' })}
          />
        )}
        <Button
          label={t('walk.launch.start')}
          icon="walk"
          size="large"
          isLoading={isBusy}
          onPress={() => (leftWalk ? setIsOfferingCarryOver(true) : runRequest({ type: 'start' }))}
          style={layout.fill}
        />
      </Row>
      {readyPack && (
        <AppText variant="caption" color="holly" isCentered>
          {t('walk.launch.downloaded')}
        </AppText>
      )}
      {!readyPack && !isOnline && (
        <AppText variant="caption" color="gold" isCentered>
          {t('walk.launch.needsSignal')}
        </AppText>
      )}
      {isOfferingCarryOver && leftWalk && (
        <Dialog
          title={t('walk.launch.carryOverTitle')}
          message={t('walk.launch.carryOverMessage', { count: leftWalk.visitedStopIds.length })}
          actions={[
            {
              label: t('walk.launch.carryOver'),
              onPress: () => runRequest({ type: 'start', carryOverWalkId: leftWalk.id }),
            },
            {
              label: t('walk.launch.startAfresh'),
              variant: 'secondary',
              onPress: () => runRequest({ type: 'start' }),
            },
          ]}
          onDismiss={() => setIsOfferingCarryOver(false)}
        />
      )}
    </>
  );
}
