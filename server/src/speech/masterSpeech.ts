import type { Waveform } from './waveform';

const FRAME_DURATION_S = 0.02;
/** A frame this far below the loudest frame (-36 dB) counts as silence. */
const SILENCE_RATIO = 1 / 64;
/** A frame this far below the loudest frame (-20 dB) is left out of the loudness measurement. */
const LOUDNESS_GATE_RATIO = 0.1;
const MIN_AUDIBLE_RMS = 0.002;
/** -17 dBFS. */
const TARGET_RMS = 0.14;
const LIMITER_THRESHOLD = 0.6;
const LIMITER_CEILING = 0.85;
/** Kept at each end, so that a soft consonant is not cut. */
const MARGIN_FRAME_COUNT = 2;
/** With the MP3 encoder's padding, this makes the pause between two sentences. */
const TRAILING_SILENCE_S = 0.06;

function measureFrameLevels(samples: Float32Array, frameLength: number): number[] {
  const levels: number[] = [];
  for (let start = 0; start < samples.length; start += frameLength) {
    let energy = 0;
    for (const sample of samples.subarray(start, start + frameLength)) energy += sample * sample;
    levels.push(Math.sqrt(energy / frameLength));
  }
  return levels;
}

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_THRESHOLD;
  if (excess <= 0) return sample;
  const headroom = LIMITER_CEILING - LIMITER_THRESHOLD;
  return Math.sign(sample) * (LIMITER_THRESHOLD + headroom * Math.tanh(excess / headroom));
}

/** Trims the silence at both ends and scales to a fixed loudness. Throws on silent input. */
export function masterSpeech({ samples, sampleRateHz }: Waveform): Waveform {
  const frameLength = Math.round(sampleRateHz * FRAME_DURATION_S);
  const levels = measureFrameLevels(samples, frameLength);
  const maxLevel = Math.max(0, ...levels);
  if (maxLevel < MIN_AUDIBLE_RMS) throw new Error('The synthesised audio is silent');

  const isAudible = (level: number): boolean => level > maxLevel * SILENCE_RATIO;
  const startFrame = Math.max(0, levels.findIndex(isAudible) - MARGIN_FRAME_COUNT);
  const endFrame = levels.findLastIndex(isAudible) + 1 + MARGIN_FRAME_COUNT;
  const speech = samples.subarray(startFrame * frameLength, endFrame * frameLength);

  const gatedLevels = levels.filter(level => level > maxLevel * LOUDNESS_GATE_RATIO);
  const gain = TARGET_RMS / (Math.hypot(...gatedLevels) / Math.sqrt(gatedLevels.length));

  const output = new Float32Array(speech.length + Math.round(sampleRateHz * TRAILING_SILENCE_S));
  output.set(speech.map(sample => limitSample(sample * gain)));
  return { samples: output, sampleRateHz };
}
