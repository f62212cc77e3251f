import type { Span } from '@/core/time';
import type { Envelope } from '@/domain/envelope';
import { mergeRow } from '@/domain/merge/mergeRow';
import type { Row } from '@/domain/rows';
import { ALL_TIME, hasValidTimes, monthOf, spanOfRows } from '@/domain/rowTimes';
import { supersedes } from '@/domain/stamps';
import type { StoredDocument } from './migrations';

export interface Chunk<Item> {
  readonly number: number;
  /** The month whose new rows it takes, or null if it takes none. */
  readonly month: string | null;
  rows: Item[];
  /** The time that its rows bear on. */
  span: Span;
  /** The ids of rows that the server has not acknowledged, stored with the rows themselves. */
  readonly pending: Set<string>;
  /** Kept as they were found, and never shown. */
  readonly damagedRows: readonly unknown[];
}

/** How a table's rows are divided into chunks, and checked when they are read. */
export interface ChunkRules<Item> {
  readonly rowsPerChunk: number;
  readonly monthOf: (row: Item) => string;
  readonly spanOf: (rows: readonly Item[]) => Span;
  readonly isValid: (row: Item) => boolean;
  readonly merge: (a: Item, b: Item) => Item;
}

export const KNOWN_ROWS: ChunkRules<Row> = {
  // Keeps one write near 60 KB, far below the 2 MB that Android can read back.
  rowsPerChunk: 128,
  monthOf,
  spanOf: spanOfRows,
  isValid: hasValidTimes,
  merge: (a, b) => mergeRow(a, b, a.rev),
};

export const UNKNOWN_ROWS: ChunkRules<Envelope> = {
  // Such a row can be as large as the server allows, 16 KB.
  rowsPerChunk: 64,
  monthOf: () => '',
  spanOf: () => ALL_TIME,
  isValid: () => true,
  merge: (a, b) => (supersedes(a, b) ? a : b),
};

export const documentOf = ({ month, rows, pending, damagedRows }: Chunk<unknown>): object => ({
  month,
  rows: [...rows],
  pending: [...pending],
  ...(damagedRows.length > 0 && { damagedRows }),
});

/** Null if the document is no chunk. */
export function chunkFrom<Item extends Envelope>(
  { month, rows: stored, pending: flagged, damagedRows: known = [] }: StoredDocument,
  { number, kind }: { number: number; kind: string },
  { isValid, spanOf }: ChunkRules<Item>,
): Chunk<Item> | null {
  if (!Array.isArray(stored) || !Array.isArray(flagged) || !Array.isArray(known)) return null;
  const rows: Item[] = [];
  const damagedRows: unknown[] = [...known];
  const pending = new Set<string>();
  const flaggedIds = new Set<unknown>(flagged);
  for (const row of stored as (Item | null)[]) {
    if (row?.kind === kind && typeof row.id === 'string' && isValid(row)) {
      rows.push(row);
      if (flaggedIds.has(row.id)) pending.add(row.id);
    } else damagedRows.push(row);
  }
  return {
    number,
    month: typeof month === 'string' ? month : null,
    rows,
    span: spanOf(rows),
    pending,
    damagedRows,
  };
}
