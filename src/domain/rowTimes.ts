import { DAY, fromIso, MINUTE, type IsoTime, type Span } from '@/core/time';
import { MAX_PLAN_MIN } from './limits';
import { ROW_KINDS } from './rowKinds';
import type { LiveRow, Row } from './rows';
import { isRecord } from './userData';

export const ALL_TIME: Span = { start: -Infinity, end: Infinity };
export const NO_TIME: Span = { start: Infinity, end: -Infinity };

const ISO_TIME =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

function timesOf(row: Row): IsoTime[] {
  const kind: { times?(row: LiveRow): IsoTime[] } = ROW_KINDS[row.kind];
  return row.deleted ? [] : (kind.times?.(row) ?? []);
}

/** Such as `2027-01`, in UTC. Empty for a row that has no place in the calendar. */
export const monthOf = (row: Row): string => timesOf(row)[0]?.slice(0, 7) ?? '';

/** What a bad digit can break. The whole schema would be too slow for each launch. */
export const hasValidTimes = (row: Row): boolean =>
  ISO_TIME.test(row.updatedAt) &&
  timesOf(row).every((time) => ISO_TIME.test(time)) &&
  !(isRecord(row) && row.actualEnd < row.actualStart);

/**
 * The time that the rows bear on, in whole UTC days. That is all time for a category, the settings
 * and a running session, and none for a deleted row.
 */
export function spanOfRows(rows: readonly Row[]): Span {
  let first: IsoTime | undefined;
  let last = '';
  for (const row of rows) {
    if (row.deleted) continue;
    const times = timesOf(row);
    if (times.length === 0 || (row.kind === 'session' && row.state === 'running')) return ALL_TIME;
    for (const time of times) {
      if (!first || time < first) first = time;
      if (time > last) last = time;
    }
  }
  if (!first) return NO_TIME;
  return {
    start: Math.floor(fromIso(first) / DAY) * DAY,
    // A plan item's end is not among its times.
    end: Math.ceil((fromIso(last) + MAX_PLAN_MIN * MINUTE) / DAY) * DAY,
  };
}
