import { ApiError } from '../api/ApiError';
import { startIdleTimer } from '../api/idleTimer';
import type { FileStore } from '../device/files/FileStore';

/** Short enough for Retry to show within 15 s of a stall. */
const DOWNLOAD_IDLE_TIMEOUT_MS = 12_000;

interface FileRequest {
  url: string;
  targetPath: string;
  sha256: string;
  /** A local file that should have the same content; it saves the download. */
  reusablePath?: string;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

function createTransferError(url: string, reason: string): ApiError {
  return new ApiError({ code: 'unreachable', message: `Download of ${url} failed: ${reason}` });
}

/** Settles by itself on a stall or an abort, because the platform's promise may not. */
function transferFile(
  files: FileStore,
  { url, signal, onProgress }: FileRequest,
  temporaryPath: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const idleTimer = startIdleTimer(DOWNLOAD_IDLE_TIMEOUT_MS, () =>
      cancelTransfer('idle timeout'),
    );
    const download = files.downloadFile(url, temporaryPath, byteCount => {
      idleTimer.restart();
      onProgress(byteCount);
    });
    const handleAbort = (): void => cancelTransfer('aborted');

    function stopMonitoring(): void {
      idleTimer.cancel();
      signal.removeEventListener('abort', handleAbort);
    }

    function cancelTransfer(reason: string): void {
      stopMonitoring();
      reject(createTransferError(url, reason));
      download.cancel();
    }

    signal.addEventListener('abort', handleAbort);
    download.completion
      .then(resolve, (error: unknown) => reject(createTransferError(url, String(error))))
      .finally(stopMonitoring);
  });
}

async function hasContent(files: FileStore, path: string, sha256: string): Promise<boolean> {
  return (await files.exists(path)) && (await files.computeSha256(path)) === sha256;
}

/** A file reaches `targetPath` only whole and with the expected hash. */
export async function downloadVerifiedFile(files: FileStore, request: FileRequest): Promise<void> {
  const { url, targetPath, sha256, reusablePath, signal } = request;
  if (await hasContent(files, targetPath, sha256)) return;

  const temporaryPath = `${targetPath}.part`;
  await files.remove(temporaryPath);
  if (reusablePath !== undefined && (await hasContent(files, reusablePath, sha256))) {
    await files.copyFile(reusablePath, temporaryPath);
  } else {
    if (signal.aborted) throw createTransferError(url, 'aborted');
    const status = await transferFile(files, request, temporaryPath);
    if (status !== 200) throw createTransferError(url, `status ${status}`);
  }
  if (!(await hasContent(files, temporaryPath, sha256))) {
    throw createTransferError(url, `SHA-256 is not ${sha256}`);
  }
  await files.remove(targetPath);
  await files.moveFile(temporaryPath, targetPath);
}
