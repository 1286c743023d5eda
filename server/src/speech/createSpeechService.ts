import { RequestError } from '@glimmerlane/core/model/errors';
import type { Guide } from '@glimmerlane/core/model/guide';
import { Piscina } from 'piscina';
import { FLITE_VOICES } from './flite';
import { getMp3DurationMs, MP3_FORMAT } from './mp3';
import { normalizeText, splitSentences } from './normalizeText';
import type { RenderTask } from './renderClip';
import { respellForFlite } from './respellForFlite';
import { createSentenceCache } from './sentenceCache';
import { runSpeechCommand } from './speechCommand';
import { createSynthesisQueue, THREAD_COUNT } from './synthesisQueue';

export interface SpeechSettings {
  mediaDirectory: string;
  /** Replaces the built-in voices; see docs/voices.md. */
  speechCommand?: string | null;
  commandTimeoutMs?: number;
}

export interface SpeechClip {
  mp3: Buffer;
  durationMs: number;
}

/** `interactive` sentences are synthesised ahead of all queued `batch` sentences. */
export type SpeechPriority = keyof typeof QUEUE_PRIORITIES;

export interface SpeechService {
  isSpeakable(text: string): boolean;
  /** Rejects with `invalid_input` unless `isSpeakable(text)`. */
  synthesize(guide: Guide, text: string, priority?: SpeechPriority): Promise<SpeechClip>;
  close(): Promise<void>;
}

/** Increment when a code change alters the audio of an unchanged sentence. */
const CACHE_VERSION = 1;
const QUEUE_PRIORITIES = { batch: 0, interactive: 1 };
/** Threads exit soon after a publish, to free their memory. */
const IDLE_THREAD_TIMEOUT_MS = 2000;
const DEFAULT_COMMAND_TIMEOUT_MS = 30_000;

export function createSpeechService({
  mediaDirectory,
  speechCommand,
  commandTimeoutMs = DEFAULT_COMMAND_TIMEOUT_MS,
}: SpeechSettings): SpeechService {
  const readThroughCache = createSentenceCache(mediaDirectory);
  const shutdownController = new AbortController();
  const queue = createSynthesisQueue();
  const threadPool = new Piscina<RenderTask, Uint8Array>({
    filename: new URL('./speechWorker.js', import.meta.url).href,
    name: 'renderClip',
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
  });

  function getSentences(text: string): string[] {
    const sentences = splitSentences(normalizeText(text));
    // Transliteration can lengthen a sentence or empty it, so the result is split again.
    return speechCommand ? sentences : sentences.map(respellForFlite).flatMap(splitSentences);
  }

  async function createTask(guide: Guide, text: string): Promise<RenderTask> {
    const { signal } = shutdownController;
    signal.throwIfAborted();
    if (!speechCommand) return { guide, text };
    const command = { template: speechCommand, timeoutMs: commandTimeoutMs, signal };
    return { wavBytes: await runSpeechCommand(command, guide, text) };
  }

  function loadSentence(guide: Guide, text: string, priority: SpeechPriority): Promise<Buffer> {
    const voice = speechCommand || FLITE_VOICES[guide];
    return readThroughCache([CACHE_VERSION, MP3_FORMAT, voice, guide, text], () =>
      queue.add(async () => Buffer.from(await threadPool.run(await createTask(guide, text))), {
        priority: QUEUE_PRIORITIES[priority],
        throwOnTimeout: true,
      }),
    );
  }

  return {
    isSpeakable: text => getSentences(text).length > 0,

    async synthesize(guide, text, priority = 'interactive') {
      const sentences = getSentences(text);
      if (sentences.length === 0) {
        throw new RequestError('invalid_input', 'There are no words here for the guide to say');
      }
      const mp3 = Buffer.concat(
        await Promise.all(sentences.map(sentence => loadSentence(guide, sentence, priority))),
      );
      return { mp3, durationMs: getMp3DurationMs(mp3) };
    },

    async close() {
      shutdownController.abort();
      await threadPool.close();
    },
  };
}
