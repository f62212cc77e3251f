import { eachSlice, type Steps } from '@/core/steps';
import type { IsoTime } from '@/core/time';
import type { Envelope } from '../envelope';
import type { Row } from '../rows';
import { EARLIEST_STAMP } from '../stamps';
import { isLive, isRecord, type UserData } from '../userData';
import { isTooLarge, MAX_FILE_ROWS } from './fileText';

/** A new field or kind needs no new version: an older app keeps those as they came. */
export const BACKUP_VERSION = 1;

/** The first line's first field. Every version begins so, which is how a newer one is told. */
export const isBackup = (text: string): boolean => /^\{\s*"sweephandBackup"/.test(text);

const isOnTimeline = (row: Row): boolean => isLive(row, 'planItem') || isRecord(row);

/** What an undone import leaves of each row. */
const wasNeverHad = (row: Row): boolean => row.deleted && row.updatedAt === EARLIEST_STAMP;

/** Plan items and records last and oldest first, which is the quickest order to store them in. */
export const inBackupOrder = (rows: readonly Row[], { plan, sessions }: UserData): Envelope[] =>
  rows
    .filter((row) => !isOnTimeline(row) && !wasNeverHad(row))
    .concat(plan.all, sessions.finished.all);

/** Better no file than one that is found to be useless on the day that it is needed. */
export class BackupTooLarge extends Error {}

/**
 * JSON Lines, so that it is written and read in slices, and one damaged line costs one row.
 * `append` returns the number of bytes that it has added.
 */
export function* writeBackup(
  rows: readonly Envelope[],
  madeAt: IsoTime,
  append: (text: string) => number,
): Steps<void> {
  let size = 0;
  function write(values: readonly object[]): void {
    size += append(values.map((value) => `${JSON.stringify(value)}\n`).join(''));
    if (rows.length > MAX_FILE_ROWS || isTooLarge(size)) throw new BackupTooLarge();
  }
  write([{ sweephandBackup: BACKUP_VERSION, madeAt, rowCount: rows.length }]);
  yield* eachSlice(rows, write);
}
