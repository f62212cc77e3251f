import type { Steps } from '@/core/steps';
import { entryReader, type Entry } from './entries';
import type { Table } from './findTable';
import { excerptOf } from './pickedColumns';
import { spanReader, type SpanReader } from './spans';
import {
  addLine,
  type DateOrder,
  type Destination,
  type LeftOutReason,
  type LinesByReason,
} from './tableReading';
import { cellAt, hasDigitAt, slicesOf, type TableRow } from './tableRows';

export interface Entries {
  readonly entries: Entry[];
  readonly leftOut: LinesByReason<LeftOutReason>;
  /** Some time named no zone. */
  readonly isLocal: boolean;
  /** The first start that is written and cannot be read. */
  readonly badStart?: { readonly line: number; readonly text: string };
}

/** Every row of the table, or of one person, as an entry or as a line that is left out. */
export function* readEntries(
  table: Table,
  { dateOrder, person }: { readonly dateOrder: DateOrder; readonly person?: string },
  destination: Destination,
): Steps<Entries> {
  const { text, dialect, headerLine, columns } = table;
  const entries: Entry[] = [];
  const leftOut: LinesByReason<LeftOutReason> = {};
  let isLocal = false;
  let badStart: Entries['badStart'];
  /** Lines with no date or times. They are totals, unless a record follows. */
  let below: number[] = [];

  const readSpan = spanReader(dateOrder, destination.zone);
  const notingZone: SpanReader = (cells, statedMs) => {
    const span = readSpan(cells, statedMs);
    isLocal ||= typeof span !== 'string' && span.isLocal;
    return span;
  };
  const readEntry = entryReader(table, notingZone, destination);

  function read(row: TableRow): void {
    const entry = readEntry(row);
    if (entry === 'badStart') {
      const hasStart = hasDigitAt(row, columns.start);
      // aTimeLogger's totals have headings of their own, and then percentages under the starts.
      if (!hasDigitAt(row, columns.end) && (below.length > 0 || !hasStart)) {
        if (!cellAt(row, columns.category) && !cellAt(row, columns.note)) return;
        if (!hasDigitAt(row, columns.startDate)) return void below.push(row.line);
      }
      const written = `${cellAt(row, columns.startDate)} ${cellAt(row, columns.start)}`;
      if (hasStart) badStart ??= { line: row.line, text: excerptOf(written.trim()) };
    }
    for (const line of below) addLine(leftOut, 'badStart', line);
    below = [];
    if (typeof entry === 'string') addLine(leftOut, entry, row.line);
    else entries.push(entry);
  }

  const isWanted = (row: TableRow): boolean =>
    row.line > headerLine && (person === undefined || cellAt(row, columns.person) === person);

  for (const { rows, share } of slicesOf(text, dialect)) {
    rows.filter(isWanted).forEach(read);
    yield share;
  }
  return { entries, leftOut, isLocal, badStart };
}
