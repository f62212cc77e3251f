import { KINDS } from '@/domain/rowKinds';
import type { Row } from '@/domain/rows';
import { hasValidTimes } from '@/domain/rowTimes';
import type { Disk } from './disk';

const JOURNAL = 'journal';

/** More would not fit in one value. Only an import is larger, and importing again completes it. */
const MAX_ROWS = 1000;

/**
 * Notes a change before its chunks are written, so that the next launch can finish it. Otherwise a
 * kill could stop one session without starting the next, or move half a series.
 */
export function withJournal(disk: Disk, rows: readonly Row[], writeChunks: () => void): void {
  if (rows.length > MAX_ROWS) return writeChunks();
  disk.write(JOURNAL, { rows: [...rows] });
  writeChunks();
  clearJournal(disk);
}

export const clearJournal = (disk: Disk): void => disk.write(JOURNAL, { rows: [] });

/** The rows of the change that the last run did not finish writing. */
export function interruptedRows(disk: Disk): Row[] {
  const rows = disk.documents.get(JOURNAL)?.rows;
  return Array.isArray(rows)
    ? rows.filter((row) => KINDS.includes(row?.kind) && hasValidTimes(row))
    : [];
}
