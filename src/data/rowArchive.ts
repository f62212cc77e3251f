import type { Row } from '@/domain/rows';
import type { Disk } from './disk';
import { Shelf } from './shelf';

/** Written in this order, so that a kill never leaves a row without the one that it refers to. */
const KINDS = ['settings', 'category', 'planItem', 'session'] as const;

/** Every row on this device, tombstones included. */
export class RowArchive {
  private readonly shelves: ReadonlyMap<string, Shelf<Row>>;

  constructor(disk: Disk) {
    this.shelves = new Map(KINDS.map((kind) => [kind, new Shelf<Row>(disk, kind)]));
  }

  /** The names of the chunks that could not be read. */
  get damaged(): string[] {
    return [...this.shelves.values()].flatMap((shelf) => shelf.damaged);
  }

  rows(): Row[] {
    return ([] as Row[]).concat(...[...this.shelves.values()].map((shelf) => shelf.rows()));
  }

  get({ kind, id }: Pick<Row, 'kind' | 'id'>): Row | undefined {
    return this.shelves.get(kind)?.get(id);
  }

  put(rows: readonly Row[], flags: { isPending: boolean }): void {
    for (const [kind, shelf] of this.shelves) {
      shelf.put(
        rows.filter((row) => row.kind === kind),
        flags,
      );
    }
  }
}
