import { enclosing, type Span } from '@/core/time';
import type { Envelope } from '@/domain/envelope';
import { ALL_TIME } from '@/domain/rowTimes';
import { documentOf, type Chunk } from './chunk';
import type { ChunkIndex } from './chunkIndex';
import { chunkName } from './chunkNames';
import type { Disk } from './disk';

const covers = (outer: Span | undefined, inner: Span): boolean =>
  outer !== undefined && outer.start <= inner.start && outer.end >= inner.end;

/** One table's chunks on disk: which there are, and writing them in step with the index. */
export class ChunkFiles {
  /** The numbers of the chunks that should be there and are not. */
  readonly missing: number[] = [];
  /** What the index says of each chunk, by number. */
  private readonly spans: (Span | undefined)[];
  private count: number;

  constructor(
    private readonly disk: Disk,
    private readonly index: ChunkIndex,
    private readonly table: string,
    /** The numbers of the chunks on disk. */
    readonly stored = new Set<number>(),
  ) {
    this.spans = index.spansOf(table);
    this.count = Math.max(this.spans.length - 1, ...stored) + 1;
    for (let number = 0; number < this.count; number++)
      if (!stored.has(number)) this.missing.push(number);
  }

  nameOf(number: number): string {
    return chunkName(this.table, number);
  }

  spanOf(number: number): Span {
    return this.spans[number] ?? ALL_TIME;
  }

  takeNumber(): number {
    return this.count++;
  }

  /**
   * Writes the changed chunks, and the index if it understates any that is loaded. New chunks go
   * before the index and the others after it. So wherever a kill falls, the index names no chunk
   * that was never written, and hides no row.
   */
  save(changed: ReadonlySet<Chunk<Envelope>>, loaded: readonly Chunk<Envelope>[]): void {
    const existing = new Set([...changed].filter(({ number }) => this.stored.has(number)));
    for (const chunk of changed) if (!existing.has(chunk)) this.write(chunk);
    if (loaded.some(({ number, span }) => !covers(this.spans[number], span))) {
      for (const chunk of loaded) {
        const { number, span } = chunk;
        this.spans[number] = existing.has(chunk) ? enclosing(this.spanOf(number), span) : span;
      }
      this.index.save(this.table, this.spans);
    }
    for (const chunk of existing) this.write(chunk);
  }

  private write(chunk: Chunk<Envelope>): void {
    this.stored.add(chunk.number);
    this.disk.write(this.nameOf(chunk.number), documentOf(chunk));
  }
}
