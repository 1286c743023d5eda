import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { GUIDES } from '@glimmerlane/core/model/guide';
import { createSpeechService } from '@glimmerlane/server/speech/createSpeechService';
import { describe, expect, onTestFinished, test } from 'vitest';
import { analyzeMp3 } from './audioAnalysis';
import { startSpeech } from './startSpeech';

const LINE = 'Turn left into Holly Lane.';
const NODE = `"${process.execPath}"`;
const TONE_PROGRAM = `${NODE} "${join(import.meta.dirname, 'toneProgram.mjs')}"`;
/** Fails, with its arguments and its standard input on standard error. */
const ECHO_PROGRAM = `${NODE} -e "console.error(process.argv.slice(1).join(), String(fs.readFileSync(0))); process.exit(3)"`;

function startCommand(speechCommand: string, commandTimeoutMs?: number) {
  const speech = startSpeech({ speechCommand, commandTimeoutMs });
  onTestFinished(speech.close);
  return speech;
}

describe.skipIf(!process.env.TEST_SPEECH_COMMAND)('the program in TEST_SPEECH_COMMAND', () => {
  const command = process.env.TEST_SPEECH_COMMAND ?? '';

  test.each(GUIDES)('voices %s at the standard loudness', async guide => {
    const audio = await analyzeMp3((await startCommand(command).synthesize(guide, LINE)).mp3);
    expect(audio.durationMs).toBeGreaterThan(1000);
    expect(Math.abs(audio.loudnessDb + 17)).toBeLessThan(2);
  });

  test('does not share cached audio with the built-in voices', async () => {
    const speech = startCommand(command);
    const builtInSpeech = createSpeechService({ mediaDirectory: speech.mediaDirectory });
    onTestFinished(builtInSpeech.close);
    const builtInClip = await builtInSpeech.synthesize('elf', LINE);
    expect((await speech.synthesize('elf', LINE)).mp3.equals(builtInClip.mp3)).toBe(false);
  });
});

test('{a|b} chooses an argument for each guide', async () => {
  const speech = startCommand(`${TONE_PROGRAM} {100|250}`);
  const clips = await Promise.all(GUIDES.map(guide => speech.synthesize(guide, LINE)));
  const pitchesHz = await Promise.all(
    clips.map(async clip => (await analyzeMp3(clip.mp3)).getMedianPitchHz()),
  );
  expect(pitchesHz).toEqual([expect.closeTo(100, -1), expect.closeTo(250, -1)]);
});

test('the silence around a 500 ms sound is trimmed', async () => {
  const clip = await startCommand(`${TONE_PROGRAM} 200`).synthesize('elf', LINE);
  expect(clip.durationMs).toBeLessThan(850);
});

test('the text arrives on standard input with its accents, and {guide} is expanded', async () => {
  const synthesis = startCommand(`${ECHO_PROGRAM} {guide}.onnx`).synthesize('elf', 'Café Rd');
  await expect(synthesis).rejects.toThrow('elf.onnx Café Road');
});

test('no shell interprets the command', async () => {
  const markerPath = join(startCommand(ECHO_PROGRAM).mediaDirectory, 'marker');
  const synthesis = startCommand(`${ECHO_PROGRAM} $HOME > ${markerPath}`).synthesize('elf', LINE);
  await expect(synthesis).rejects.toThrow('$HOME,>,');
  expect(existsSync(markerPath)).toBe(false);
});

test.each([
  {
    failure: 'is missing',
    command: 'glimmerlane-no-such-program',
    expected: /SPEECH_COMMAND.*ENOENT/,
  },
  {
    failure: 'exits with an error',
    command: ECHO_PROGRAM,
    expected: /SPEECH_COMMAND.*exit code 3/,
  },
  {
    failure: 'writes no WAV file',
    command: `${NODE} -p "fs.readFileSync(0)"`,
    expected: /wrote no WAV file/,
  },
  { failure: 'writes silence', command: `${TONE_PROGRAM} 0`, expected: /silent/ },
])('a program that $failure is reported', async ({ command, expected }) => {
  await expect(startCommand(command).synthesize('elf', LINE)).rejects.toThrow(expected);
});

test('a program that hangs is killed at the timeout', async () => {
  const speech = startCommand(`${NODE} -e "setTimeout(() => {}, 120000)"`, 200);
  await expect(speech.synthesize('elf', LINE)).rejects.toThrow(/SPEECH_COMMAND.*timed out/);
});
