import { accepted, refused, type Outcome } from '@/core/outcome';
import type { Steps } from '@/core/steps';
import { MAX_FILE_ROWS } from '../files/fileText';
import type { Table } from './findTable';
import { OrderOfDates } from './orderOfDates';
import {
  asking,
  refusal,
  type DateOrder,
  type Interruption,
  type TableAnswers,
} from './tableReading';
import { cellAt, hasDigitAt, SLICE_LENGTH, slicesOf, type TableRow } from './tableRows';

function whoseRows(counts: ReadonlyMap<string, number>): Interruption {
  const people = [...counts].map(([name, count]) => ({ name, count }));
  return asking({ topic: 'person', people: people.sort((a, b) => b.count - a.count) });
}

/** A quick pass over every row, for what must be asked or refused before any is read in full. */
export function* survey(
  { text, dialect, headerLine, columns }: Table,
  answers: TableAnswers,
): Steps<Outcome<DateOrder, Interruption>> {
  const people = new Map<string, number>();
  const dates = new OrderOfDates();
  let count = 0;

  function see(row: TableRow): void {
    // Totals and repeated headings are nobody's rows.
    if (row.line <= headerLine || !hasDigitAt(row, columns.start)) return;
    count++;
    const person = cellAt(row, columns.person);
    people.set(person, (people.get(person) ?? 0) + 1);
    dates.see(cellAt(row, columns.startDate ?? columns.start), row.line);
    dates.see(cellAt(row, columns.endDate ?? columns.startDate ?? columns.end), row.line);
  }

  for (const { rows, share, openQuote } of slicesOf(text, dialect, 2 * SLICE_LENGTH)) {
    if (openQuote) return refused(refusal({ cause: 'openQuote', line: openQuote }));
    rows.forEach(see);
    if (count > MAX_FILE_ROWS) return refused(refusal({ cause: 'tooManyRows' }));
    yield share;
  }
  if (people.size > 1 && answers.person === undefined) return refused(whoseRows(people));
  return answers.dateOrder ? accepted(answers.dateOrder) : dates.verdict();
}
