import { constants, setPriority } from 'node:os';
import type { Guide } from '@glimmerlane/core/model/guide';
import { runFlite } from './flite';
import { masterSpeech } from './masterSpeech';
import { encodeMp3 } from './mp3';
import { decodeWav } from './waveform';

// Requests preempt synthesis. Only on Linux is a priority per thread instead of per process.
if (process.platform === 'linux') setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

/** Text for the built-in synthesiser, or a WAV file that `SPEECH_COMMAND` produced. */
export type RenderTask = { guide: Guide; text: string } | { wavBytes: Uint8Array };

/** The worker threads' task. Returns an MP3 file. */
export async function renderClip(task: RenderTask): Promise<Uint8Array> {
  const wavBytes = 'wavBytes' in task ? task.wavBytes : await runFlite(task.guide, task.text);
  return encodeMp3(masterSpeech(decodeWav(wavBytes)));
}
