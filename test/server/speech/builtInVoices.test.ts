import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ANNOUNCEMENT_DISTANCE_M } from '@glimmerlane/core/directions/manoeuvre';
import { GUIDES } from '@glimmerlane/core/model/guide';
import { getChime } from '@glimmerlane/server/speech/chime';
import { createSpeechService } from '@glimmerlane/server/speech/createSpeechService';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { writeScript } from '../../core/directions/scripts';
import { createStreet } from '../../support/sampleStreets';
import { analyzeMp3 } from './audioAnalysis';
import { startSpeech } from './startSpeech';

const LINE = 'Turn left into Holly Lane. Ho, ho, ho!';
const BRISK_PACE_M_PER_S = 1.6;

const speech = startSpeech();
afterAll(speech.close);

function listCachedFiles() {
  return readdirSync(speech.mediaDirectory, { recursive: true, encoding: 'utf8' }).filter(path =>
    path.endsWith('.mp3'),
  );
}

describe('a clip', () => {
  test('of several sentences decodes as one MP3 file of the reported duration', async () => {
    const clip = await speech.synthesize('santa', LINE);
    expect(await analyzeMp3(clip.mp3)).toMatchObject({
      errors: [],
      durationMs: expect.closeTo(clip.durationMs, -2),
    });
  });

  test.each([
    { guide: 'santa', minHz: 75, maxHz: 125 },
    { guide: 'elf', minHz: 190, maxHz: 290 },
  ] as const)(
    'of $guide is pitched between $minHz and $maxHz Hz',
    async ({ guide, minHz, maxHz }) => {
      const audio = await analyzeMp3((await speech.synthesize(guide, LINE)).mp3);
      const pitchHz = audio.getMedianPitchHz();
      expect(pitchHz).toBeGreaterThan(minHz);
      expect(pitchHz).toBeLessThan(maxHz);
    },
  );

  test('is within 2 dB of the loudness of any other, for both guides', async () => {
    const clips = await Promise.all(
      GUIDES.flatMap(guide =>
        [LINE, 'Wow!', 'Six sleepy sheep.'].map(text => speech.synthesize(guide, text)),
      ),
    );
    const levelsDb = await Promise.all(
      clips.map(async clip => (await analyzeMp3(clip.mp3)).loudnessDb),
    );
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(2);
  });

  test.each(GUIDES)('of %s starts within 160 ms', async guide => {
    const audio = await analyzeMp3((await speech.synthesize(guide, LINE)).mp3);
    expect(audio.leadingSilenceMs).toBeLessThanOrEqual(160);
  });

  test.each(GUIDES)('of %s does not clip', async guide => {
    expect((await analyzeMp3((await speech.synthesize(guide, LINE)).mp3)).peak).toBeLessThan(1);
  });

  test.each(['Москва', '圣诞快乐', '-o --help', '$1,000,000 million'])(
    'of "%s" is audible',
    async text => {
      const audio = await analyzeMp3((await speech.synthesize('elf', text)).mp3);
      expect(audio.loudnessDb).toBeGreaterThan(-22);
    },
  );
});

test('a joined line with long names is over before the corner at 1.6 m/s', async () => {
  const ways = [
    createStreet('Holly Lane', [0, 0], [100, 0], [200, 0]),
    createStreet('Upper Northumberland Avenue', [100, 0], [100, 10], [100, 100]),
    createStreet('Llanfairfechan Crescent', [100, 10], [200, 30]),
  ];
  const turnLines = writeScript(ways, [
    [0, 10],
    [190, 40],
  ]).lines.filter(line => line.direction === 'left');
  const clips = await Promise.all(turnLines.map(line => speech.synthesize(line.guide, line.text)));
  const distancesM = clips.map(clip => (clip.durationMs / 1000) * BRISK_PACE_M_PER_S);
  expect(distancesM).toHaveLength(GUIDES.length);
  expect(Math.max(...distancesM)).toBeLessThan(ANNOUNCEMENT_DISTANCE_M);
});

test('text with nothing speakable is refused instead of voiced as silence', async () => {
  await expect(speech.synthesize('elf', '🎄 ❄️ !!')).rejects.toMatchObject({
    body: { code: 'invalid_input' },
  });
});

test('a preview overtakes the queued sentences of a publish', async () => {
  const batchSize = 40;
  let completedCount = 0;
  const batch = Array.from({ length: batchSize }, async (_, index) => {
    await speech.synthesize('elf', `Batch ${index}.`, 'batch');
    completedCount++;
  });
  await Promise.race(batch);
  await speech.synthesize('elf', 'Preview.');
  const completedBeforePreview = completedCount;
  await Promise.all(batch);
  expect(completedBeforePreview).toBeLessThan(batchSize * 0.75);
});

describe('the cache', () => {
  test('serves a sentence from disk instead of synthesising it again', async () => {
    const earlierFiles = listCachedFiles();
    await speech.synthesize('elf', 'Cached once.');
    const [cachedFile] = listCachedFiles().filter(path => !earlierFiles.includes(path));
    writeFileSync(join(speech.mediaDirectory, cachedFile), 'marker');
    expect((await speech.synthesize('elf', 'Cached once.')).mp3.toString()).toBe('marker');
  });

  test('gains one file when one sentence of a line changes', async () => {
    await speech.synthesize('elf', 'It snowed. Pip sneezed.');
    const fileCount = listCachedFiles().length;
    await speech.synthesize('elf', 'It snowed. Pip laughed.');
    expect(listCachedFiles()).toHaveLength(fileCount + 1);
  });

  test('gives identical audio to two services that race on one directory', async () => {
    const otherSpeech = createSpeechService({ mediaDirectory: speech.mediaDirectory });
    onTestFinished(otherSpeech.close);
    const [first, second] = await Promise.all(
      [speech, otherSpeech].map(service => service.synthesize('santa', 'A shared line.')),
    );
    expect(first.mp3.equals(second.mp3)).toBe(true);
  });
});

test('the chime is short, unclipped and no louder than speech', async () => {
  const chime = await analyzeMp3(await getChime());
  const line = await analyzeMp3((await speech.synthesize('santa', LINE)).mp3);
  expect(chime.durationMs).toBeLessThan(1500);
  expect(chime.peak).toBeLessThan(1);
  expect(chime.loudnessDb).toBeLessThan(line.loudnessDb + 1);
  expect(chime.loudnessDb).toBeGreaterThan(line.loudnessDb - 6);
});
