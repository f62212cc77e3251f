import { accepted, refused, type Outcome } from '@/core/outcome';
import {
  A_TIME_LOGGER,
  A_TIME_LOGGER_COLUMNS,
  columnsNamed,
  layoutWith,
  OTHER,
  type Columns,
  type Layout,
} from './layouts';
import { contentOf, describedColumns, guessedColumns, suits } from './pickedColumns';
import { statedLength } from './spans';
import {
  asking,
  refusal,
  type Column,
  type Interruption,
  type PickedColumns,
} from './tableReading';
import { cellAt, newlineOf, slicesOf, type Dialect, type TableRow } from './tableRows';

/** A text, and how to read its rows. */
export interface Table {
  readonly text: string;
  readonly dialect: Dialect;
  /** The rows lie below this line. */
  readonly headerLine: number;
  readonly layout: Layout;
  readonly columns: Columns;
}

/** The first rows of the text, as one delimiter splits them. */
interface Top {
  readonly dialect: Dialect;
  readonly rows: readonly TableRow[];
}

// Papa Parse's own guess is misled by a title above the table, and by decimal commas.
const DELIMITERS = [',', ';', '\t', '|'];
const TOP_ROWS = 50;
const TOP_LENGTH = 2 ** 14;
const NO_HEADER: TableRow = { line: 0, cells: [] };

function topsOf(text: string): Top[] {
  const newline = newlineOf(text);
  return DELIMITERS.map((delimiter) => {
    const dialect = { delimiter, newline };
    const slices = [...slicesOf(text.slice(0, TOP_LENGTH), dialect)];
    return { dialect, rows: slices.flatMap(({ rows }) => rows).slice(0, TOP_ROWS) };
  });
}

const timeColumnsOf = ({ cells }: TableRow): number[] =>
  cells.flatMap((cell, index) => (suits('start', contentOf(cell.trim())) ? index : []));

/** Of a table with unknown headings: the nearest row that has words over the first row's times. */
function headerAmong(tops: readonly Top[]): (Top & { header: TableRow }) | undefined {
  // A title may hold one time, such as when the table was made.
  for (const least of [2, 1]) {
    for (const { dialect, rows } of tops) {
      const first = rows.find((row) => timeColumnsOf(row).length >= least);
      if (!first) continue;
      const times = timeColumnsOf(first);
      const isHeader = (row: TableRow): boolean =>
        row.line < first.line &&
        timeColumnsOf(row).length === 0 &&
        times.every((column) => /\p{L}/u.test(cellAt(row, column)));
      const header = rows.findLast(isHeader) ?? NO_HEADER;
      // Without the totals, which can outnumber the records.
      const records = rows.filter((row) => timeColumnsOf(row).length >= least);
      return { dialect, header, rows: records };
    }
  }
  return undefined;
}

function isATimeLoggers(columns: readonly Column[]): boolean {
  const { category, duration, start, end, note } = A_TIME_LOGGER_COLUMNS;
  return (
    columns.length === note + 1 &&
    columns[note]?.index === note &&
    columns[category]?.content === 'text' &&
    statedLength(columns[duration]?.example ?? '') !== null &&
    [start, end].every((index) => columns[index]?.content === 'dateAndTime')
  );
}

function whyNoTimes(tops: readonly Top[]): Interruption {
  if (tops.every(({ rows }) => rows.length === 0)) return refusal({ cause: 'noRows' });
  const isTable = tops.some(({ rows }) => rows.filter(({ cells }) => cells.length > 1).length > 1);
  return refusal({ cause: isTable ? 'noStarts' : 'notATable' });
}

function askForColumns(columns: readonly Column[], named: Columns): Interruption {
  const times = columns.filter(({ content }) => suits('start', content));
  if (times.length < 2) {
    // A lone column of 1:30 is most likely hours worked.
    const hasStart = times.some((one) => one.content !== 'time' || one.index === named.start);
    return refusal({ cause: hasStart ? 'noEnds' : 'noStarts' });
  }
  const guessable = columns.filter(({ index }) => index !== named.person);
  return columns.some(({ content }) => suits('startDate', content))
    ? asking({ topic: 'columns', columns, guess: guessedColumns(guessable, named) })
    : refusal({ cause: 'noDates' });
}

/** Looks only at the top of the text, so its question or refusal comes at once. */
export function findTable(text: string, picked?: PickedColumns): Outcome<Table, Interruption> {
  function found(
    dialect: Dialect,
    { line, cells }: TableRow,
    layout: Layout,
    columns = columnsNamed(cells, layout),
  ): Outcome<Table, never> {
    const isSpaced = cells.some((cell) => cell.startsWith(' '));
    return accepted({ text, dialect: { ...dialect, isSpaced }, headerLine: line, layout, columns });
  }

  const tops = topsOf(text);
  for (const { dialect, rows } of tops) {
    for (const row of rows) {
      const layout = layoutWith(row.cells);
      if (layout) return found(dialect, row, layout);
    }
  }

  const unknown = headerAmong(tops);
  if (!unknown) return refused(whyNoTimes(tops));
  const { dialect, header, rows } = unknown;
  const columns = describedColumns(header, rows);
  if (isATimeLoggers(columns)) return found(dialect, header, A_TIME_LOGGER, A_TIME_LOGGER_COLUMNS);

  const named = columnsNamed(header.cells, OTHER);
  return picked
    ? found(dialect, header, OTHER, { person: named.person, duration: named.duration, ...picked })
    : refused(askForColumns(columns, named));
}
