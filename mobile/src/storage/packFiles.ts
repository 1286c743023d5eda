import type { Guide } from '@glimmerlane/core/model/guide';
import { trailPackSchema } from '@glimmerlane/core/model/pack';
import type { PackFile, TrailPack } from '@glimmerlane/core/model/pack';
import pLimit from 'p-limit';
import type { FileStore } from '../device/files/FileStore';
import { downloadVerifiedFile } from './downloadVerifiedFile';
import { getPackFilePath, MANIFEST_FILE_NAME, PACKS_DIRECTORY } from './packPaths';
import type { PackReference } from './packPaths';

const CONCURRENT_DOWNLOAD_COUNT = 6;

interface PackRequest {
  pack: TrailPack;
  guide: Guide;
  apiUrl: string;
  /** Packs already on the phone. Files with the same hash are copied from them. */
  installedPacks: TrailPack[];
  /** From 0 to 1. */
  onProgress(progress: number): void;
}

export function getPackReference(pack: TrailPack): PackReference {
  return { trailId: pack.id, packVersion: pack.packVersion };
}

export function listRequiredFiles(pack: TrailPack, guide: Guide): PackFile[] {
  return pack.files.filter(file => file.guide === null || file.guide === guide);
}

export function sumFileBytes(packFiles: PackFile[]): number {
  return packFiles.reduce((total, file) => total + file.bytes, 0);
}

function getLocalPath(pack: TrailPack, relativePath: string): string {
  return getPackFilePath(getPackReference(pack), relativePath);
}

async function createParentDirectories(files: FileStore, paths: string[]): Promise<void> {
  await files.createDirectory(PACKS_DIRECTORY, { isExcludedFromBackup: true });
  for (const directory of new Set(paths.map(path => path.slice(0, path.lastIndexOf('/'))))) {
    await files.createDirectory(directory);
  }
}

async function writeManifest(files: FileStore, pack: TrailPack): Promise<void> {
  // A pack is immutable, so a readable manifest is already correct and a walk may be using it.
  if (await readManifest(files, getPackReference(pack))) return;
  const path = getLocalPath(pack, MANIFEST_FILE_NAME);
  await files.writeFile(`${path}.part`, JSON.stringify(pack), 'utf8');
  await files.remove(path);
  await files.moveFile(`${path}.part`, path);
}

/** Null if the manifest is missing or corrupt. */
export async function readManifest(
  files: FileStore,
  reference: PackReference,
): Promise<TrailPack | null> {
  try {
    const text = await files.readText(getPackFilePath(reference, MANIFEST_FILE_NAME));
    return trailPackSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Stops at the first failure and keeps the finished files, so that a retry fetches only the rest. */
export async function downloadPackFiles(
  files: FileStore,
  { pack, guide, apiUrl, installedPacks, onProgress }: PackRequest,
): Promise<void> {
  const requiredFiles = listRequiredFiles(pack, guide);
  const totalBytes = sumFileBytes(requiredFiles);
  const reusablePaths = new Map(
    installedPacks.flatMap(installed =>
      installed.files.map(file => [file.sha256, getLocalPath(installed, file.path)]),
    ),
  );
  const controller = new AbortController();
  const errors: unknown[] = [];
  let receivedBytes = 0;

  async function downloadFile(file: PackFile): Promise<void> {
    if (controller.signal.aborted) return;
    let reportedBytes = 0;
    function reportBytes(byteCount: number): void {
      const fileBytes = Math.min(byteCount, file.bytes);
      receivedBytes += fileBytes - reportedBytes;
      reportedBytes = fileBytes;
      onProgress(receivedBytes / totalBytes);
    }
    try {
      await downloadVerifiedFile(files, {
        url: apiUrl + file.url,
        targetPath: getLocalPath(pack, file.path),
        sha256: file.sha256,
        reusablePath: reusablePaths.get(file.sha256),
        signal: controller.signal,
        onProgress: reportBytes,
      });
      reportBytes(file.bytes);
    } catch (error) {
      errors.push(error);
      controller.abort();
    }
  }

  await createParentDirectories(
    files,
    requiredFiles.map(file => getLocalPath(pack, file.path)),
  );
  const limitConcurrency = pLimit(CONCURRENT_DOWNLOAD_COUNT);
  await Promise.all(requiredFiles.map(file => limitConcurrency(downloadFile, file)));
  if (errors.length > 0) throw errors[0];
  await writeManifest(files, pack);
}
