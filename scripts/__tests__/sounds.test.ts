import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { AUDIBLE_SOUNDS } from '@/domain/sounds';
import { loudnessOf, SAMPLE_RATE, synthesize } from '../sounds/synthesize';
import { TUNES } from '../sounds/tunes';

const peakOf = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

describe.each(AUDIBLE_SOUNDS)('the %s file', (sound) => {
  const wave = new WaveFile(readFileSync(`assets/sounds/${sound}.wav`));
  const samples = Array.from(wave.getSamples(), (sample) => sample / 32767);

  it('is short 16-bit PCM, which iOS accepts for a notification', () => {
    expect(wave.fmt).toMatchObject({ audioFormat: 1, bitsPerSample: 16, numChannels: 1 });
    expect(samples.length / wave.fmt.sampleRate).toBeLessThan(5);
  });

  it('is what the script makes today', () => {
    const made = synthesize(TUNES[sound]);
    expect(samples).toHaveLength(made.length);
    expect(peakOf(made.map((sample, index) => sample - samples[index]))).toBeLessThan(0.0001);
  });

  it('is as loud as the others without clipping', () => {
    expect(loudnessOf(samples)).toBeCloseTo(0.25);
    expect(peakOf(samples)).toBeLessThan(0.9);
  });

  it('starts and ends without a click', () => {
    expect(peakOf([...samples.slice(0, 3), ...samples.slice(-100)])).toBeLessThan(0.001);
  });

  it('has no overtone too high for its sample rate', () => {
    const { notes, overtones } = TUNES[sound];
    const highest = peakOf(notes.map(({ hertz }) => hertz)) * peakOf(overtones.map((o) => o.ratio));
    expect(highest).toBeLessThan(SAMPLE_RATE / 2);
  });
});
