import { sum } from '@/core/numbers';
import type { Envelope } from '@/domain/envelope';
import { supersedes } from '@/domain/stamps';
import type { Disk } from './disk';
import type { StoredDocument } from './documentFormat';

/** Keeps one write near 100 KB, far below the 2 MB that Android can read back. */
const ROWS_PER_CHUNK = 256;

interface Chunk<Item> {
  readonly name: string;
  rows: Item[];
  /** The ids of rows that the server has not acknowledged, stored with the rows themselves. */
  readonly pending: Set<string>;
}

/** Rows were validated as they arrived, so only the chunk's shape is checked. */
function readChunk<Item>(name: string, document: StoredDocument = {}): Chunk<Item> | null {
  const { rows, pending } = document;
  const hasId = (row: { id?: unknown } | null): boolean => typeof row?.id === 'string';
  const isWhole = Array.isArray(rows) && Array.isArray(pending) && rows.every(hasId);
  return isWhole ? { name, rows, pending: new Set(pending) } : null;
}

function setPending({ pending }: Chunk<unknown>, id: string, isPending: boolean): void {
  if (isPending) pending.add(id);
  else pending.delete(id);
}

const namesOn = (disk: Disk): string[] => [...disk.documents.keys(), ...disk.damaged];

/** The shelves on the disk whose names start with `folder`, by the rest of their names. */
export function shelvesIn(disk: Disk, folder: string): string[] {
  const pattern = new RegExp(`^rows/${folder}/(.+)/\\d+$`);
  return [...new Set(namesOn(disk).flatMap((name) => pattern.exec(name)?.[1] ?? []))];
}

/** The rows of one kind, in numbered chunks. A row stays in its first chunk for good. */
export class Shelf<Item extends Envelope> {
  /** The names of chunks that could not be read. They are never written to. */
  readonly damaged: string[] = [];
  private readonly chunks: Chunk<Item>[] = [];
  private readonly chunkOf = new Map<string, Chunk<Item>>();
  private readonly prefix: string;
  private nextNumber: number;

  constructor(
    private readonly disk: Disk,
    name: string,
    private readonly rowsPerChunk = ROWS_PER_CHUNK,
  ) {
    this.prefix = `rows/${name}/`;
    const numbers = namesOn(disk)
      .filter((stored) => stored.startsWith(this.prefix))
      .map((stored) => Number(stored.slice(this.prefix.length)))
      .sort((a, b) => a - b);
    this.nextNumber = (numbers.at(-1) ?? -1) + 1;
    for (const number of numbers) this.load(this.prefix + number);
  }

  rows(): Item[] {
    return ([] as Item[]).concat(...this.chunks.map((chunk) => chunk.rows));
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
    for (const { name, rows, pending } of chunks)
      this.disk.write(name, { rows, pending: [...pending] });
  }

  private place(row: Item): Chunk<Item> {
    const home = this.chunkOf.get(row.id);
    if (home) {
      home.rows[home.rows.findIndex(({ id }) => id === row.id)] = row;
      return home;
    }
    let chunk = this.chunks.at(-1);
    if (!chunk || chunk.rows.length >= this.rowsPerChunk) {
      chunk = { name: this.prefix + this.nextNumber++, rows: [], pending: new Set() };
      this.chunks.push(chunk);
    }
    chunk.rows.push(row);
    this.chunkOf.set(row.id, chunk);
    return chunk;
  }

  private load(name: string): void {
    const chunk = readChunk<Item>(name, this.disk.documents.get(name));
    if (!chunk) {
      this.damaged.push(name);
      return;
    }
    this.chunks.push(chunk);
    for (const row of chunk.rows) this.adopt(row, chunk);
  }

  /** A row is in two chunks if sync brought it back while its first chunk was unreadable. */
  private adopt(row: Item, chunk: Chunk<Item>): void {
    const twin = this.get(row.id);
    const loser = twin && !supersedes(row, twin) ? chunk : this.chunkOf.get(row.id);
    if (loser) loser.rows = loser.rows.filter(({ id }) => id !== row.id);
    loser?.pending.delete(row.id);
    if (loser !== chunk) this.chunkOf.set(row.id, chunk);
  }
}
