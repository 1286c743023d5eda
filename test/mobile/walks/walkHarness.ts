import { toLatLng } from '@glimmerlane/core/geo/projection';
import { selectGuidance } from '@glimmerlane/mobile/src/state/walks/walkSelectors';
import { selectWalk, selectWalks } from '@glimmerlane/mobile/src/state/walks/walksSlice';
import { basename } from 'node:path/posix';
import { sampleProjection } from '../../support/samplePack';
import { samplePath } from '../../support/samplePaths';
import { installPack } from '../support/installPack';
import { startRuntime } from '../support/startRuntime';

const STEP_M = 2;

/** Adds to a runtime the means to move the family and to read one walk. */
export function attachHarness(runtime, walkId) {
  const { controls, store } = runtime;
  let timeMs = Date.now();

  function emitReading(point, accuracyM = 5) {
    timeMs = Math.max(timeMs + 1000, Date.now());
    controls.emitReading({ ...toLatLng(sampleProjection.unproject(point)), accuracyM, timeMs });
  }

  function endAllClips() {
    while (controls.currentClip) controls.endClip();
  }

  return {
    ...runtime,
    walkId,
    emitReading,
    endAllClips,
    /** One reading a second. By default every clip ends before the next reading. */
    walkAlong(path, onReading = endAllClips) {
      for (const point of samplePath(path, STEP_M)) {
        emitReading(point);
        onReading();
      }
    },
    getWalk: () => selectWalk(store.getState(), walkId),
    getGuidance: () => selectGuidance(store.getState(), walkId),
    listPlayedClips: () => controls.playedPaths.map(path => basename(path, '.mp3')),
  };
}

/** Starts a walk of the sample pack with Santa, and lets his greeting end. */
export async function startSampleWalk({ packOptions = {}, ...deviceOptions } = {}) {
  const runtime = await startRuntime(deviceOptions);
  const pack = await installPack(runtime, packOptions);
  const request = { trailId: pack.id, packVersion: pack.packVersion, guide: 'santa' };
  const harness = attachHarness(runtime, await runtime.walkController.startWalk(request));
  await runtime.services.persistence.flush();
  harness.endAllClips();
  return { ...harness, pack, request };
}

/** Starts the app again on what `harness` has written. */
export async function relaunchApp({ controls }) {
  const runtime = await startRuntime({ disk: controls.disk });
  return attachHarness(runtime, selectWalks(runtime.store.getState())[0]?.id);
}
