// A stand-in speech program. Writes a quiet 500 ms tone of the given frequency, between two seconds
// of silence, to standard output as a 44.1 kHz stereo WAV file of floats.
import { readFileSync } from 'node:fs';
import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 44_100;
const frequencyHz = Number(process.argv[2]);

readFileSync(0);
const samples = Array.from({ length: 2.5 * SAMPLE_RATE_HZ }, (_, index) => {
  const timeS = index / SAMPLE_RATE_HZ;
  return timeS > 1 && timeS < 1.5 ? 0.05 * Math.sin(2 * Math.PI * frequencyHz * timeS) : 0;
});
const wav = new wavefile.WaveFile();
wav.fromScratch(2, SAMPLE_RATE_HZ, '32f', [samples, samples]);
process.stdout.write(wav.toBuffer());
