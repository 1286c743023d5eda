/** Identifies one immutable version of a trail. `Walk` satisfies this interface. */
export interface PackReference {
  trailId: string;
  packVersion: number;
}

export const PACKS_DIRECTORY = 'packs';
export const MANIFEST_FILE_NAME = 'manifest.json';

export function getPackKey({ trailId, packVersion }: PackReference): string {
  return `${trailId}-${packVersion}`;
}

export function getTrailDirectory(trailId: string): string {
  return `${PACKS_DIRECTORY}/${trailId}`;
}

export function getPackDirectory({ trailId, packVersion }: PackReference): string {
  return `${getTrailDirectory(trailId)}/${packVersion}`;
}

/** The `FileStore` path of a file that a manifest names. */
export function getPackFilePath(pack: PackReference, relativePath: string): string {
  return `${getPackDirectory(pack)}/${relativePath}`;
}
