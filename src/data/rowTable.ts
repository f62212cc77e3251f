import { sum } from '@/core/numbers';
import type { Span } from '@/core/time';
import type { Envelope } from '@/domain/envelope';
import { supersedes } from '@/domain/stamps';
import { chunkFrom, type Chunk, type ChunkRules } from './chunk';
import type { ChunkFiles } from './chunkFiles';
import type { Documents } from './disk';

const rowsIn = <Item>(chunks: readonly Chunk<Item>[]): Item[] =>
  ([] as Item[]).concat(...chunks.map((chunk) => chunk.rows));

function setPending({ pending }: Chunk<unknown>, id: string, isPending: boolean): void {
  if (isPending) pending.add(id);
  else pending.delete(id);
}

/** What loading more chunks did to the rows in hand. */
export interface Loaded<Item> {
  readonly removed: Item[];
  readonly added: Item[];
}

export interface UnloadedChunk {
  readonly name: string;
  readonly span: Span;
}

/**
 * The rows of one kind, in numbered chunks. A new row joins a chunk of its month, and stays there
 * for good, so changing it is one write.
 */
export class RowTable<Item extends Envelope> {
  /** The names of the chunks, and single rows, that are lost. Nothing is written over them. */
  readonly damaged: string[];
  /** The numbers of the chunks still to load, by name. */
  private readonly unloaded: Map<string, number>;
  private readonly chunks: Chunk<Item>[] = [];
  private readonly chunkOf = new Map<string, Chunk<Item>>();
  private readonly chunkForMonth = new Map<string | null, Chunk<Item>>();
  private readonly unsaved = new Set<Chunk<Item>>();

  constructor(
    private readonly kind: string,
    private readonly files: ChunkFiles,
    private readonly rules: ChunkRules<Item>,
  ) {
    this.damaged = files.missing.map((number) => files.nameOf(number));
    this.unloaded = new Map([...files.stored].map((number) => [files.nameOf(number), number]));
  }

  unloadedChunks(): UnloadedChunk[] {
    return [...this.unloaded].map(([name, number]) => ({ name, span: this.files.spanOf(number) }));
  }

  /** Takes in those of the documents that are its own chunks, and not yet loaded. */
  load(documents: Documents): Loaded<Item> {
    const chunks = [...documents].flatMap(([name, document]) => {
      const number = this.unloaded.get(name);
      if (number === undefined) return [];
      this.unloaded.delete(name);
      const chunk = chunkFrom(document ?? {}, { number, kind: this.kind }, this.rules);
      this.damaged.push(...(chunk?.damagedRows.map((_, index) => `${name}#${index}`) ?? [name]));
      if (chunk && this.hasRoom(chunk)) this.chunkForMonth.set(chunk.month, chunk);
      return chunk ?? [];
    });
    this.chunks.push(...chunks);
    this.chunks.sort((a, b) => a.number - b.number);
    const removed = chunks.flatMap((chunk) => this.register(chunk));
    return { removed, added: rowsIn(chunks) };
  }

  rows(): Item[] {
    return rowsIn(this.chunks);
  }

  get(id: string): Item | undefined {
    return this.chunkOf.get(id)?.rows.find((row) => row.id === id);
  }

  put(rows: readonly Item[], { isPending }: { isPending: boolean }): void {
    for (const row of rows) {
      const chunk = this.place(row);
      setPending(chunk, row.id, isPending);
      this.unsaved.add(chunk);
    }
    for (const chunk of this.unsaved) chunk.span = this.rules.spanOf(chunk.rows);
  }

  get pendingCount(): number {
    return sum(this.chunks.map(({ pending }) => pending.size));
  }

  *pendingRows(): Generator<Item> {
    for (const { rows, pending } of this.chunks) {
      if (pending.size > 0) yield* rows.filter(({ id }) => pending.has(id));
    }
  }

  flag(rows: readonly Envelope[], { isPending }: { isPending: boolean }): void {
    for (const { id } of rows) {
      const chunk = this.chunkOf.get(id);
      if (!chunk || chunk.pending.has(id) === isPending) continue;
      setPending(chunk, id, isPending);
      this.unsaved.add(chunk);
    }
  }

  get unsavedChunkCount(): number {
    return this.unsaved.size;
  }

  /** Writes each chunk that has changed since the last time. */
  save(): void {
    this.files.save(this.unsaved, this.chunks);
    this.unsaved.clear();
  }

  private hasRoom(chunk: Chunk<Item>): boolean {
    return chunk.rows.length < this.rules.rowsPerChunk;
  }

  private place(row: Item): Chunk<Item> {
    const home = this.chunkOf.get(row.id);
    if (home) {
      home.rows[home.rows.findIndex(({ id }) => id === row.id)] = row;
      return home;
    }
    const month = this.rules.monthOf(row);
    const latest = this.chunkForMonth.get(month);
    const chunk = latest && this.hasRoom(latest) ? latest : this.addChunk(month);
    chunk.rows.push(row);
    this.chunkOf.set(row.id, chunk);
    return chunk;
  }

  private addChunk(month: string): Chunk<Item> {
    const chunk: Chunk<Item> = {
      number: this.files.takeNumber(),
      month,
      rows: [],
      span: this.rules.spanOf([]),
      pending: new Set(),
      damagedRows: [],
    };
    this.chunks.push(chunk);
    this.chunkForMonth.set(month, chunk);
    return chunk;
  }

  /**
   * Notes where each row is, and returns those that it displaces. A row is in two chunks if sync
   * brought it back while its first chunk was unreadable.
   */
  private register(chunk: Chunk<Item>): Item[] {
    const displaced: Item[] = [];
    for (const row of chunk.rows) {
      const duplicate = this.get(row.id);
      const loser = duplicate && (supersedes(row, duplicate) ? this.chunkOf.get(row.id) : chunk);
      if (loser) {
        loser.rows = loser.rows.filter((other) => other !== (loser === chunk ? row : duplicate));
        loser.pending.delete(row.id);
        this.unsaved.add(loser);
      }
      if (loser === chunk) continue;
      this.chunkOf.set(row.id, chunk);
      if (duplicate) displaced.push(duplicate);
    }
    return displaced;
  }
}
