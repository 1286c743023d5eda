import { GUIDES } from '../model/guide';
import type { GuideLine } from '../model/guide';
import type { Stop } from '../model/stop';
import type { PlannedRoute } from '../routing/plannedRoute';
import { chooseTopic } from './chooseTopic';
import type { Cue } from './cue';
import { PHRASEBOOKS } from './phrasebooks/phrasebooks';
import { createPhrasePicker } from './phrasePicker';
import { planCues } from './planCues';
import { verbalizeConfirmation, verbalizeInstruction } from './verbalizeInstruction';
import { verbalizeStop } from './verbalizeStop';

type LineContent = Pick<GuideLine, 'triggerType' | 'text'> & Partial<GuideLine>;

function verbalizeCue(cue: Cue, pickPhrase: (clauses?: string[]) => string): LineContent {
  switch (cue.type) {
    case 'instruction':
      return {
        triggerType: 'turn',
        text: pickPhrase(verbalizeInstruction(cue)),
        direction: cue.steps[0].direction,
        stopId: cue.stopId,
      };
    case 'confirmation':
      return {
        triggerType: 'turn',
        text: pickPhrase(verbalizeConfirmation(cue)),
        direction: 'straight',
      };
    case 'stop':
      return {
        triggerType: 'approachStop',
        text: pickPhrase(verbalizeStop(cue)),
        stopId: cue.stop.id,
      };
    case 'busyRoad':
    case 'finish':
      return { triggerType: cue.type, text: pickPhrase() };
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
      ...verbalizeCue(cue, clauses => pickPhrase(chooseTopic(cue, route.busyZones), clauses)),
    }));
  });
}
