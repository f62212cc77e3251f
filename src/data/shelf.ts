import { sum } from '@/core/numbers';
import type { Envelope } from '@/domain/envelope';
import { supersedes } from '@/domain/stamps';
import { chunkName, chunkNumbers } from './chunkNames';
import type { Disk, Documents } from './disk';
import type { StoredDocument } from './documentFormat';

/** Keeps one write near 100 KB, far below the 2 MB that Android can read back. */
const ROWS_PER_CHUNK = 256;

interface Chunk<Item> {
  readonly number: number;
  rows: Item[];
  /** The ids of rows that the server has not acknowledged, stored with the rows themselves. */
  readonly pending: Set<string>;
}

/** Rows were validated as they arrived, so only the chunk's shape is checked. */
function readChunk<Item>(number: number, document: StoredDocument): Chunk<Item> | null {
  const { rows, pending } = document;
  const hasId = (row: { id?: unknown } | null): boolean => typeof row?.id === 'string';
  const isWhole = Array.isArray(rows) && Array.isArray(pending) && rows.every(hasId);
  return isWhole ? { number, rows, pending: new Set(pending) } : null;
}

const rowsIn = <Item>(chunks: readonly Chunk<Item>[]): Item[] =>
  ([] as Item[]).concat(...chunks.map((chunk) => chunk.rows));

function setPending({ pending }: Chunk<unknown>, id: string, isPending: boolean): void {
  if (isPending) pending.add(id);
  else pending.delete(id);
}

/** What reading more chunks did to the rows in hand. */
export interface Loaded<Item> {
  readonly removed: Item[];
  readonly added: Item[];
}

/** The rows of one kind, in numbered chunks. A row stays in its first chunk for good. */
export class Shelf<Item extends Envelope> {
  /** The names of chunks that could not be read. They are never written to. */
  readonly damaged: string[] = [];
  private readonly chunks: Chunk<Item>[] = [];
  private readonly chunkOf = new Map<string, Chunk<Item>>();
  private nextNumber: number;

  constructor(
    private readonly disk: Disk,
    private readonly name: string,
    private readonly rowsPerChunk = ROWS_PER_CHUNK,
  ) {
    this.nextNumber = (chunkNumbers(name, disk.names).at(-1) ?? -1) + 1;
    this.load(disk.documents);
  }

  /** Takes in its own chunks among the documents. */
  load(documents: Documents): Loaded<Item> {
    const chunks = chunkNumbers(this.name, [...documents.keys()]).flatMap((number) => {
      const name = chunkName(this.name, number);
      const chunk = readChunk<Item>(number, documents.get(name) ?? {});
      if (!chunk) this.damaged.push(name);
      return chunk ?? [];
    });
    this.chunks.push(...chunks);
    this.chunks.sort((a, b) => a.number - b.number);
    const removed = chunks.flatMap((chunk) => this.adopt(chunk));
    return { removed, added: rowsIn(chunks) };
  }

  rows(): Item[] {
    return rowsIn(this.chunks);
  }

  get(id: string): Item | undefined {
    return this.chunkOf.get(id)?.rows.find((row) => row.id === id);
  }

  /** Stores the rows with one write for each chunk, in the order that the rows reach them. */
  put(rows: readonly Item[], { isPending }: { isPending: boolean }): void {
    const touched = new Set<Chunk<Item>>();
    for (const row of rows) {
      const chunk = this.place(row);
      setPending(chunk, row.id, isPending);
      touched.add(chunk);
    }
    this.save(touched);
  }

  get pendingCount(): number {
    return sum(this.chunks.map(({ pending }) => pending.size));
  }

  *pendingRows(): Generator<Item> {
    for (const { rows, pending } of this.chunks) {
      if (pending.size > 0) yield* rows.filter(({ id }) => pending.has(id));
    }
  }

  /** Writes only the chunks in which a flag changes. */
  flag(rows: readonly Envelope[], { isPending }: { isPending: boolean }): void {
    const touched = new Set<Chunk<Item>>();
    for (const { id } of rows) {
      const chunk = this.chunkOf.get(id);
      if (!chunk || chunk.pending.has(id) === isPending) continue;
      setPending(chunk, id, isPending);
      touched.add(chunk);
    }
    this.save(touched);
  }

  private save(chunks: Iterable<Chunk<Item>>): void {
    for (const { number, rows, pending } of chunks)
      this.disk.write(chunkName(this.name, number), { rows, pending: [...pending] });
  }

  private place(row: Item): Chunk<Item> {
    const home = this.chunkOf.get(row.id);
    if (home) {
      home.rows[home.rows.findIndex(({ id }) => id === row.id)] = row;
      return home;
    }
    let chunk = this.chunks.at(-1);
    if (!chunk || chunk.rows.length >= this.rowsPerChunk) {
      chunk = { number: this.nextNumber++, rows: [], pending: new Set() };
      this.chunks.push(chunk);
    }
    chunk.rows.push(row);
    this.chunkOf.set(row.id, chunk);
    return chunk;
  }

  /**
   * Notes where each row is, and returns those that it displaces. A row is in two chunks if sync
   * brought it back while its first chunk was unreadable.
   */
  private adopt(chunk: Chunk<Item>): Item[] {
    const displaced: Item[] = [];
    for (const row of chunk.rows) {
      const twin = this.get(row.id);
      const loser = twin && (supersedes(row, twin) ? this.chunkOf.get(row.id) : chunk);
      if (loser) loser.rows = loser.rows.filter(({ id }) => id !== row.id);
      loser?.pending.delete(row.id);
      if (loser === chunk) continue;
      this.chunkOf.set(row.id, chunk);
      if (twin) displaced.push(twin);
    }
    return displaced;
  }
}
