import { eachSlice, type Steps } from '@/core/steps';
import type { IsoTime } from '@/core/time';
import type { Envelope } from '../envelope';
import type { Row } from '../rows';
import { isLive, type UserData } from '../userData';

/** A new field or kind needs no new version: an older app keeps those as they came. */
export const BACKUP_VERSION = 1;

/** The first line's first field. Every version begins so, which is how a newer one is told. */
export const isBackup = (text: string): boolean => /^\{\s*"sweephandBackup"/.test(text);

const isOnTimeline = (row: Row): boolean =>
  isLive(row, 'planItem') || (isLive(row, 'session') && row.state === 'finished');

/** Plan items and records last and oldest first, which is the quickest order to store them in. */
export const inBackupOrder = (rows: readonly Row[], { plan, sessions }: UserData): Envelope[] =>
  rows.filter((row) => !isOnTimeline(row)).concat(plan.all, sessions.finished.all);

/** JSON Lines, so that it is written and read in slices, and one damaged line costs one row. */
export function* writeBackup(
  rows: readonly Envelope[],
  madeAt: IsoTime,
  append: (text: string) => void,
): Steps<void> {
  const lineOf = (value: object): string => `${JSON.stringify(value)}\n`;
  append(lineOf({ sweephandBackup: BACKUP_VERSION, madeAt, rowCount: rows.length }));
  yield* eachSlice(rows, (slice) => append(slice.map(lineOf).join('')));
}
