import { eachSlice, type Steps } from '@/core/steps';
import { envelopeSchema, type Envelope } from './envelope';
import type { Row } from './rows';
import { rowSchema } from './rowSchema';
import { replaces } from './stamps';

const ROWS_PER_STEP = 200;

/** Rows from outside, a server's or a backup's, sorted by whether this version can read them. */
export class CheckedRows {
  /** Of an unknown kind, or failing their schema. */
  readonly unreadable: Envelope[] = [];
  private readonly newest = new Map<string, Row>();

  /** Each row once, in its newest version. */
  get readable(): Row[] {
    return [...this.newest.values()];
  }

  /** False for what lacks even an envelope, which is left out. */
  add(arrival: unknown): boolean {
    const row = rowSchema.safeParse(arrival).data;
    if (row) {
      const name = `${row.kind}/${row.id}`;
      if (replaces(row, this.newest.get(name))) this.newest.set(name, row);
      return true;
    }
    const envelope = envelopeSchema.safeParse(arrival).data;
    if (envelope) this.unreadable.push(envelope);
    return envelope !== undefined;
  }
}

export function* checkRows(
  arrivals: readonly unknown[],
  checked = new CheckedRows(),
): Steps<CheckedRows> {
  yield* eachSlice(arrivals, (slice) => slice.forEach((one) => checked.add(one)), ROWS_PER_STEP);
  return checked;
}
