import { mkdirSync, symlinkSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getSpeechCacheDirectory } from '@glimmerlane/server/speech/sentenceCache';

const SHARED_CACHE_DIRECTORY = fileURLToPath(new URL('../../.cache/test-speech', import.meta.url));

/** Links a new media directory to one speech cache, so the test run voices each sentence once. */
export function shareSpeechCache(mediaDirectory: string) {
  mkdirSync(SHARED_CACHE_DIRECTORY, { recursive: true });
  symlinkSync(SHARED_CACHE_DIRECTORY, getSpeechCacheDirectory(mediaDirectory));
}
