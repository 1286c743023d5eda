import type { StockLineKey } from '@glimmerlane/core/model/guide';
import type { PositionReading } from '@glimmerlane/core/model/position';
import { advanceWalk } from '@glimmerlane/core/walk/engine';
import { createEngineState } from '@glimmerlane/core/walk/engineState';
import type { WalkEffect } from '@glimmerlane/core/walk/engineState';
import { NO_PROGRESS } from '@glimmerlane/core/walk/walkRecord';
import { prepareWalkTrail } from '@glimmerlane/core/walk/walkTrail';
import type { TrailDescription } from '@glimmerlane/core/walk/walkTrail';

export interface RecordedWalk {
  trail: TrailDescription;
  fixes: PositionReading[];
}

type RouteEventType = 'offRoute' | 'wrongWay' | 'backOnRoute';

/** `fix` is an index into the walk's `fixes`. */
export type ReplayEvent =
  | { fix: number; type: 'line' | 'stop'; id: string }
  | { fix: number; type: 'busyRoad' | 'finished' | RouteEventType };

const ROUTE_EVENT_TYPES: Partial<Record<StockLineKey, RouteEventType>> = {
  offRoute: 'offRoute',
  leadToTrail: 'offRoute',
  wrongWay: 'wrongWay',
  backOnRoute: 'backOnRoute',
};

function toReplayEvents(effect: WalkEffect, fix: number): ReplayEvent[] {
  switch (effect.type) {
    case 'stop':
      return [{ fix, type: 'stop', id: effect.stopId }];
    case 'line':
      return [{ fix, type: 'line', id: effect.line.id }];
    case 'busyRoad':
    case 'finished':
      return [{ fix, type: effect.type }];
    case 'stockLine': {
      const type = ROUTE_EVENT_TYPES[effect.key];
      return type ? [{ fix, type }] : [];
    }
    case 'repeatedLine':
      return [];
  }
}

/** Runs a recording through the app's walk engine. The newest timestamp so far is the clock. */
export function replayWalk({ trail: description, fixes }: RecordedWalk): ReplayEvent[] {
  const trail = prepareWalkTrail(description);
  let nowMs = fixes.at(0)?.timeMs ?? 0;
  let state = createEngineState(trail, NO_PROGRESS, nowMs);
  return fixes.flatMap((reading, fixIndex) => {
    nowMs = Math.max(nowMs, reading.timeMs);
    const step = advanceWalk(trail, state, { type: 'reading', reading, nowMs });
    state = step.state;
    return step.effects.flatMap(effect => toReplayEvents(effect, fixIndex));
  });
}
