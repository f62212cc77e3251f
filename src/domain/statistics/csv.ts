import { unparse } from 'papaparse';
import { toLocalIso, type Zone } from '@/core/calendar';
import { eachSlice, type Steps } from '@/core/steps';
import { lengthOf, MINUTE, type Span } from '@/core/time';
import type { FinishedSession } from '../rows';
import { plannedSharesAmong } from '../sessions/chains';
import { actualSpan, firstEstimateMs, plannedSpan } from '../sessions/session';
import { FORMULA } from '../tables/formulas';

// People's formulas and scripts rely on these names and places, so they are the same in every
// language, and a new column goes last.
const ACTUAL_COLUMNS = ['actual_start', 'actual_end', 'actual_minutes'];
const PLAN_COLUMNS = ['planned_start', 'planned_end', 'planned_minutes', 'first_estimate_minutes'];
const COLUMNS = ['category', ...ACTUAL_COLUMNS, ...PLAN_COLUMNS, 'note', 'planned_share_minutes'];

/** To two places, so that a column's sum does not lose the seconds. */
const minutesOf = (ms: number): number => Math.round((100 * ms) / MINUTE) / 100;

interface CsvSource {
  /** The records and those a day either side, since one may be resumed just outside the range. */
  readonly nearby: readonly FinishedSession[];
  readonly nameOf: (categoryId: string) => string;
  readonly zone: Zone;
}

/** One row a record. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function csvOf(
  records: readonly FinishedSession[],
  { nearby, nameOf, zone }: CsvSource,
  { header = true } = {},
): string {
  const cellsOf = (span: Span): (string | number)[] => [
    toLocalIso(span.start, zone),
    toLocalIso(span.end, zone),
    minutesOf(lengthOf(span)),
  ];
  const plannedShareOf = plannedSharesAmong(nearby);
  const data = records.map((record) => [
    nameOf(record.categoryId),
    ...cellsOf(actualSpan(record)),
    ...(record.unplanned
      ? PLAN_COLUMNS.map(() => null)
      : [...cellsOf(plannedSpan(record)), minutesOf(firstEstimateMs(record))]),
    record.note,
    record.unplanned ? null : minutesOf(plannedShareOf(record)),
  ]);
  return unparse(
    { fields: COLUMNS, data },
    // All text is quoted, since some spreadsheets also split at semicolons and tabs.
    { header, escapeFormulae: FORMULA, quotes: (cell) => typeof cell === 'string' },
  );
}

/** Without it, Excel reads "Übung" in the computer's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Fewer than other work takes, since each has four times to put in the zone. */
const RECORDS_PER_STEP = 200;

export const writeCsv = (
  records: readonly FinishedSession[],
  source: CsvSource,
  append: (text: string) => void,
): Steps<void> =>
  eachSlice(
    records,
    (slice) => {
      const header = slice[0] === records[0];
      append((header ? BYTE_ORDER_MARK : '\r\n') + csvOf(slice, source, { header }));
    },
    RECORDS_PER_STEP,
  );
