import wavefile from 'wavefile';

/** Mono samples in [-1, 1]. */
export interface Waveform {
  samples: Float32Array;
  sampleRateHz: number;
}

const INT16_FULL_SCALE = 2 ** 15;

/** Returns the first channel. Throws if `wavBytes` is not a WAV file. */
export function decodeWav(wavBytes: Uint8Array): Waveform {
  const wav = new wavefile.WaveFile(wavBytes);
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  const { samples: sampleBytes } = wav.data as { samples: Uint8Array };
  const interleavedSamples = new Int16Array(new Uint8Array(sampleBytes).buffer);
  const samples = new Float32Array(Math.floor(interleavedSamples.length / numChannels));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = interleavedSamples[index * numChannels] / INT16_FULL_SCALE;
  }
  return { samples, sampleRateHz: sampleRate };
}
