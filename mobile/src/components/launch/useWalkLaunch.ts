import type { Guide } from '@glimmerlane/core/model/guide';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { openAboveTabs } from '../../navigation/openAboveTabs';
import { useStackNavigation } from '../../navigation/stack';
import { selectIsForeground } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { downloadPack } from '../../state/packs/downloadPack';
import { downloadFailureDismissed, selectPackDownload } from '../../state/packs/packsSlice';
import type { PackDownload } from '../../state/packs/packsSlice';
import type { RootState } from '../../state/rootReducer';
import { showErrorToast } from '../kit/showToast';

interface WalkLaunch {
  download: PackDownload | undefined;
  isBusy: boolean;
  /** Opens Walk on the id that `activateWalk` resolves to. */
  launchWalk(activateWalk: () => Promise<string>): Promise<void>;
  downloadAndLaunchWalk(
    guide: Guide,
    activateWalk: (pack: TrailPack) => Promise<string>,
  ): Promise<void>;
}

export function useWalkLaunch(trailId: string): WalkLaunch {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const store = useStore<RootState>();
  const download = useAppSelector(state => selectPackDownload(state, trailId));
  const [isActivating, setIsActivating] = useState(false);

  async function launchWalk(activateWalk: () => Promise<string>): Promise<void> {
    dispatch(downloadFailureDismissed(trailId));
    setIsActivating(true);
    try {
      openAboveTabs(navigation, 'Walk', { walkId: await activateWalk() });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsActivating(false);
    }
  }

  return {
    download,
    isBusy: isActivating || download?.status === 'downloading',
    launchWalk,
    async downloadAndLaunchWalk(guide, activateWalk) {
      const pack = await dispatch(downloadPack(trailId, guide));
      // Tracking must not start unseen for someone who went elsewhere during the download.
      const isStillWaiting = navigation.isFocused() && selectIsForeground(store.getState());
      if (pack && isStillWaiting) await launchWalk(() => activateWalk(pack));
    },
  };
}
