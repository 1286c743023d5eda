import { measurePointDistance, measureTurnAngle } from '../geo/plane';
import type { StockLineKey } from '../model/guide';
import {
  advanceDetour,
  getRemainingM,
  isAlongRoute,
  planDetourTo,
  planDetourToLeg,
} from './detour';
import type { Detour } from './detour';
import { getRouteProgressM, markSpoken, sayStockLine } from './engineState';
import type { Diversion, EngineState, Transition } from './engineState';
import type { Fix } from './fix';
import { listDue, PASSED_LINE_M } from './guideLines';
import { listBetween } from './routeOrder';
import { findStopAhead } from './stopOrder';
import { getBearingAt } from './tracking/routeIndex';
import type { TrailStop } from './walkTrail';

/** Within this distance of the end of a detour or of the route, the family has reached it. */
const END_REACH_M = 12;
/** Outside the pack's area, a detour is sought again after moving this far. */
const RETRY_DISTANCE_M = 30;
const TURN_ROUND_ANGLE_DEG = 125;

const OPENING_LINES: Record<Diversion['reason'], StockLineKey> = {
  strayed: 'offRoute',
  startedAway: 'leadToTrail',
  missedStop: 'leadToMissedStop',
  requestedStop: 'leadToMissedStop',
};

export function isLeadingToStop({ reason }: Diversion): boolean {
  return reason === 'missedStop' || reason === 'requestedStop';
}

/** `stop` defaults to the stop ahead. The detour is planned by the next `followDiversion`. */
export function beginDiversion(
  state: EngineState,
  reason: Diversion['reason'],
  stop = findStopAhead(state.unvisitedStops, getRouteProgressM(state)) ?? state.unvisitedStops[0],
): void {
  state.diversion = { reason, stop, detour: null, plannedFrom: null, isOutsideArea: false };
}

export function cancelDiversion(state: EngineState): void {
  state.diversion = null;
  if (state.routeStatus === 'offRoute' && !state.hasEnded) beginDiversion(state, 'startedAway');
}

/** Leads to `stopId`, unless the route already does. Null returns to following the route. */
export function requestStop(state: EngineState, stopId: string | null): void {
  const stop = state.unvisitedStops.find(({ id }) => id === stopId);
  const stopAhead = findStopAhead(state.unvisitedStops, getRouteProgressM(state));
  if (stop && stop !== stopAhead) beginDiversion(state, 'requestedStop', stop);
  else if (state.diversion && isLeadingToStop(state.diversion)) cancelDiversion(state);
}

function findNearestUnvisitedStop({ unvisitedStops }: EngineState, fix: Fix): TrailStop {
  const distancesM = unvisitedStops.map(stop => measurePointDistance(fix.point, stop.point));
  return unvisitedStops[distancesM.indexOf(Math.min(...distancesM))];
}

function checkForMissedStops({ trail, state }: Transition, fix: Fix): void {
  const progressM = getRouteProgressM(state);
  if (!state.tracker || findStopAhead(state.unvisitedStops, progressM)) return;
  if (state.routeStatus === 'wrongWay') {
    beginDiversion(state, 'missedStop', findNearestUnvisitedStop(state, fix));
  } else if (progressM >= trail.stops[trail.stops.length - 1].atRouteM - END_REACH_M) {
    beginDiversion(state, 'missedStop', state.unvisitedStops[0]);
  }
}

/** The route's turn at a junction is wrong for a family that arrives there by another street. */
function dropTurnsAt({ trail, state }: Transition, atRouteM: number): void {
  const turns = listBetween(trail.lines.turn, atRouteM - PASSED_LINE_M, atRouteM + PASSED_LINE_M);
  for (const line of turns) markSpoken(state, line);
  state.rewalkFromM = atRouteM + PASSED_LINE_M;
}

function endOnRejoining(transition: Transition, { detour }: Diversion): void {
  const { trail, state } = transition;
  if (!state.tracker) return;
  const progressM = getRouteProgressM(state);
  if (detour) {
    if (getRemainingM(detour) > END_REACH_M && !isAlongRoute(trail, detour, progressM)) return;
    dropTurnsAt(transition, progressM);
  }
  state.diversion = null;
  sayStockLine(transition, 'backOnRoute');
}

