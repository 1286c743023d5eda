import { getPointAt } from '../geo/measuredLine';
import { sortByRoute } from '../geo/routeOrder';
import type { Stop } from '../model/stop';
import type { PlannedRoute } from '../routing/plannedRoute';
import { getWayAfter, toCourseDistance } from './course';
import type { Course } from './course';
import { createCourse } from './createCourse';
import { firesBeforeStep, MIN_LINE_SPACING_M } from './cue';
import type { ConfirmationCue, Cue, InstructionCue } from './cue';
import { findManoeuvres } from './findManoeuvres';
import { findStopBetween, joinSteps } from './joinSteps';
import { describeDeparture } from './locateDisplay';
import { ANNOUNCEMENT_DISTANCE_M } from './manoeuvre';
import { planStops } from './planStops';
import { getCompassPoint } from './verbalizeStep';

const MAX_SILENT_DISTANCE_M = 180;
/** Keeps OpenStreetMap's seven-decimal coordinates away from a rounding boundary. */
const ROUNDING_OFFSET_DEG = 5e-8;

/** The position to about a metre, which other changes to the route leave unchanged. */
function formatPosition(course: Course, atRouteM: number): string {
  const point = getPointAt(course.line, toCourseDistance(course, atRouteM));
  return course.line.projection
    .unproject(point)
    .map(degrees => (degrees + ROUNDING_OFFSET_DEG).toFixed(5))
    .join(',');
}

function createInstructionKey(course: Course, [first, second]: InstructionCue['steps']): string {
  const bearing = first.kind === 'depart' ? first.bearing : first.approachBearing;
  const directions = second ? `${first.direction}+${second.direction}` : first.direction;
  return `turn:${formatPosition(course, first.atRouteM)}:${getCompassPoint(bearing)}:${directions}`;
}

function planInstructions(route: PlannedRoute, course: Course): InstructionCue[] {
  const departure = describeDeparture(course, route.stops[0]);
  const groups = joinSteps(departure, findManoeuvres(route), route.stops);
  return groups.map((steps, index) => {
    const cornerM = steps[0].atRouteM;
    const previousStep = groups[index - 1]?.at(-1);
    const heardFromM = Math.max(
      previousStep?.atRouteM ?? -Infinity,
      cornerM - ANNOUNCEMENT_DISTANCE_M,
    );
    return {
      type: 'instruction',
      key: createInstructionKey(course, steps),
      // The departure sorts after the first stop's announcement.
      atRouteM: Math.max(cornerM, MIN_LINE_SPACING_M),
      steps,
      stopId: findStopBetween(route.stops, heardFromM, cornerM)?.stopId ?? null,
      isFollowOn: firesBeforeStep(cornerM, previousStep),
    };
  });
}

/** Divides each long gap between `cues` into equal parts. */
function planConfirmations(course: Course, cues: Cue[]): ConfirmationCue[] {
  const distancesM = cues.map(cue => cue.atRouteM).sort((first, second) => first - second);
  return distancesM.slice(1).flatMap((endM, gapIndex) => {
    const startM = distancesM[gapIndex];
    const partCount = Math.ceil((endM - startM) / MAX_SILENT_DISTANCE_M);
    return Array.from({ length: partCount - 1 }, (_, index) => {
      const atRouteM = startM + ((index + 1) * (endM - startM)) / partCount;
      const way = getWayAfter(course, toCourseDistance(course, atRouteM));
      return {
        type: 'confirmation',
        key: `confirmation:${formatPosition(course, atRouteM)}`,
        atRouteM,
        way,
      };
    });
  });
}

/** Everything there is to say along a route, in route order. */
export function planCues(route: PlannedRoute, stops: Stop[]): Cue[] {
  const course = createCourse(route);
  const instructions = planInstructions(route, course);
  const guidance = [...planStops(route, course, stops, instructions), ...instructions];
  const busyRoads = route.busyZones.map(({ kind, startM }): Cue => ({
    type: 'busyRoad',
    key: `busy:${formatPosition(course, startM)}:${kind}`,
    atRouteM: startM,
    zoneKind: kind,
  }));
  const hasMagicWord = stops.some(stop => stop.letterIndex !== null);
  const finish: Cue = { type: 'finish', key: 'finish', atRouteM: route.lengthM, hasMagicWord };
  return sortByRoute([...busyRoads, ...guidance, ...planConfirmations(course, guidance), finish]);
}
