import { PHRASEBOOKS } from '@glimmerlane/core/directions/phrasebooks/phrasebooks';
import type { Topic } from '@glimmerlane/core/directions/phrasebooks/phrasebook';
import { createPhrasePicker } from '@glimmerlane/core/directions/phrasePicker';
import { getStockWordings, listStockLines } from '@glimmerlane/core/directions/stockLines';
import { GUIDES, STOCK_LINE_KEYS } from '@glimmerlane/core/model/guide';
import { describe, expect, test } from 'vitest';

const LONGEST_BRIEF_CLAUSE = "when you've seen the lights, turn round, then take the second right";

describe.each(GUIDES)("%s's phrasebook", guide => {
  const { topics } = PHRASEBOOKS[guide];
  const stockTexts = listStockLines(guide).map(line => line.text);

  test('has four distinct wordings of every stock line', () => {
    expect(STOCK_LINE_KEYS.filter(key => new Set(getStockWordings(guide, key)).size < 4)).toEqual(
      [],
    );
  });

  test('has no stock line over 14 words', () => {
    expect(stockTexts.filter(text => text.split(' ').length > 14)).toEqual([]);
  });

  test('never says that it is safe to cross, or tells anyone to run', () => {
    const allText = [...Object.values(topics).flat(), ...stockTexts].join(' ');
    expect(allText).not.toMatch(/\b(safe|safely|clear|cross now|run|race)\b/i);
  });

  test('never repeats a wording twice running, even for the longest clause', () => {
    const pickPhrase = createPhrasePicker(PHRASEBOOKS[guide]);
    for (const topic of Object.keys(topics) as Topic[]) {
      const texts = Array.from({ length: 20 }, () => pickPhrase(topic, [LONGEST_BRIEF_CLAUSE]));
      expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
    }
  });

  test('uses every wording of a turn before repeating one', () => {
    const pickPhrase = createPhrasePicker(PHRASEBOOKS[guide]);
    const texts = topics.turn.map(() => pickPhrase('turn', ['turn left']));
    expect(new Set(texts).size).toBe(topics.turn.length);
  });
});

test('the two guides share no stock line', () => {
  const texts = GUIDES.flatMap(listStockLines).map(line => line.text);
  expect(new Set(texts).size).toBe(texts.length);
});
