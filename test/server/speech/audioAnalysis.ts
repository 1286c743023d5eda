import { MPEGDecoder } from 'mpg123-decoder';

const FRAME_DURATION_S = 0.04;
const MIN_ACTIVE_RMS = 0.02;
const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 400;

function correlate(frame: Float32Array, lag: number) {
  let sum = 0;
  for (let index = lag; index < frame.length; index++) sum += frame[index] * frame[index - lag];
  return sum / frame.length;
}

/** By autocorrelation; null for an unvoiced frame. */
function estimatePitchHz(frame: Float32Array, sampleRateHz: number) {
  const minLag = Math.floor(sampleRateHz / MAX_PITCH_HZ);
  const scores = Array.from({ length: sampleRateHz / MIN_PITCH_HZ - minLag }, (_, index) =>
    correlate(frame, minLag + index),
  );
  const maxScore = Math.max(...scores);
  return maxScore > correlate(frame, 0) / 2
    ? sampleRateHz / (minLag + scores.indexOf(maxScore))
    : null;
}

/** Decodes with mpg123, which is independent of the encoder. */
export async function analyzeMp3(mp3: Uint8Array) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const {
    channelData: [samples],
    sampleRate,
    errors,
  } = decoder.decode(mp3);
  decoder.free();

  const frameLength = sampleRate * FRAME_DURATION_S;
  const frames = Array.from({ length: samples.length / frameLength }, (_, index) =>
    samples.subarray(index * frameLength, (index + 1) * frameLength),
  );
  const isActive = (frame: Float32Array) => correlate(frame, 0) > MIN_ACTIVE_RMS ** 2;
  const activeFrames = frames.filter(isActive);
  const meanPower =
    activeFrames.reduce((sum, frame) => sum + correlate(frame, 0), 0) / activeFrames.length;
  return {
    errors,
    durationMs: (1000 * samples.length) / sampleRate,
    leadingSilenceMs: frames.findIndex(isActive) * FRAME_DURATION_S * 1000,
    loudnessDb: 10 * Math.log10(meanPower),
    peak: samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0),
    getMedianPitchHz() {
      const pitchesHz = activeFrames.flatMap(frame => estimatePitchHz(frame, sampleRate) ?? []);
      return pitchesHz.sort((first, second) => first - second)[Math.floor(pitchesHz.length / 2)];
    },
  };
}
