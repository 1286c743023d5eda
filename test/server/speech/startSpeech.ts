import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSpeechService } from '@glimmerlane/server/speech/createSpeechService';
import type { SpeechSettings } from '@glimmerlane/server/speech/createSpeechService';

/** A speech service on an empty media directory, which `close` removes. */
export function startSpeech(settings: Omit<SpeechSettings, 'mediaDirectory'> = {}) {
  const mediaDirectory = mkdtempSync(join(tmpdir(), 'glimmerlane-media-'));
  const speech = createSpeechService({ mediaDirectory, ...settings });
  return {
    ...speech,
    mediaDirectory,
    async close() {
      await speech.close();
      rmSync(mediaDirectory, { recursive: true });
    },
  };
}
