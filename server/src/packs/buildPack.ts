import { computeBounds, getBoundsCentre } from '@glimmerlane/core/geo/bounds';
import { toLatLng, toLngLat } from '@glimmerlane/core/geo/projection';
import { createRouteOutline } from '@glimmerlane/core/geo/routeOutline';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import { PACK_FORMAT_VERSION, PACK_PATHS, trailPackSchema } from '@glimmerlane/core/model/pack';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { splitLetters } from '@glimmerlane/core/rules/magicWord';
import type pg from 'pg';
import { buildPackMap } from '../maps/buildPackMap';
import { getChime } from '../speech/chime';
import { buildPackAudio } from './buildPackAudio';
import type { AudioServices, StoredFile } from './buildPackAudio';
import { storePackFile } from './packFileStore';

interface PackServices extends AudioServices {
  pool: pg.Pool;
}

/** The part of the progress that the map accounts for; audio accounts for the rest. */
const MAP_PROGRESS_FRACTION = 0.05;

async function storeSharedFiles(
  mediaDirectory: string,
  files: { path: string; content: Buffer }[],
): Promise<StoredFile[]> {
  const storedFiles: StoredFile[] = [];
  for (const { path, content } of files) {
    const sha256 = await storePackFile(mediaDirectory, content);
    storedFiles.push({ path, bytes: content.length, sha256, guide: null });
  }
  return storedFiles;
}

/** Stores the files of one version of a trail and returns its manifest. Writes no database rows. */
export async function buildPack(
  services: PackServices,
  draft: TrailDraft,
  packVersion: number,
  onProgress: (fraction: number) => void,
): Promise<TrailPack> {
  const { routeGeometry, stops } = draft;
  if (!routeGeometry) throw new Error(`Draft ${draft.id} has no routeGeometry`);

  const map = await buildPackMap(services.pool, routeGeometry, stops);
  const sharedFiles = await storeSharedFiles(services.mediaDirectory, [
    ...map.files,
    { path: PACK_PATHS.chime, content: await getChime() },
  ]);
  onProgress(MAP_PROGRESS_FRACTION);
  const audio = await buildPackAudio(services, draft, fraction =>
    onProgress(MAP_PROGRESS_FRACTION + (1 - MAP_PROGRESS_FRACTION) * fraction),
  );

  const getFileUrl = (path: string): string => `/trails/${draft.id}/packs/${packVersion}/${path}`;
  const bounds = computeBounds([
    ...routeGeometry.coordinates,
    ...stops.map(stop => toLngLat(stop.location)),
  ]);
  // Parsing strips the draft's fields that are private to its owner.
  return trailPackSchema.parse({
    ...draft,
    formatVersion: PACK_FORMAT_VERSION,
    packVersion,
    bounds,
    centre: draft.centre ?? toLatLng(getBoundsCentre(bounds)),
    mapBounds: map.mapBounds,
    routeOutline: createRouteOutline(routeGeometry.coordinates),
    stopCount: stops.length,
    wordLength: splitLetters(draft.magicWord).length,
    stops: stops.map(stop => ({
      ...stop,
      buildingOutline: map.buildingOutlines.get(stop.id) ?? null,
    })),
    guideLines: audio.guideLines.map(line => ({ ...line, audioUrl: getFileUrl(line.audioPath) })),
    stockLines: audio.stockLines,
    chapterClips: audio.chapterClips,
    files: [...sharedFiles, ...audio.files].map(file => ({ ...file, url: getFileUrl(file.path) })),
  });
}
