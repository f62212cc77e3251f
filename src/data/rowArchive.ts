import { sum } from '@/core/numbers';
import type { Envelope } from '@/domain/envelope';
import { KINDS } from '@/domain/rowKinds';
import type { Row } from '@/domain/rows';
import { isSameVersion, replaces } from '@/domain/stamps';
import { KNOWN_ROWS, UNKNOWN_ROWS } from './chunk';
import { ChunkFiles } from './chunkFiles';
import { ChunkIndex } from './chunkIndex';
import { chunksByTable } from './chunkNames';
import type { Disk, Documents } from './disk';
import { withJournal } from './journal';
import { RowTable, type Loaded, type UnloadedChunk } from './rowTable';

const ASIDE = 'aside/';

export type RowName = Pick<Envelope, 'kind' | 'id'>;

const ofKind = <Item extends RowName>(rows: readonly Item[], kind: string): Item[] =>
  rows.filter((row) => row.kind === kind);

const rowsIn = <Item extends Envelope>(tables: ReadonlyMap<string, RowTable<Item>>): Item[] =>
  ([] as Item[]).concat(...[...tables.values()].map((table) => table.rows()));

/** The rows of this device that have been loaded, tombstones included. */
export class RowArchive {
  private readonly tables: ReadonlyMap<string, RowTable<Row>>;
  /** Pulled or restored rows that this version cannot read, kept as they came. */
  private readonly asideTables = new Map<string, RowTable<Envelope>>();
  private readonly filesOf: (table: string) => ChunkFiles;

  constructor(private readonly disk: Disk) {
    const index = new ChunkIndex(disk);
    const stored = chunksByTable(disk.names);
    this.filesOf = (table) => new ChunkFiles(disk, index, table, stored.get(table));
    this.tables = new Map(
      KINDS.map((kind) => [kind, new RowTable(kind, this.filesOf(kind), KNOWN_ROWS)]),
    );
    for (const table of stored.keys())
      if (table.startsWith(ASIDE)) this.asideTable(table.slice(ASIDE.length));
  }

  unloadedChunks(): UnloadedChunk[] {
    return this.everyTable().flatMap(([, table]) => table.unloadedChunks());
  }

  load(documents: Documents): Loaded<Row> {
    for (const table of this.asideTables.values()) table.load(documents);
    const loads = [...this.tables.values()].map((table) => table.load(documents));
    return {
      removed: loads.flatMap(({ removed }) => removed),
      added: ([] as Row[]).concat(...loads.map(({ added }) => added)),
    };
  }

  /** The names of the chunks and rows that are missing or could not be read. */
  get damaged(): string[] {
    return this.everyTable().flatMap(([, table]) => table.damaged);
  }

  rows(): Row[] {
    return rowsIn(this.tables);
  }

  get({ kind, id }: RowName): Row | undefined {
    return this.tables.get(kind)?.get(id);
  }

  /** Whether the row would replace the one that the app shows, or has none to replace. */
  isNewer(row: Envelope): boolean {
    return replaces(row, this.get(row));
  }

  put(rows: readonly Row[], flags: { isPending: boolean }): void {
    for (const [kind, table] of this.tables) table.put(ofKind(rows, kind), flags);
    const writeCount = sum(this.everyTable().map(([, table]) => table.unsavedChunkCount));
    // Pulled rows need no journal: their cursor is saved after them, so a kill pulls them again.
    if (flags.isPending && writeCount > 1) withJournal(this.disk, rows, () => this.save());
    else this.save();
  }

  /** Writes what has changed. After a load, that is an index to mend or a duplicate to drop. */
  save(): void {
    for (const [, table] of this.everyTable()) table.save();
  }

  keepAside(rows: readonly Envelope[]): void {
    for (const kind of new Set(rows.map((row) => row.kind))) {
      const table = this.asideTable(kind);
      const newer = ofKind(rows, kind).filter((row) => replaces(row, table.get(row.id)));
      table.put(newer, { isPending: false });
      table.save();
    }
  }

  /** The rows kept aside that no readable version has caught up with. */
  unreadRows(): Envelope[] {
    return rowsIn(this.asideTables).filter((row) => this.isNewer(row));
  }

  get pendingCount(): number {
    return sum(this.everyTable().map(([, table]) => table.pendingCount));
  }

  /** The rows that the server has not acknowledged, categories before what refers to them. */
  *pendingRows(): Generator<Envelope> {
    for (const [, table] of this.everyTable()) yield* table.pendingRows();
  }

  flagPending(rows: readonly Envelope[]): void {
    this.flag(rows, { isPending: true });
  }

  /** The server has these. One that was edited meanwhile has another `rev`, and stays pending. */
  acknowledge(rows: readonly Envelope[]): void {
    this.flag(rows, { isPending: false });
  }

  private flag(rows: readonly Envelope[], flags: { isPending: boolean }): void {
    for (const [kind, table] of this.everyTable()) {
      const unchanged = ofKind(rows, kind).filter((row) => isSameVersion(row, table.get(row.id)));
      table.flag(unchanged, flags);
      table.save();
    }
  }

  private everyTable(): [kind: string, RowTable<Row> | RowTable<Envelope>][] {
    return [...this.tables, ...this.asideTables];
  }

  private asideTable(kind: string): RowTable<Envelope> {
    const table =
      this.asideTables.get(kind) ?? new RowTable(kind, this.filesOf(ASIDE + kind), UNKNOWN_ROWS);
    this.asideTables.set(kind, table);
    return table;
  }
}
