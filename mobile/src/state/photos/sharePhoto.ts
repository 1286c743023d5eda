import dayjs from 'dayjs';
import { runSystemPrompt } from '../device/runSystemPrompt';
import type { AppThunk } from '../store';

/** Opens the system sheet, from which the family saves the export to their phone or sends it. */
export function sharePhoto(renderedPath: string, createdAtMs: number): AppThunk<Promise<void>> {
  const fileName = `Glimmerlane-${dayjs(createdAtMs).format('YYYY-MM-DD-HHmmss')}.jpg`;
  return runSystemPrompt(({ shareSheet }) =>
    shareSheet.shareFile({ path: renderedPath, mimeType: 'image/jpeg', fileName }),
  );
}
