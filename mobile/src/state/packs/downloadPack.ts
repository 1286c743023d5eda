import type { Guide } from '@glimmerlane/core/model/guide';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { toApiFailure } from '../../api/ApiError';
import { downloadPackFiles, listRequiredFiles, sumFileBytes } from '../../storage/packFiles';
import type { AppThunk } from '../store';
import {
  downloadChanged,
  packInstalled,
  selectInstalledPacks,
  selectPackDownload,
} from './packsSlice';
import type { DownloadFailureReason, PackDownload } from './packsSlice';
import { removeSupersededPacks } from './removePacks';

// The file library passes on only the system's message: ENOSPC on Android, Cocoa error 640 on iOS.
const STORAGE_FULL_MESSAGE = /ENOSPC|no space|out of space|enough space/i;

function classifyFailure(error: unknown): DownloadFailureReason {
  const { code, message } = toApiFailure(error);
  if (STORAGE_FULL_MESSAGE.test(message)) return 'storageFull';
  if (code === 'not_found') return 'unpublished';
  return code === 'unreachable' ? 'connection' : 'unexpected';
}

/**
 * Installs the trail's published pack with one guide's audio. Resolves to null on failure, with the
 * reason in `selectPackDownload`, and if that trail is already downloading.
 */
export function downloadPack(trailId: string, guide: Guide): AppThunk<Promise<TrailPack | null>> {
  return async (dispatch, getState, { api, device, settings }) => {
    if (selectPackDownload(getState(), trailId)?.status === 'downloading') return null;

    function reportDownload(download: PackDownload): void {
      dispatch(downloadChanged({ trailId, download }));
    }

    reportDownload({ status: 'downloading', progress: 0, totalBytes: null });
    try {
      const pack = await api.getPack(trailId);
      const totalBytes = sumFileBytes(listRequiredFiles(pack, guide));
      let reportedPercentage = -1;
      await downloadPackFiles(device.files, {
        pack,
        guide,
        apiUrl: settings.apiUrl,
        installedPacks: selectInstalledPacks(getState()),
        onProgress(progress) {
          const percentage = Math.floor(progress * 100);
          if (percentage === reportedPercentage) return;
          reportedPercentage = percentage;
          reportDownload({ status: 'downloading', progress, totalBytes });
        },
      });
      dispatch(packInstalled({ pack, guide }));
      await dispatch(removeSupersededPacks(pack));
      return pack;
    } catch (error) {
      reportDownload({ status: 'failed', reason: classifyFailure(error) });
      return null;
    }
  };
}
