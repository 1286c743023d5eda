import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Guide } from '@glimmerlane/core/model/guide';
import { execa, ExecaError } from 'execa';
import { parseArgsStringToArgv } from 'string-argv';

interface SpeechCommand {
  /** The value of the `SPEECH_COMMAND` setting; see docs/voices.md. */
  template: string;
  timeoutMs: number;
  /** Kills the program when aborted. */
  signal: AbortSignal;
}

const OUTPUT_PLACEHOLDER = '{output}';
const WAV_SIGNATURE = 'RIFF';
const GUIDE_CHOICE_PATTERN = /\{([^{}|]*)\|([^{}|]*)\}/g;

function expandTemplate(template: string, guide: Guide, outputPath: string): string[] {
  return parseArgsStringToArgv(template).map(argument =>
    argument
      .replace(GUIDE_CHOICE_PATTERN, guide === 'santa' ? '$1' : '$2')
      .replaceAll('{guide}', guide)
      .replaceAll(OUTPUT_PLACEHOLDER, outputPath),
  );
}

function describeFailure(error: unknown): string {
  if (!(error instanceof ExecaError)) return (error as Error).message;
  return `${error.shortMessage}\n${Buffer.from(error.stderr ?? '')}`.trim();
}

/** Runs the operator's program without a shell, `text` on standard input. Returns a WAV file. */
export async function runSpeechCommand(
  { template, timeoutMs, signal }: SpeechCommand,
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
      cancelSignal: signal,
      killSignal: 'SIGKILL',
    });
    const output = template.includes(OUTPUT_PLACEHOLDER)
      ? await readFile(outputPath)
      : Buffer.from(stdout);
    if (output.toString('latin1', 0, WAV_SIGNATURE.length) !== WAV_SIGNATURE) {
      throw new Error(`"${program}" wrote no WAV file to ${OUTPUT_PLACEHOLDER} or standard output`);
    }
    return output;
  } catch (error) {
    signal.throwIfAborted();
    throw new Error(`SPEECH_COMMAND failed: ${describeFailure(error)}`);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
