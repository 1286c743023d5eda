import { measurePointDistance } from '../geo/plane';
import type { StockLineKey } from '../model/guide';
import {
  advanceDetour,
  getRemainingM,
  isAlongRoute,
  planDetourTo,
  planDetourToLeg,
  startsBehind,
} from './detour';
import type { Detour } from './detour';
import {
  beginDiversion,
  cancelDiversion,
  findNearestUnvisitedStop,
  getStopAhead,
  isLeadingToStop,
} from './diversion';
import { getRouteProgressM } from './engineState';
import type { Diversion, Transition } from './engineState';
import type { Fix } from './fix';
import { dropTurnsAt, listDueItems } from './guideLines';
import { sayStockLine } from './speechEffects';

/** Within this distance of the end of a detour or of the route, the family has reached it. */
const END_RANGE_M = 10;
/** Outside the pack's area, a detour is sought again after moving this far. */
const RETRY_DISTANCE_M = 30;
/** A family that walks on is told to turn round again only after this distance. */
const TURN_ROUND_INTERVAL_M = 70;

const OPENING_LINES: Record<Diversion['reason'], StockLineKey> = {
  strayed: 'offRoute',
  startedAway: 'leadToTrail',
  missedStop: 'leadToMissedStop',
  requestedStop: 'leadToMissedStop',
};

function leadToMissedStopAtEnd({ trail, state }: Transition): void {
  if (!state.tracker || getStopAhead(state)) return;
  const lastStop = trail.stops[trail.stops.length - 1];
  if (getRouteProgressM(state) >= lastStop.atRouteM - END_RANGE_M) {
    beginDiversion(state, 'missedStop', state.unvisitedStops[0]);
  }
}

/** The route may pass the detour's end more than once, so the family is located afresh from there. */
function arriveAtDetourEnd(transition: Transition, { endRouteM }: Detour): void {
  const { state } = transition;
  state.tracker = null;
  state.progress = { ...state.progress, progressM: endRouteM };
  dropTurnsAt(transition, endRouteM);
}

function endOnRejoining(transition: Transition, { detour }: Diversion): void {
  const { trail, state } = transition;
  if (!state.tracker) return;
  if (detour && getRemainingM(detour) <= END_RANGE_M) {
    arriveAtDetourEnd(transition, detour);
  } else if (detour) {
    if (!isAlongRoute(trail, detour, getRouteProgressM(state))) return;
    dropTurnsAt(transition, getRouteProgressM(state));
  }
  state.diversion = null;
  sayStockLine(transition, 'backOnRoute');
}

function endAtStop(transition: Transition, { reason, stop, detour }: Diversion, fix: Fix): void {
  const { trail, state } = transition;
  if (state.unvisitedStops.includes(stop)) {
    if (!detour && state.tracker && stop === getStopAhead(state)) state.diversion = null;
    return;
  }
  // A stop ticks from the edge of its radius, and the detour still has to lead to its door.
  if (detour && getRemainingM(detour) > END_RANGE_M) return;

  if (detour) arriveAtDetourEnd(transition, detour);
  const followingStop = trail.stops[trail.stops.indexOf(stop) + 1];
  if (reason === 'missedStop' && !state.unvisitedStops.includes(followingStop)) {
    beginDiversion(state, reason, findNearestUnvisitedStop(state, fix));
  } else {
    cancelDiversion(state);
  }
}

function planDiversion(transition: Transition, diversion: Diversion, fix: Fix): void {
  const { trail, state } = transition;
  const { reason, stop, plannedFrom, isOutsideArea: wasOutsideArea } = diversion;
  const movedM = plannedFrom ? measurePointDistance(plannedFrom, fix.point) : Infinity;
  if (wasOutsideArea && movedM < RETRY_DISTANCE_M) return;

  const progressM = getRouteProgressM(state);
  const detour =
    reason === 'strayed' && stop.atRouteM >= progressM
      ? planDetourToLeg(trail, fix, progressM, stop.atRouteM)
      : planDetourTo(trail, fix, stop.atRouteM);
  const isOutsideArea = trail.planDetour !== null && detour === null;
  const { distanceM } = state.progress;
  const mustTurnRound =
    detour !== null &&
    distanceM - diversion.toldToTurnAtM >= TURN_ROUND_INTERVAL_M &&
    startsBehind(detour, state.odometer?.headingDeg ?? null);
  const toldToTurnAtM = mustTurnRound ? distanceM : diversion.toldToTurnAtM;
  state.diversion = { ...diversion, detour, isOutsideArea, plannedFrom: fix.point, toldToTurnAtM };

  if (plannedFrom === null || isOutsideArea !== wasOutsideArea) {
    sayStockLine(transition, isOutsideArea ? 'outsideArea' : OPENING_LINES[reason]);
  }
  if (mustTurnRound) sayStockLine(transition, 'uTurn');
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
  const turn = listDueItems(detour.turns, detour.progressM).find(
    ({ atRouteM }) => atRouteM > detour.spokenToM,
  );
  if (turn) sayStockLine(transition, turn.direction);
  const spokenToM = turn?.atRouteM ?? detour.spokenToM;
  state.diversion = { ...diversion, detour: { ...detour, spokenToM } };
}

/** Leads the family back to the route, or to a stop that the route will not bring them to. */
export function followDiversion(transition: Transition, fix: Fix): void {
  const { state } = transition;
  if (state.diversion?.plannedFrom) {
    followDetour(transition, state.diversion, fix);
    if (isLeadingToStop(state.diversion)) endAtStop(transition, state.diversion, fix);
    else endOnRejoining(transition, state.diversion);
  } else if (!state.diversion) {
    leadToMissedStopAtEnd(transition);
  }
  if (state.diversion && !state.diversion.detour) planDiversion(transition, state.diversion, fix);
}
