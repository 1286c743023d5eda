import type { PositionReading } from '../model/position';
import { tickReachedStops, tickStop } from './arrival';
import { remindAtBusyRoads } from './busyRoads';
import { cancelDiversion, requestStop } from './diversion';
import { UNLOCATED_STATE } from './engineState';
import type { EngineState, Transition, WalkEffect, WalkEvent } from './engineState';
import { followDiversion } from './followDiversion';
import { sayDueLines } from './guideLines';
import { moveToStop } from './manualGuidance';
import { measureMovement } from './odometer';
import { locateOnRoute } from './routeStatus';
import { sayWayOnAfterStand } from './settingOff';
import { acceptReading, checkSignal } from './signal';
import type { WalkTrail } from './walkTrail';

interface WalkStep {
  state: EngineState;
  effects: WalkEffect[];
}

function handleReading(transition: Transition, reading: PositionReading, nowMs: number): void {
  const fix = acceptReading(transition, reading, nowMs);
  if (!fix) return;
  measureMovement(transition, fix);
  tickReachedStops(transition, fix);
  if (transition.state.hasEnded) return;
  locateOnRoute(transition, fix);
  followDiversion(transition, fix);
  remindAtBusyRoads(transition, fix);
  sayWayOnAfterStand(transition, fix);
  sayDueLines(transition, fix);
}

function handleManualTick(transition: Transition, stopId: string): void {
  const { trail, state } = transition;
  if (!state.fix || state.isGpsLossAnnounced) {
    state.progress = moveToStop(trail.stops, state.progress, stopId);
    Object.assign(state, UNLOCATED_STATE);
  }
  tickStop(transition, stopId);
  if (state.diversion?.stop.id === stopId) cancelDiversion(state);
}

function handleEvent(transition: Transition, event: WalkEvent): void {
  const { state } = transition;
  switch (event.type) {
    case 'reading':
      handleReading(transition, event.reading, event.nowMs);
      break;
    case 'clock':
      checkSignal(transition, event.nowMs);
      break;
    case 'manualTick':
      handleManualTick(transition, event.stopId);
      break;
    case 'leadToStop':
      requestStop(state, event.stopId);
      if (state.fix) followDiversion(transition, state.fix);
      break;
    case 'leave':
      state.hasEnded = true;
      break;
  }
}

/** The walk engine. It is pure: it reads no clock and leaves `state` unchanged. */
export function advanceWalk(trail: WalkTrail, state: EngineState, event: WalkEvent): WalkStep {
  if (state.hasEnded) return { state, effects: [] };
  const transition: Transition = { trail, state: { ...state }, effects: [] };
  handleEvent(transition, event);
  return { state: transition.state, effects: transition.effects };
}
