import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Guide } from '@glimmerlane/core/model/guide';
import { execa } from 'execa';
import { parseArgsStringToArgv } from 'string-argv';

export interface SpeechCommand {
  /** The value of the `SPEECH_COMMAND` setting; see docs/voices.md. */
  template: string;
  timeoutMs: number;
}

const OUTPUT_PLACEHOLDER = '{output}';
const GUIDE_CHOICE_PATTERN = /\{([^{}|]*)\|([^{}|]*)\}/g;

function expandTemplate(template: string, guide: Guide, outputPath: string): string[] {
  return parseArgsStringToArgv(template).map(argument =>
    argument
      .replace(GUIDE_CHOICE_PATTERN, guide === 'santa' ? '$1' : '$2')
      .replaceAll('{guide}', guide)
      .replaceAll(OUTPUT_PLACEHOLDER, outputPath),
  );
}

/** Runs the operator's program without a shell, `text` on standard input. Returns a WAV file. */
export async function runSpeechCommand(
  { template, timeoutMs }: SpeechCommand,
  guide: Guide,
  text: string,
): Promise<Uint8Array> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'glimmerlane-speech-'));
  const outputPath = join(outputDirectory, 'speech.wav');
  const [program, ...programArguments] = expandTemplate(template, guide, outputPath);
  try {
    const { stdout } = await execa(program, programArguments, {
      input: `${text}\n`,
      encoding: 'buffer',
      stripFinalNewline: false,
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    });
    return template.includes(OUTPUT_PLACEHOLDER) ? await readFile(outputPath) : stdout;
  } catch (cause) {
    throw new Error(`SPEECH_COMMAND failed: ${(cause as Error).message}`);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
