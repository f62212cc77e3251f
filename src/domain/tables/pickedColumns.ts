import { groupsOf } from '@/core/groups';
import { shortened } from '@/core/text';
import {
  PICKED_ROLES,
  type Column,
  type Content,
  type PickedColumns,
  type PickedRole,
} from './tableReading';
import { cellAt, type TableRow } from './tableRows';
import { readDay } from './writtenDays';
import { readTime } from './writtenTimes';

const MAX_COLUMNS = 60;
/** As much as a chip shows on a small phone. */
const SHOWN_LENGTH = 30;

/** Enough of a cell to know it by. */
export const excerptOf = (cell: string): string =>
  shortened(cell.slice(0, 4 * SHOWN_LENGTH).replace(/\s+/g, ' '), SHOWN_LENGTH);

const isDate = (text: string): boolean => Object.values(readDay(text)).some(Boolean);

export function contentOf(cell: string): Content {
  const time = readTime(cell);
  // A spreadsheet's whole number of days says nothing of the time.
  if (time && isDate(time.date)) return /^\d{5}$/.test(cell) ? 'date' : 'dateAndTime';
  if (isDate(cell)) return 'date';
  // 1.50 is far more often a number of hours than a time.
  return time && !time.date && Number.isNaN(Number(cell)) ? 'time' : 'text';
}

const SUITED: Readonly<Record<PickedRole, readonly Content[]>> = {
  start: ['dateAndTime', 'time'],
  end: ['dateAndTime', 'time'],
  startDate: ['date', 'dateAndTime'],
  endDate: ['date', 'dateAndTime'],
  category: ['text'],
  note: ['text'],
};

export const suits = (role: PickedRole, content: Content): boolean =>
  SUITED[role].includes(content);

/** Each column that has a heading or a value, judged by most of these rows. */
export function describedColumns(header: TableRow, rows: readonly TableRow[]): Column[] {
  return Array.from({ length: MAX_COLUMNS }, (_, index): Column => {
    const cells = rows.map((row) => cellAt(row, index)).filter(Boolean);
    const [[example = ''] = []] = groupsOf(cells, contentOf).sort((a, b) => b.length - a.length);
    const heading = excerptOf(cellAt(header, index));
    return { index, heading, example: excerptOf(example), content: contentOf(example) };
  }).filter(({ heading, example }) => heading || example);
}

/** A date is asked for only where the time comes without one. */
export function rolesToPick(columns: readonly Column[], picked: PickedColumns): PickedRole[] {
  const lacksDate = (role: PickedRole): boolean =>
    columns.find(({ index }) => index === picked[role])?.content === 'time';
  const hasTwoDates = columns.filter(({ content }) => suits('endDate', content)).length > 1;
  return PICKED_ROLES.filter(
    (role) =>
      (role !== 'startDate' || lacksDate('start')) &&
      (role !== 'endDate' || (lacksDate('end') && hasTwoDates)),
  );
}

export const isRequired = (role: PickedRole): boolean =>
  role === 'start' || role === 'end' || role === 'startDate';

/** A column has one role, so it leaves the one that it had. */
export const withPick = (
  picked: PickedColumns,
  role: PickedRole,
  column: number | undefined,
): PickedColumns => ({
  ...Object.fromEntries(Object.entries(picked).filter(([, index]) => index !== column)),
  [role]: column,
});

/** Goes by the headings, and then takes the first free column that suits. */
export function guessedColumns(columns: readonly Column[], named: PickedColumns): PickedColumns {
  const guess: Partial<Record<PickedRole, number>> = {};
  function take(role: PickedRole, among: readonly Column[]): void {
    const free = among.filter(({ index }) => !Object.values(guess).includes(index));
    const column = free.find(({ content }) => suits(role, content));
    if (column) guess[role] ??= column.index;
  }
  // With no columns for times alone, "Start date" holds the whole start.
  const hasTimesApart = columns.filter(({ content }) => content === 'time').length > 1;
  for (const role of PICKED_ROLES) {
    const headed = columns.filter(({ index }) => index === named[role]);
    if (hasTimesApart || !suits(role, 'date')) take(role, headed);
  }
  for (const role of PICKED_ROLES)
    if (isRequired(role) && rolesToPick(columns, guess).includes(role)) take(role, columns);
  // Without its end's date, a shift of 25 hours would be read as 1 hour.
  const beforeEnd = columns.filter(({ index }) => index + 1 === guess.end);
  if (rolesToPick(columns, guess).includes('endDate')) take('endDate', beforeEnd);
  const worded = columns.filter(({ example }) => /\p{L}/u.test(example));
  take('category', worded);
  take('note', worded);
  return guess;
}
