import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { isInsideBounds } from '../geo/bounds';
import { toLngLat } from '../geo/projection';
import { findNearestItem } from '../geo/routeOrder';
import { ZONE_RADIUS_M } from '../routing/busyStretches';
import type { Detour } from './detour';
import { getRouteProgressM, isFollowingRoute } from './engineState';
import type { Transition } from './engineState';
import type { Fix } from './fix';
import { isSpoken, sayLine, sayStockLine } from './speechEffects';

const REMINDER_INTERVAL_MS = 120_000;
/** A zone's own line lies within this distance along the route of where the zone is entered. */
const LINE_RANGE_M = 60;
const DETOUR_ZONE_ID = 'detour';

/** The published zones cover only the route, and a detour can meet other main roads. */
function isAtBusyStretch({ busyStretches, progressM }: Detour): boolean {
  return busyStretches.some(
    ({ startM, endM }) => progressM >= startM - ZONE_RADIUS_M && progressM <= endM + ZONE_RADIUS_M,
  );
}

/** Reminds the family to hold hands on entering a busy zone, at most once in two minutes. */
export function remindAtBusyRoads(transition: Transition, fix: Fix): void {
  const { trail, state, effects } = transition;
  const position = toLngLat(fix);
  const zoneIds = trail.busyZones
    .filter(
      zone =>
        isInsideBounds(position, zone.bounds) && booleanPointInPolygon(position, zone.polygon),
    )
    .map(zone => zone.id);
  const detour = state.diversion?.detour;
  if (detour && isAtBusyStretch(detour)) zoneIds.push(DETOUR_ZONE_ID);
  const hasEntered = zoneIds.some(id => !state.busyZoneIds.includes(id));
  state.busyZoneIds = zoneIds;

  // The absolute difference, so that a clock set back does not silence the reminder.
  const sinceReminderMs = Math.abs(fix.timeMs - (state.progress.lastReminderAtMs ?? -Infinity));
  if (!hasEntered || sinceReminderMs < REMINDER_INTERVAL_MS) return;
  state.progress = { ...state.progress, lastReminderAtMs: fix.timeMs };
  effects.push({ type: 'busyRoad' });

  const line = findNearestItem(trail.lines.busyRoad, getRouteProgressM(state), LINE_RANGE_M);
  if (line && state.tracker && isFollowingRoute(state) && !isSpoken(state, line)) {
    sayLine(transition, line);
  } else {
    sayStockLine(transition, 'busyRoad');
  }
}
