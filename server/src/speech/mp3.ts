import { createMp3Encoder } from 'wasm-media-encoders';
import type { Waveform } from './waveform';

/**
 * Constant bit rate with no tags, so that files can be joined by concatenation. A lower bit rate
 * makes Santa's voice less intelligible, and a higher one can take a 12-stop pack over 3 MB.
 */
export const MP3_FORMAT = { channels: 1, outputSampleRate: 16_000, bitrate: 32 } as const;

let encoderPromise: ReturnType<typeof createMp3Encoder> | undefined;

export async function encodeMp3({ samples, sampleRateHz }: Waveform): Promise<Buffer> {
  encoderPromise ??= createMp3Encoder();
  const encoder = await encoderPromise;
  encoder.configure({ ...MP3_FORMAT, sampleRate: sampleRateHz });
  // The encoder reuses its output buffer, so the frames are copied before finalize().
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

export function getMp3DurationMs(mp3: Uint8Array): number {
  return Math.round((mp3.length * 8) / MP3_FORMAT.bitrate);
}
