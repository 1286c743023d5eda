import type { StopCue } from './cue';

const LOCATIONS = {
  left: ['coming up on your left', 'on your left'],
  right: ['coming up on your right', 'on your right'],
  ahead: ['straight ahead'],
  unknown: ['just along here'],
};
const UNNAMED_SUBJECTS = {
  first: 'our first stop',
  middle: 'our next stop',
  last: 'our last stop',
};

function listSubjects({ stop, position }: StopCue): string[] {
  const unnamedSubject = UNNAMED_SUBJECTS[position];
  // Closing punctuation would end the sentence after the name.
  const name = stop.name.replace(/[.!?]+$/, '');
  if (!/[\p{L}\p{N}]/u.test(name)) return [unnamedSubject];
  return position === 'last'
    ? [`${unnamedSubject}, ${name},`, name, unnamedSubject]
    : [name, unnamedSubject];
}

/** Wordings of a stop's announcement, from the most to the least informative. */
export function verbalizeStop(cue: StopCue): string[] {
  const subjects = listSubjects(cue);
  if (cue.position === 'first') return subjects.map(subject => `we start at ${subject}`);
  const prefix = cue.isFollowOn ? 'after that, ' : '';
  return subjects.flatMap(subject =>
    LOCATIONS[cue.side ?? 'unknown'].map(location => `${prefix}${subject} is ${location}`),
  );
}
