import { groupsOf } from '@/core/groups';
import { eachSlice, ROWS_PER_STEP, type Steps } from '@/core/steps';
import { compareText } from '@/core/text';
import { KNOWN_ROWS } from '@/data/chunk';
import type { CheckedRows } from '@/domain/checkRows';
import { KINDS } from '@/domain/rowKinds';
import type { Row } from '@/domain/rows';
import { monthOf } from '@/domain/rowTimes';
import { MAX_PAGE_ROWS } from '@/domain/sync/protocol';
import { mergeRows } from '../mergeRows';
import { countWaiting, type SyncDevice } from './syncStores';

/** Storing a few rows for each of many months would write a whole chunk for every few. */
export const isScattered = ({ readable }: CheckedRows): boolean =>
  readable.length < KNOWN_ROWS.rowsPerChunk * new Set(readable.map(monthOf)).size;

const inMonthOrder = (rows: readonly Row[]): Row[] =>
  groupsOf(rows, monthOf)
    .sort(([a], [b]) => compareText(monthOf(a), monthOf(b)))
    .flat();

function noteBrought({ link }: SyncDevice, rows: readonly Row[]): void {
  const { joining } = link.getState();
  const ids = rows.filter(({ kind }) => kind === 'category').map(({ id }) => id);
  if (joining && ids.length > 0)
    link.setState({ joining: { broughtIds: [...joining.broughtIds, ...ids] } });
}

/** Merges pulled rows: a few at once, and many month by month. */
export function* receive(device: SyncDevice, { readable, unreadable }: CheckedRows): Steps<void> {
  const merge = (rows: readonly Row[]): void => mergeRows(device, rows, { isFromServer: true });
  noteBrought(device, readable);
  device.archive.keepAside(unreadable);
  if (readable.length <= ROWS_PER_STEP) merge(readable);
  else
    for (const kind of KINDS) {
      // No two kinds share a step, since the first rows of each have their part of the dial drawn.
      const rows = inMonthOrder(readable.filter((row) => row.kind === kind));
      if (rows.length > 0) yield 0;
      yield* eachSlice(rows, merge, MAX_PAGE_ROWS);
    }
  countWaiting(device);
}
