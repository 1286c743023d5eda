import { toLatLng } from '@glimmerlane/core/geo/projection';
import { describeGuidance } from '@glimmerlane/core/walk/describeGuidance';
import { advanceWalk } from '@glimmerlane/core/walk/engine';
import { createEngineState } from '@glimmerlane/core/walk/engineState';
import { NO_PROGRESS } from '@glimmerlane/core/walk/walkRecord';
import { prepareWalkTrail } from '@glimmerlane/core/walk/walkTrail';
import { parsePoints } from '@glimmerlane/dev/village/map/curves';
import { sampleProjection } from '../../support/samplePack';
import { samplePath } from '../../support/samplePaths';
import { createTrailAlong } from '../../support/sampleTrails';

const START_TIME_MS = Date.UTC(2026, 11, 12, 17);

export function createTrail(path: string, stopDistancesM: number[], overrides = {}) {
  const coordinates = parsePoints(path).map(sampleProjection.unproject);
  return { ...createTrailAlong(coordinates, stopDistancesM), ...overrides };
}

/** A stop's id, a line's id, a stock line's key, or the effect's type. */
export function getEffectName(effect) {
  if (effect.type === 'repeatedLine') return `${effect.line.id} again`;
  if (effect.type === 'busyRoad') return 'reminder';
  return effect.stopId ?? effect.line?.id ?? effect.key ?? effect.type;
}

/** Drives the engine with exact readings, one a second, and logs its effects. */
export function startEngine(description, { progress = NO_PROGRESS, planDetour = null } = {}) {
  const trail = prepareWalkTrail(description, planDetour);
  let lastPoint = null;
  const engine = {
    nowMs: START_TIME_MS,
    state: createEngineState(trail, progress, START_TIME_MS),
    log: [],
    sendEvent(event) {
      const { state, effects } = advanceWalk(trail, engine.state, event);
      engine.state = state;
      engine.log.push(
        ...effects.map(effect => ({
          name: getEffectName(effect),
          point: lastPoint,
          timeMs: engine.nowMs,
        })),
      );
    },
    sendReading(point, overrides = {}) {
      engine.nowMs += 1000;
      lastPoint = point;
      const location = toLatLng(sampleProjection.unproject(point));
      const reading = { ...location, accuracyM: 5, timeMs: engine.nowMs, ...overrides };
      engine.sendEvent({ type: 'reading', reading, nowMs: engine.nowMs });
    },
    walkAlong(path: string, { stepM = 1, intervalS = 1 } = {}) {
      for (const point of samplePath(path, stepM)) {
        engine.nowMs += (intervalS - 1) * 1000;
        engine.sendReading(point);
      }
    },
    standAt(point, durationS: number) {
      for (let second = 0; second < durationS; second++) engine.sendReading(point);
    },
    listEffects: () => engine.log.map(({ name }) => name),
    /** Where the family was when the effect first came. */
    getEffectPoint: (name: string) => engine.log.find(entry => entry.name === name)?.point,
    getGuidance: () => describeGuidance(trail, engine.state),
  };
  return engine;
}
