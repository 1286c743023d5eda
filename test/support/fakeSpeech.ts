import type { SpeechService } from '@glimmerlane/server/speech/createSpeechService';

/** Returns each line's text as its audio, for tests that publish but do not listen. */
export function createFakeSpeech(): SpeechService {
  return {
    isSpeakable: text => /[\p{L}\p{N}]/u.test(text),
    synthesize: async (guide, text) => ({
      mp3: Buffer.from(`${guide}: ${text}`),
      durationMs: 1000,
    }),
    close: async () => {},
  };
}
