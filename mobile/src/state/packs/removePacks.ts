import type { TrailPack } from '@glimmerlane/core/model/pack';
import { getPackDirectory, getTrailDirectory } from '../../storage/packPaths';
import type { PackReference } from '../../storage/packPaths';
import type { AppThunk } from '../store';
import { selectIsPackInUse } from '../walks/walksSlice';
import { packUninstalled } from './packsSlice';

export function removePackIfUnused(reference: PackReference): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, persistence }) => {
    // Each step is stored before the next, so a kill never leaves a record without its files.
    if (!(await persistence.flush()) || selectIsPackInUse(getState(), reference)) return;
    dispatch(packUninstalled({ trailId: reference.trailId, packVersion: reference.packVersion }));
    if (await persistence.flush()) await device.files.remove(getPackDirectory(reference));
  };
}

/** Removes the trail's other versions, partial downloads included, unless a walk uses them. */
export function removeSupersededPacks(currentPack: TrailPack): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const directoryNames = await device.files.listDirectory(getTrailDirectory(currentPack.id));
    for (const packVersion of directoryNames.map(Number)) {
      if (packVersion !== currentPack.packVersion) {
        await dispatch(removePackIfUnused({ trailId: currentPack.id, packVersion }));
      }
    }
  };
}
