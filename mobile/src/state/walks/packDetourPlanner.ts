import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import { parseStreetGraph } from '@glimmerlane/core/routing/streetGraphFile';
import { createDetourPlanner } from '@glimmerlane/core/walk/detourPlanner';
import type { DetourPlanner } from '@glimmerlane/core/walk/walkTrail';
import type { FileStore } from '../../device/files/FileStore';
import { getPackFilePath } from '../../storage/packPaths';
import type { PackReference } from '../../storage/packPaths';

function parsePlanner(graphText: string): DetourPlanner {
  try {
    return createDetourPlanner(parseStreetGraph(graphText));
  } catch {
    return () => null;
  }
}

/**
 * Reads the pack's street graph now and parses it on first use, since most walks need no detour.
 * With a missing or damaged file it finds none, and the walk shows direction and distance instead.
 */
export function createPackDetourPlanner(files: FileStore, pack: PackReference): DetourPlanner {
  let graphText: string | null = null;
  let planDetour: DetourPlanner | null = null;
  files.readText(getPackFilePath(pack, PACK_PATHS.streetGraph)).then(
    text => (graphText = text),
    () => (graphText = null),
  );

  return (from, targets) => {
    if (graphText === null) return null;
    planDetour ??= parsePlanner(graphText);
    return planDetour(from, targets);
  };
}
