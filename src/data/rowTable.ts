import { enclosing, type Span } from '@/core/time';
import type { Envelope } from '@/domain/envelope';
import { ALL_TIME } from '@/domain/rowTimes';
import { isSameVersion } from '@/domain/stamps';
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
  private readonly byId = new Map<string, { row: Item; readonly chunk: Chunk<Item> }>();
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
    const added = rowsIn(chunks);
    if (removed.length === 0) return { removed, added };
    const merged = removed.flatMap(({ id }) => this.get(id) ?? []);
    return { removed, added: [...new Set(added.concat(merged))] };
  }

  rows(): Item[] {
    return rowsIn(this.chunks);
  }

  get(id: string): Item | undefined {
    return this.byId.get(id)?.row;
  }

  put(rows: readonly Item[], { isPending }: { isPending: boolean }): void {
    const placed = new Map<Chunk<Item>, Item[]>();
    for (const row of rows) {
      const chunk = this.place(row);
      setPending(chunk, row.id, isPending);
      if (!placed.get(chunk)?.push(row)) placed.set(chunk, [row]);
    }
    const { spanOf } = this.rules;
    for (const [chunk, itsRows] of placed) {
      this.unsaved.add(chunk);
      // A span may overstate until the next load, except that a stopped timer's would load at launch.
      chunk.span =
        chunk.span.start === ALL_TIME.start
          ? spanOf(chunk.rows)
          : enclosing(chunk.span, spanOf(itsRows));
    }
  }

  get pendingCount(): number {
    return this.chunks.reduce((count, { pending }) => count + pending.size, 0);
  }

  *pendingRows(): Generator<Item> {
    for (const { rows, pending } of this.chunks) {
      if (pending.size > 0) yield* rows.filter(({ id }) => pending.has(id));
    }
  }

  flag(rows: readonly Envelope[], { isPending }: { isPending: boolean }): void {
    for (const { id } of rows) {
      const chunk = this.byId.get(id)?.chunk;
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
    const held = this.byId.get(row.id);
    if (held) {
      const { rows } = held.chunk;
      rows[rows.indexOf(held.row)] = row;
      held.row = row;
      return held.chunk;
    }
    const month = this.rules.monthOf(row);
    const latest = this.chunkForMonth.get(month);
    const chunk = latest && this.hasRoom(latest) ? latest : this.addChunk(month);
    chunk.rows.push(row);
    this.byId.set(row.id, { row, chunk });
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

  /** Notes where each row is, and returns those that it displaces. */
  private register(chunk: Chunk<Item>): Item[] {
    const displaced: Item[] = [];
    for (const row of chunk.rows) {
      const home = this.byId.get(row.id)?.chunk;
      if (home) displaced.push(this.mergeCopies(row, chunk, home));
      else this.byId.set(row.id, { row, chunk });
    }
    return displaced;
  }

  /**
   * A row is in two chunks if sync brought it back while its first chunk was unreadable, and each
   * copy may hold an edit. It stays in the later chunk. Returns the copy that was loaded first.
   */
  private mergeCopies(row: Item, chunk: Chunk<Item>, home: Chunk<Item>): Item {
    const held = this.get(row.id) ?? row;
    const [earlier, later] = home.number < chunk.number ? [home, chunk] : [chunk, home];
    if (earlier.pending.delete(row.id) || !isSameVersion(row, held)) later.pending.add(row.id);
    for (const each of [earlier, later]) each.rows = each.rows.filter(({ id }) => id !== row.id);
    const merged = this.rules.merge(held, row);
    later.rows.push(merged);
    later.span = this.rules.spanOf(later.rows);
    this.byId.set(row.id, { row: merged, chunk: later });
    // Written in this order, so that a kill in between leaves the row in both and not in neither.
    this.unsaved.delete(earlier);
    this.unsaved.add(later).add(earlier);
    return held;
  }
}
