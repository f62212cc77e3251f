import type { AudibleSound } from '@/domain/sounds';
import type { Overtone, Tune } from './synthesize';

// A phone's speaker plays little under 400 Hz, so no note is lower.
const PITCH = {
  A4: 440,
  C5: 523.25,
  D5: 587.33,
  E5: 659.26,
  Fs5: 739.99,
  G5: 783.99,
  A5: 880,
  B5: 987.77,
  C6: 1046.5,
  D6: 1174.66,
  E6: 1318.51,
  Fs6: 1479.98,
};

const overtone = (ratio: number, gain: number, halfLifeSeconds: number): Overtone => ({
  ratio,
  gain,
  halfLifeSeconds,
});

const note = (pitch: keyof typeof PITCH, atSeconds: number, gain = 1): Tune['notes'][number] => ({
  hertz: PITCH[pitch],
  atSeconds,
  gain,
});

/** Each differs from the others in rhythm as well as in timbre, so it is known across a room. */
export const TUNES: Readonly<Record<AudibleSound, Tune>> = {
  // Two falling strikes on a metal bar.
  chime: {
    seconds: 2.2,
    attackSeconds: 0.004,
    overtones: [overtone(1, 1, 0.34), overtone(2.756, 0.22, 0.12), overtone(5.404, 0.06, 0.04)],
    notes: [note('E6', 0, 0.9), note('C6', 0.38)],
  },
  // A short, bouncing figure on wooden bars.
  marimba: {
    seconds: 1.5,
    attackSeconds: 0.003,
    overtones: [overtone(1, 1, 0.12), overtone(4, 0.3, 0.03), overtone(9.9, 0.06, 0.01)],
    notes: [note('C5', 0), note('G5', 0.16, 0.9), note('E5', 0.32, 0.9), note('C6', 0.56)],
  },
  // One soft strike. Each pair of near frequencies beats, as a real bowl's do.
  bowl: {
    seconds: 3.6,
    attackSeconds: 0.02,
    overtones: [
      overtone(1, 1, 0.8),
      overtone(1.006, 0.4, 0.8),
      overtone(2.71, 0.55, 0.55),
      overtone(2.72, 0.25, 0.55),
      overtone(5.15, 0.16, 0.25),
      overtone(8.17, 0.04, 0.1),
    ],
    notes: [note('A4', 0)],
  },
  // A rising run of plucked strings that ring on together.
  harp: {
    seconds: 2.4,
    attackSeconds: 0.006,
    overtones: [1, 2, 3, 4, 5].map((nth) => overtone(nth, 1 / nth ** 2, 0.36 / nth ** 0.7)),
    notes: (['A4', 'D5', 'Fs5', 'A5', 'D6', 'Fs6'] as const).map((pitch, index) =>
      note(pitch, index * 0.11, 1 - index * 0.08),
    ),
  },
  // Two pairs of rounded beeps on one pitch.
  pulse: {
    seconds: 1.5,
    attackSeconds: 0.025,
    overtones: [overtone(1, 1, 0.05), overtone(2, 0.12, 0.04), overtone(3, 0.1, 0.04)],
    notes: [0, 0.17, 0.68, 0.85].map((atSeconds) => note('B5', atSeconds)),
  },
};
