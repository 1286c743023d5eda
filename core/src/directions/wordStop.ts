import type { StopCue } from './cue';

const SIDE_PHRASES = { left: 'on your left', right: 'on your right', ahead: 'straight ahead' };
const UNNAMED_SUBJECTS = {
  first: 'our first stop',
  middle: 'our next stop',
  last: 'our last stop',
};

/** Wordings of a stop's announcement, from the most to the least informative. */
export function wordStop({ stop, position, side, isFollowOn }: StopCue): string[] {
  const unnamedSubject = UNNAMED_SUBJECTS[position];
  const location = side ? SIDE_PHRASES[side] : 'just here';
  const wordLocation = (subject: string): string =>
    `${isFollowOn ? 'then ' : ''}${subject} is ${location}`;

  // Closing punctuation would end the sentence after the name.
  const name = stop.name.replace(/[.!?]+$/, '');
  if (!/[\p{L}\p{N}]/u.test(name)) return [wordLocation(unnamedSubject)];
  const namedWordings = {
    first: [`we start at ${name}`],
    middle: [wordLocation(name)],
    last: [wordLocation(`${unnamedSubject}, ${name},`), wordLocation(name)],
  };
  return [...namedWordings[position], wordLocation(unnamedSubject)];
}
