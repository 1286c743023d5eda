import { encodeMp3, MP3_FORMAT } from './mp3';

const DURATION_S = 1.3;
const ATTACK_S = 0.004;
const FADE_OUT_S = 0.25;
const NOTE_GAIN = 0.2;

/** A rising figure in G major: G5, B5, D6, A6, G6. */
const NOTES = [
  { startS: 0, frequencyHz: 783.99 },
  { startS: 0.09, frequencyHz: 987.77 },
  { startS: 0.18, frequencyHz: 1174.66 },
  { startS: 0.3, frequencyHz: 1760 },
  { startS: 0.44, frequencyHz: 1567.98 },
];

/** An inharmonic partial that decays quickly gives the timbre of a small bell. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayS: 0.34 },
  { frequencyRatio: 2, gain: 0.25, decayS: 0.18 },
  { frequencyRatio: 2.76, gain: 0.2, decayS: 0.08 },
];

let chimePromise: Promise<Buffer> | undefined;

function sampleBell(frequencyHz: number, elapsedS: number): number {
  if (elapsedS < 0) return 0;
  let sample = 0;
  for (const { frequencyRatio, gain, decayS } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedS;
    sample += gain * Math.exp(-elapsedS / decayS) * Math.sin(phase);
  }
  return sample * Math.min(1, elapsedS / ATTACK_S);
}

function renderChime(): Promise<Buffer> {
  const sampleRateHz = MP3_FORMAT.outputSampleRate;
  const samples = new Float32Array(Math.round(DURATION_S * sampleRateHz)).map((_, index) => {
    const timeS = index / sampleRateHz;
    const mix = NOTES.reduce(
      (sum, note) => sum + sampleBell(note.frequencyHz, timeS - note.startS),
      0,
    );
    return mix * NOTE_GAIN * Math.min(1, (DURATION_S - timeS) / FADE_OUT_S);
  });
  return encodeMp3({ samples, sampleRateHz });
}

/** The arrival chime as an MP3 file, rendered once per process. */
export function getChime(): Promise<Buffer> {
  chimePromise ??= renderChime();
  return chimePromise;
}
