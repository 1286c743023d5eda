import { GUIDES } from '../model/guide';
import type { GuideLine } from '../model/guide';
import type { Stop } from '../model/stop';
import type { PlannedRoute } from '../routing/plannedRoute';
import type { Cue, InstructionCue } from './cue';
import type { Topic } from './phrasebooks/phrasebook';
import { PHRASEBOOKS } from './phrasebooks/phrasebooks';
import { createPhrasePicker } from './phrasePicker';
import type { PhrasePicker } from './phrasePicker';
import { planCues } from './planCues';
import { wordComfort, wordInstruction } from './wordSteps';
import { wordStop } from './wordStop';

type LineContent = Pick<GuideLine, 'triggerType' | 'text'> & Partial<GuideLine>;

/** Hazards come first, so that a crossing or steps never gets a joke. */
function chooseTopic({ steps }: InstructionCue): Topic {
  const [{ kind }] = steps;
  if (steps.some(step => step.kind === 'cross')) return 'cross';
  if (steps.some(step => step.way.kind === 'steps')) return 'steps';
  if (kind === 'depart' || kind === 'turnRound') return kind;
  return steps[steps.length - 1].way.kind === 'footpath' ? 'footpath' : 'turn';
}

function wordCue(cue: Cue, pickPhrase: PhrasePicker): LineContent {
  switch (cue.type) {
    case 'instruction':
      return {
        triggerType: 'turn',
        text: pickPhrase(chooseTopic(cue), wordInstruction(cue)),
        direction: cue.steps[0].direction,
        stopId: cue.stopId,
      };
    case 'comfort':
      return {
        triggerType: 'turn',
        text: pickPhrase('comfort', wordComfort(cue.way)),
        direction: 'straight',
      };
    case 'stop':
      return {
        triggerType: 'approachStop',
        text: pickPhrase(cue.stop.isPhotoPoint ? 'photoStop' : 'stop', wordStop(cue)),
        stopId: cue.stop.id,
      };
    case 'busyRoad':
      return {
        triggerType: 'busyRoad',
        text: pickPhrase(cue.zoneKind === 'crossing' ? 'busyCrossing' : 'busyAlongside'),
      };
    case 'finish':
      return {
        triggerType: 'finish',
        text: pickPhrase(cue.hasMagicWord ? 'finishWithWord' : 'finish'),
      };
  }
}

/** Numbers repeated keys, which occur when a route takes the same corner twice. */
function createUniqueKeys(cues: Cue[]): string[] {
  const counts = new Map<string, number>();
  return cues.map(({ key }) => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count === 1 ? key : `${key}:${count}`;
  });
}

/** Each guide's lines in route order. A line keeps its id while its turn or stop remains. */
export function writeGuideLines(route: PlannedRoute, stops: Stop[]): GuideLine[] {
  const cues = planCues(route, stops);
  const keys = createUniqueKeys(cues);
  return GUIDES.flatMap(guide => {
    const pickPhrase = createPhrasePicker(PHRASEBOOKS[guide]);
    return cues.map((cue, index) => ({
      id: `${guide}:${keys[index]}`,
      guide,
      atRouteM: Math.min(cue.atRouteM, route.lengthM),
      direction: null,
      stopId: null,
      ...wordCue(cue, pickPhrase),
    }));
  });
}
