import { parse } from 'papaparse';

export interface Dialect {
  readonly delimiter: string;
  /** `\n` also reads Windows line ends, and a mix of both, since cells are trimmed. */
  readonly newline: '\n' | '\r';
  /** A space follows each delimiter, as in TimeTagger's reports. */
  readonly isSpaced?: boolean;
}

export interface TableRow {
  /** Where it begins, counted from 1. A note can take several lines. */
  readonly line: number;
  readonly cells: readonly string[];
}

interface Slice {
  /** Without the empty ones. */
  readonly rows: readonly TableRow[];
  /** How much of the text has been read, from 0 to 1. */
  readonly share: number;
  /** A line whose quotation mark would swallow the lines below. No slice follows. */
  readonly openQuote?: number;
}

/** In characters: a few milliseconds of work. */
export const SLICE_LENGTH = 2 ** 15;
const LONGEST_ROW = 2 ** 21;

export function newlineOf(text: string): Dialect['newline'] {
  const top = text.slice(0, SLICE_LENGTH);
  const { linebreak } = parse(top, { delimiter: ',', preview: 1 }).meta;
  // Papa Parse also answers \r for some mixes of the other two.
  return linebreak === '\r' && !top.includes('\r\n') ? '\r' : '\n';
}

/** Papa Parse sees a quotation mark only at a cell's very start. The length stays the same. */
const withSpacesInsideQuotes = (text: string, delimiter: string): string =>
  text.replace(new RegExp(`([${delimiter}]) "(?!"[^${delimiter}\r\n])`, 'g'), '$1" ');

function countOf(mark: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) count++;
  return count;
}

interface Parsed {
  readonly cells: readonly string[];
  readonly source: string;
  readonly isMisquoted: boolean;
}

function parsedRows(text: string, { delimiter, newline, isSpaced }: Dialect): Parsed[] {
  const rows: Parsed[] = [];
  let from = 0;
  parse<string[]>(isSpaced ? withSpacesInsideQuotes(text, delimiter) : text, {
    delimiter,
    newline,
    step({ data, errors, meta }) {
      const source = text.slice(from, meta.cursor);
      rows.push({ cells: data, source, isMisquoted: errors.length > 0 });
      from = meta.cursor;
    },
  });
  return rows;
}

/** A slice's worth of whole rows, or none if the next one never ends. */
function wholeRowsAt(text: string, at: number, dialect: Dialect, least: number): Parsed[] {
  for (let length = least; length <= LONGEST_ROW; length *= 2) {
    const rows = parsedRows(text.slice(at, at + length), dialect);
    if (at + length < text.length) rows.pop();
    if (rows.length > 0) return rows;
  }
  return [];
}

/** Parses as it is asked, so a large table's cells are never all in memory. */
export function* slicesOf(
  untrimmed: string,
  dialect: Dialect,
  length = SLICE_LENGTH,
): Generator<Slice, void> {
  // Papa Parse takes a space after the very last quotation mark for part of the cell.
  const text = untrimmed.trimEnd();
  for (let at = 0, line = 1; at < text.length;) {
    // Papa Parse would drop a byte order mark without counting it.
    while (text[at] === '\uFEFF') at++;
    const from = at;
    const rows: TableRow[] = [];
    for (const { cells, source, isMisquoted } of wholeRowsAt(text, at, dialect, length)) {
      if (isMisquoted && source.trimEnd().includes(dialect.newline)) break;
      if (cells.some((cell) => cell.trim())) rows.push({ line, cells });
      at += source.length;
      line += countOf(dialect.newline, source);
    }
    if (at === from && at < text.length) return yield { rows, share: 1, openQuote: line };
    yield { rows, share: at / text.length };
  }
}

/** Empty for a column that the table or the row lacks. */
export const cellAt = ({ cells }: TableRow, column: number | undefined): string =>
  column === undefined ? '' : (cells[column]?.trim() ?? '');

/** Full-width ones too, or a row typed with those would pass for a heading. */
export const hasDigitAt = (row: TableRow, column: number | undefined): boolean =>
  /\p{Nd}/u.test(cellAt(row, column));
