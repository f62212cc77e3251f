import { importRecords } from '@/state/importing/importRecords';
import { previewTable } from '@/state/importing/previewTable';
import { atOnce, toItsEnd } from '../backups';
import { SAMPLE_TABLES } from '../sampleTables';
import type { TestDevice } from '../testDevice';

export const TABLE = SAMPLE_TABLES.toggl.join('\r\n');

export function previewOn({ app }: TestDevice, text = TABLE) {
  const reading = atOnce(previewTable(app, text, {}));
  if (reading.kind !== 'findings') throw new Error(`No findings: ${JSON.stringify(reading)}`);
  return reading.findings;
}

export const importOn = (device: TestDevice, text?: string) =>
  toItsEnd(importRecords(device.app, previewOn(device, text)));

export const namesOn = ({ data }: TestDevice) => data().categories.all.map(({ name }) => name);
