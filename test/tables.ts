import type { Row } from '@/domain/rows';
import { readTable } from '@/domain/tables/readTable';
import type { TableAnswers } from '@/domain/tables/tableReading';
import { atOnce } from './backups';
import { dataOf } from './dataOf';
import { at } from './rows';

interface Options extends TableAnswers {
  /** What the device holds. */
  rows?: Row[];
  zone?: string;
  fallbackName?: string;
}

/** Reads a table to its end, on a device whose clock says 7 January 2027, 10:00. */
export function readingOf(lines: string | string[], options: Options = {}) {
  const { rows = [], zone = 'UTC', fallbackName = 'Imported', ...answers } = options;
  const steps = readTable([lines].flat().join('\n'), answers, {
    data: dataOf(...rows),
    stored: ({ id }) => rows.find((row) => row.id === id),
    now: at('10:00'),
    zone,
    fallbackName,
  });
  return atOnce(steps);
}

export function findingsOf(lines: string | string[], options?: Options) {
  const reading = readingOf(lines, options);
  if (reading.kind !== 'findings') throw new Error(`No findings: ${JSON.stringify(reading)}`);
  return reading.findings;
}

/** Each record as its category, its start and end in UTC, and its note if it has one. */
export function recordsOf(lines: string | string[], options: Options = {}) {
  const { records, categories } = findingsOf(lines, options);
  const { byId } = dataOf(...(options.rows ?? []), ...categories).categories;
  const short = (time: string) => time.replace('T', ' ').replace(/(:00)?\.000Z$/, '');
  return records.map(({ categoryId, actualStart, actualEnd, note }) => [
    byId.get(categoryId)?.name,
    short(actualStart),
    short(actualEnd),
    ...(note ? [note] : []),
  ]);
}
