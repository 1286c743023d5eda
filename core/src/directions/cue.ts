import type { BusyZone } from '../model/route';
import type { Stop } from '../model/stop';
import type { WayDescription } from '../routing/plannedRoute';
import { ANNOUNCEMENT_DISTANCE_M } from './manoeuvre';
import type { Manoeuvre, Side } from './manoeuvre';

/** Separates two cues that would coincide, so that their order is defined. */
export const MIN_LINE_SPACING_M = 0.5;

/** Which way to leave the first stop, where the walker has no direction of travel yet. */
export interface Departure {
  kind: 'depart';
  atRouteM: number;
  direction: 'straight';
  bearing: number;
  /** Where the route leads for someone facing the display; null if the pin is on the street. */
  sideFacingDisplay: Side | 'behind' | null;
  way: WayDescription;
}

export type Step = Departure | Manoeuvre;

interface BaseCue {
  /** Identifies the cue across regenerated routes. */
  key: string;
  atRouteM: number;
}

export interface InstructionCue extends BaseCue {
  type: 'instruction';
  steps: [Step] | [Step, Manoeuvre];
  /** The stop that the walker reaches between hearing the line and taking its first step. */
  stopId: string | null;
  /** True if the line fires before the previous line's last corner. */
  isFollowOn: boolean;
}

export interface StopCue extends BaseCue {
  type: 'stop';
  stop: Stop;
  position: 'first' | 'middle' | 'last';
  /** Null if the pin is on the street, or the direction of arrival is unknown. */
  side: Side | 'ahead' | null;
  isFollowOn: boolean;
}

export interface ConfirmationCue extends BaseCue {
  type: 'confirmation';
  way: WayDescription;
}

interface BusyRoadCue extends BaseCue {
  type: 'busyRoad';
  zoneKind: BusyZone['kind'];
}

interface FinishCue extends BaseCue {
  type: 'finish';
  hasMagicWord: boolean;
}

/** Something to say at a point of the route, before a guide puts it into words. */
export type Cue = InstructionCue | StopCue | ConfirmationCue | BusyRoadCue | FinishCue;

/** Whether a line at `atRouteM` fires before the walker has taken `step`. */
export function firesBeforeStep(atRouteM: number, step: Step | undefined): boolean {
  return (
    step !== undefined &&
    step.kind !== 'depart' &&
    atRouteM - ANNOUNCEMENT_DISTANCE_M < step.atRouteM
  );
}
