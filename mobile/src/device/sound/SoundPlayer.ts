export interface SoundPlayer {
  /**
   * Plays the MP3 at a `FileStore` path, replacing any clip in progress. `onEnd` runs when the clip
   * ends or fails to load. It does not run after `stop`, and the platform can lose it.
   */
  play(path: string, onEnd: () => void): void;
  stop(): void;
}
