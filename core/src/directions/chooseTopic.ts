import type { BusyZone } from '../model/route';
import type { Cue, InstructionCue } from './cue';
import { ANNOUNCEMENT_DISTANCE_M } from './manoeuvre';
import type { Topic } from './phrasebooks/phrasebook';

function isNearTraffic(atRouteM: number, busyZones: BusyZone[]): boolean {
  return busyZones.some(
    ({ startM, endM }) =>
      atRouteM >= startM - ANNOUNCEMENT_DISTANCE_M && atRouteM <= endM + ANNOUNCEMENT_DISTANCE_M,
  );
}

/** Hazards come first, so that a crossing, steps or traffic never get a playful wording. */
function chooseInstructionTopic({ steps }: InstructionCue, busyZones: BusyZone[]): Topic {
  if (steps.some(step => step.kind === 'cross' || step.way.kind === 'crossing')) return 'cross';
  if (steps.some(step => step.way.kind === 'steps')) return 'steps';
  if (steps.some(step => isNearTraffic(step.atRouteM, busyZones))) return 'nearTraffic';
  const [{ kind }] = steps;
  if (kind === 'depart' || kind === 'turnRound') return kind;
  return steps[steps.length - 1].way.kind === 'footpath' ? 'footpath' : 'turn';
}

export function chooseTopic(cue: Cue, busyZones: BusyZone[]): Topic {
  switch (cue.type) {
    case 'instruction':
      return chooseInstructionTopic(cue, busyZones);
    case 'confirmation':
      return isNearTraffic(cue.atRouteM, busyZones) ? 'nearTraffic' : 'confirmation';
    case 'stop':
      return cue.stop.isPhotoPoint ? 'photoStop' : 'stop';
    case 'busyRoad':
      return cue.zoneKind === 'crossing' ? 'busyCrossing' : 'busyAlongside';
    case 'finish':
      return cue.hasMagicWord ? 'finishWithWord' : 'finish';
  }
}