function endAtStop(transition: Transition, { reason, stop, detour }: Diversion, fix: Fix): void {
  const { trail, state } = transition;
  if (state.unvisitedStops.includes(stop)) {
    const stopAhead = findStopAhead(state.unvisitedStops, getRouteProgressM(state));
    if (!detour && state.tracker && stop === stopAhead) state.diversion = null;
    return;
  }
  if (detour && getRemainingM(detour) > END_REACH_M) return;

  cancelDiversion(state);
  if (detour) {
    // The route may pass here more than once, so the family is located afresh from this stop.
    state.tracker = null;
    state.progress = { ...state.progress, progressM: stop.atRouteM };
  }
  const followingStop = trail.stops[trail.stops.indexOf(stop) + 1];
  if (reason === 'missedStop' && !state.unvisitedStops.includes(followingStop)) {
    beginDiversion(state, reason, findNearestUnvisitedStop(state, fix));
  }
}

function planDiversion(transition: Transition, diversion: Diversion, fix: Fix): void {
  const { trail, state } = transition;
  const { reason, stop, plannedFrom } = diversion;
  if (plannedFrom && measurePointDistance(plannedFrom, fix.point) < RETRY_DISTANCE_M) return;

  const progressM = getRouteProgressM(state);
  const detour =
    reason === 'strayed' && stop.atRouteM >= progressM
      ? planDetourToLeg(trail, fix, progressM, stop.atRouteM)
      : planDetourTo(trail, fix, stop.atRouteM);
  const isOutsideArea = trail.planDetour !== null && detour === null;
  state.diversion = { ...diversion, detour, isOutsideArea, plannedFrom: fix.point };

  if (isOutsideArea) {
    if (!diversion.isOutsideArea) sayStockLine(transition, 'outsideArea');
  } else if (plannedFrom === null || diversion.isOutsideArea) {
    sayStockLine(transition, OPENING_LINES[reason]);
  }
  if (detour && startsBehind(state, detour)) sayStockLine(transition, 'uTurn');
}

function startsBehind({ odometer }: EngineState, detour: Detour): boolean {
  const headingDeg = odometer?.headingDeg ?? null;
  if (headingDeg === null) return false;
  const angleDeg = measureTurnAngle(headingDeg, getBearingAt(detour.line, 0));
  return Math.abs(angleDeg) > TURN_ROUND_ANGLE_DEG;
}

function followDetour(transition: Transition, diversion: Diversion, fix: Fix): void {
  const { state } = transition;
  if (!diversion.detour) return;
  const detour = advanceDetour(diversion.detour, fix);
  if (!detour) {
    // A family that ignores the way to one missed stop is probably heading for another.
    const canRetarget =
      diversion.reason === 'missedStop' && state.unvisitedStops.includes(diversion.stop);
    const stop = canRetarget ? findNearestUnvisitedStop(state, fix) : diversion.stop;
    state.diversion = { ...diversion, stop, detour: null };
    return;
  }
  const turn = listDue(detour.turns, detour.progressM).find(
    ({ atRouteM }) => atRouteM > detour.spokenToM,
  );
  if (turn) sayStockLine(transition, turn.direction);
  const spokenToM = turn?.atRouteM ?? detour.spokenToM;
  state.diversion = { ...diversion, detour: { ...detour, spokenToM } };
}

/** Leads the family back to the route, or to a stop that the route will not bring them to. */
export function followDiversion(transition: Transition, fix: Fix): void {
  const { state } = transition;
  if (state.diversion) {
    followDetour(transition, state.diversion, fix);
    if (isLeadingToStop(state.diversion)) endAtStop(transition, state.diversion, fix);
    else endOnRejoining(transition, state.diversion);
  } else {
    checkForMissedStops(transition, fix);
  }
  if (state.diversion && !state.diversion.detour) planDiversion(transition, state.diversion, fix);
}
