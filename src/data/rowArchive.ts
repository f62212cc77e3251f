import { sum } from '@/core/numbers';
import type { Envelope } from '@/domain/envelope';
import type { Row } from '@/domain/rows';
import { isSameVersion, replaces } from '@/domain/stamps';
import { shelvesIn } from './chunkNames';
import type { Disk, Documents } from './disk';
import { Shelf, type Loaded } from './shelf';

/** Written in this order, so that a kill never leaves a row without the one that it refers to. */
const KINDS = ['settings', 'category', 'planItem', 'session'] as const;

const ASIDE = 'aside';
/** Such a row can be as large as the server allows, 16 KB, and a chunk must stay under 2 MB. */
const ASIDE_ROWS_PER_CHUNK = 64;

export type RowName = Pick<Envelope, 'kind' | 'id'>;

const ofKind = <Item extends RowName>(rows: readonly Item[], kind: string): Item[] =>
  rows.filter((row) => row.kind === kind);

const rowsOn = <Item extends Envelope>(shelves: ReadonlyMap<string, Shelf<Item>>): Item[] =>
  ([] as Item[]).concat(...[...shelves.values()].map((shelf) => shelf.rows()));

/** Every row on this device, tombstones included. */
export class RowArchive {
  private readonly shelves: ReadonlyMap<string, Shelf<Row>>;
  /** Pulled rows that this version cannot read, kept as they came. */
  private readonly asideShelves = new Map<string, Shelf<Envelope>>();

  constructor(private readonly disk: Disk) {
    this.shelves = new Map(KINDS.map((kind) => [kind, new Shelf<Row>(disk, kind)]));
    for (const kind of shelvesIn(ASIDE, disk.names)) this.asideShelf(kind);
  }

  load(documents: Documents): Loaded<Row> {
    const loads = [...this.shelves.values()].map((shelf) => shelf.load(documents));
    return {
      removed: loads.flatMap(({ removed }) => removed),
      added: loads.flatMap(({ added }) => added),
    };
  }

  /** The names of the chunks that could not be read. */
  get damaged(): string[] {
    return this.everyShelf().flatMap(([, shelf]) => shelf.damaged);
  }

  rows(): Row[] {
    return rowsOn(this.shelves);
  }

  get({ kind, id }: RowName): Row | undefined {
    return this.shelves.get(kind)?.get(id);
  }

  /** Whether the row would replace the one that the app shows, or has none to replace. */
  isNewer(row: Envelope): boolean {
    return replaces(row, this.get(row));
  }

  put(rows: readonly Row[], flags: { isPending: boolean }): void {
    for (const [kind, shelf] of this.shelves) shelf.put(ofKind(rows, kind), flags);
  }

  keepAside(rows: readonly Envelope[]): void {
    for (const kind of new Set(rows.map((row) => row.kind))) {
      const shelf = this.asideShelf(kind);
      const newer = ofKind(rows, kind).filter((row) => replaces(row, shelf.get(row.id)));
      shelf.put(newer, { isPending: false });
    }
  }

  /** The rows kept aside that no readable version has caught up with. */
  unreadRows(): Envelope[] {
    return rowsOn(this.asideShelves).filter((row) => this.isNewer(row));
  }

  get pendingCount(): number {
    return sum(this.everyShelf().map(([, shelf]) => shelf.pendingCount));
  }

  /** The rows that the server has not acknowledged, categories before what refers to them. */
  *pendingRows(): Generator<Envelope> {
    for (const [, shelf] of this.everyShelf()) yield* shelf.pendingRows();
  }

  flagPending(rows: readonly Envelope[]): void {
    this.flag(rows, { isPending: true });
  }

  /** The server has these. One that was edited meanwhile has another `rev`, and stays pending. */
  acknowledge(rows: readonly Envelope[]): void {
    this.flag(rows, { isPending: false });
  }

  private flag(rows: readonly Envelope[], flags: { isPending: boolean }): void {
    for (const [kind, shelf] of this.everyShelf()) {
      const unchanged = ofKind(rows, kind).filter((row) => isSameVersion(row, shelf.get(row.id)));
      shelf.flag(unchanged, flags);
    }
  }

  private everyShelf(): [kind: string, Shelf<Row> | Shelf<Envelope>][] {
    return [...this.shelves, ...this.asideShelves];
  }

  private asideShelf(kind: string): Shelf<Envelope> {
    const shelf =
      this.asideShelves.get(kind) ?? new Shelf(this.disk, `${ASIDE}/${kind}`, ASIDE_ROWS_PER_CHUNK);
    this.asideShelves.set(kind, shelf);
    return shelf;
  }
}
