import type { Phrasebook, Topic } from './phrasebooks/phrasebook';

const MAX_WORD_COUNT = 14;
/** Keeps a line with long names short enough to end before its corner. */
const MAX_LINE_LENGTH = 90;

/** `clauses` are alternatives, from the most to the least informative. */
type PhrasePicker = (topic: Topic, clauses?: string[]) => string;

export function fillWording(wording: string, clause: string): string {
  // split and join, because replace() would interpret "$" patterns in a name.
  const text = wording.split('{}').join(clause).replace(/\s+/g, ' ');
  return text.replace(/^[a-z]/, letter => letter.toUpperCase());
}

function isShortEnough(text: string): boolean {
  return text.length <= MAX_LINE_LENGTH && text.split(' ').length <= MAX_WORD_COUNT;
}

/**
 * The picker takes the most informative clause that fits, in the topic's least recently used
 * wording that fits, and never the wording that the topic used last.
 */
export function createPhrasePicker({ topics }: Phrasebook): PhrasePicker {
  const history: string[] = [];
  const lastWordings = new Map<Topic, string>();

  return (topic, clauses = ['']) => {
    const wordings = topics[topic]
      .filter(wording => wording !== lastWordings.get(topic))
      .sort((first, second) => history.lastIndexOf(first) - history.lastIndexOf(second));
    for (const clause of clauses) {
      const wording = wordings.find(candidate => isShortEnough(fillWording(candidate, clause)));
      if (wording === undefined) continue;
      history.push(wording);
      lastWordings.set(topic, wording);
      return fillWording(wording, clause);
    }
    throw new Error(`No wording of topic "${topic}" fits the clause "${clauses.at(-1)}"`);
  };
}
