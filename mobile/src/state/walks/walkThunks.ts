import type { Guide } from '@glimmerlane/core/model/guide';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Walk } from '@glimmerlane/core/model/walk';
import { moveToStop } from '@glimmerlane/core/walk/manualGuidance';
import { applyProgress, createWalk, moveWalkToPack } from '@glimmerlane/core/walk/walkRecord';
import { addListener } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { getPackKey } from '../../storage/packPaths';
import type { PackReference } from '../../storage/packPaths';
import { foregroundChanged, selectIsForeground } from '../device/deviceSlice';
import { runSystemPrompt } from '../device/runSystemPrompt';
import { selectInstalledGuides, selectPack } from '../packs/packsSlice';
import { removePackIfUnused } from '../packs/removePacks';
import type { RootState } from '../rootReducer';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { selectWalkPack } from './walkSelectors';
import { selectActiveWalk, selectWalk, walkDeleted, walkSaved } from './walksSlice';

export interface StartWalkRequest extends PackReference {
  guide: Guide;
  /** A left walk of this trail to continue. It keeps its id, so its photos stay with it. */
  carryOverWalkId?: string;
}

function getInstalledPack(state: RootState, request: PackReference & { guide: Guide }): TrailPack {
  const pack = selectPack(state, request);
  if (!pack || !selectInstalledGuides(state, request).includes(request.guide)) {
    throw new Error(`Pack ${getPackKey(request)} is not installed for guide ${request.guide}`);
  }
  return pack;
}

export function updateWalk(walkId: string, getChanges: (walk: Walk) => Partial<Walk>): AppThunk {
  return (dispatch, getState) => {
    const walk = selectWalk(getState(), walkId);
    if (walk) dispatch(walkSaved({ ...walk, ...getChanges(walk) }));
  };
}

export function pauseActiveWalk(): AppThunk {
  return (dispatch, getState) => {
    const walk = selectActiveWalk(getState());
    if (walk) dispatch(walkSaved({ ...walk, state: 'paused' }));
  };
}

export function leaveWalk(walkId: string): AppThunk {
  return updateWalk(walkId, ({ state }) => ({ state: state === 'finished' ? state : 'left' }));
}

function waitForForeground(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsForeground(getState())) return;
    await new Promise<void>(resolve => {
      dispatch(
        addListener({
          actionCreator: foregroundChanged,
          effect({ payload: isForeground }, listener) {
            if (!isForeground) return;
            listener.unsubscribe();
            resolve();
          },
        }),
      );
    });
  };
}

export function activateWalk(walkId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const walk = selectWalk(getState(), walkId);
    if (!walk || walk.state === 'finished') return;
    if (walk.state === 'active' && !walk.manualMode) return;
    getInstalledPack(getState(), walk);
    // One walk is active at a time, and permission must not be requested during a watch.
    if (walk.state !== 'active') dispatch(pauseActiveWalk());

    const isLocationAllowed = await dispatch(
      runSystemPrompt(async ({ location, foregroundService }) => {
        const isAllowed = await location.requestPermission().catch(() => false);
        if (isAllowed) await foregroundService.requestPermission();
        return isAllowed;
      }),
    );
    // Both platforms allow tracking to start only while the app is visible.
    await dispatch(waitForForeground());
    // The walk may have been left or finished during the prompt.
    if (selectWalk(getState(), walkId)?.state !== walk.state) return;
    dispatch(updateWalk(walkId, () => ({ state: 'active', manualMode: !isLocationAllowed })));
  };
}

export function moveWalkToVersion(
  walkId: string,
  packVersion: number,
  guide?: Guide,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const walk = selectWalk(getState(), walkId);
    if (!walk || walk.state === 'finished') return;
    const voicedWalk = { ...walk, guide: guide ?? walk.guide };
    const pack = getInstalledPack(getState(), { ...voicedWalk, packVersion });
    dispatch(walkSaved(moveWalkToPack(voicedWalk, pack, new Date().toISOString())));
    await dispatch(removePackIfUnused(walk));
  };
}

export function startWalk({
  carryOverWalkId,
  ...request
}: StartWalkRequest): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const { id: trailId, packVersion } = getInstalledPack(getState(), request);
    const { guide } = request;
    const id = carryOverWalkId ?? createUuid();
    if (selectWalk(getState(), id)) {
      await dispatch(moveWalkToVersion(id, packVersion, guide));
    } else {
      const userId = selectUserId(getState());
      const startedAt = new Date().toISOString();
      dispatch(walkSaved(createWalk({ id, userId, trailId, packVersion, guide, startedAt })));
    }
    await dispatch(activateWalk(id));
    return id;
  };
}

/** Ticks a stop of a walk that has no session, silently. */
export function tickInactiveWalk(walkId: string, stopId: string): AppThunk {
  return (dispatch, getState) => {
    const walk = selectWalk(getState(), walkId);
    const pack = selectWalkPack(getState(), walkId);
    if (!walk || walk.visitedStopIds.includes(stopId)) return;
    if (!pack?.stops.some(({ id }) => id === stopId)) return;
    const progress = {
      ...(walk.manualMode ? moveToStop(pack.stops, walk, stopId) : walk),
      visitedStopIds: [...walk.visitedStopIds, stopId],
    };
    dispatch(walkSaved(applyProgress(walk, pack, progress, new Date().toISOString())));
  };
}

export function deleteWalk(walkId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const walk = selectWalk(getState(), walkId);
    if (!walk) return;
    dispatch(walkDeleted({ walkId }));
    await dispatch(removePackIfUnused(walk));
  };
}
