import { t } from 'i18next';
import { runSystemPrompt } from '../device/runSystemPrompt';
import type { AppThunk } from '../store';

const POSTER_DIRECTORY = 'poster';

/** Downloads the trail's A4 poster and opens the share sheet, which can print, save or send it. */
export function sharePoster(trailId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, device: { files } }) => {
    const { pdfBase64 } = await api.getPoster(trailId);
    const fileName = t('organise.poster.fileName', { trailId });
    const path = `${POSTER_DIRECTORY}/${fileName}`;
    // The receiving app may read the file after the sheet closes, so the next share removes it.
    await files.remove(POSTER_DIRECTORY);
    await files.createDirectory(POSTER_DIRECTORY, { isExcludedFromBackup: true });
    await files.writeFile(path, pdfBase64, 'base64');
    const poster = { path, fileName, mimeType: 'application/pdf' };
    await dispatch(runSystemPrompt(({ shareSheet }) => shareSheet.shareFile(poster)));
  };
}
