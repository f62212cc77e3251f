import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { AUDIBLE_SOUNDS } from '@/domain/sounds';
import { SAMPLE_RATE, synthesize } from './sounds/synthesize';
import { TUNES } from './sounds/tunes';

const FOLDER = 'assets/sounds';
const FULL_SCALE = 2 ** 15 - 1;

mkdirSync(FOLDER, { recursive: true });
for (const sound of AUDIBLE_SOUNDS) {
  const samples = synthesize(TUNES[sound]).map((sample) => Math.round(sample * FULL_SCALE));
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(`${FOLDER}/${sound}.wav`, wave.toBuffer());
  console.log(`${FOLDER}/${sound}.wav`);
}
