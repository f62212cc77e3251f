import { DAY, type Span } from '@/core/time';
import { ALL_TIME, NO_TIME } from '@/domain/rowTimes';
import type { Disk } from './disk';
import type { StoredDocument } from './migrations';

const INDEX = 'index';

/** A pair counts days since the epoch. */
type Entry = [start: number, end: number] | 'all' | 'none' | null;

function entryOf(span: Span | undefined): Entry {
  if (!span) return null;
  if (Number.isFinite(span.start)) return [span.start / DAY, span.end / DAY];
  return span.start < span.end ? 'all' : 'none';
}

function spanOf(entry: unknown): Span | undefined {
  if (entry === 'all') return ALL_TIME;
  if (entry === 'none') return NO_TIME;
  if (!Array.isArray(entry)) return undefined;
  const span = { start: entry[0] * DAY, end: entry[1] * DAY };
  return span.start < span.end ? span : undefined;
}

/**
 * The time that each chunk bears on, so that a span's rows are found without reading the rest.
 * It may overstate that, and never understates it. A chunk that it lacks is read at launch, so a
 * lost index is simply made again.
 */
export class ChunkIndex {
  private entries: StoredDocument;

  constructor(private readonly disk: Disk) {
    this.entries = disk.documents.get(INDEX) ?? {};
  }

  /** By chunk number. */
  spansOf(table: string): (Span | undefined)[] {
    const entries = this.entries[table];
    return Array.isArray(entries) ? entries.map(spanOf) : [];
  }

  save(table: string, spans: readonly (Span | undefined)[]): void {
    this.entries = { ...this.entries, [table]: Array.from(spans, entryOf) };
    this.disk.write(INDEX, this.entries);
  }
}
