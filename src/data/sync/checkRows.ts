import { envelopeSchema, type Envelope } from '@/domain/envelope';
import type { Row } from '@/domain/rows';
import { rowSchema } from '@/domain/rowSchema';
import { replaces } from '@/domain/stamps';
import type { Foreground } from '@/services/services';
import { inSlices } from './inSlices';

const ROWS_PER_SLICE = 200;

export interface CheckedRows {
  /** Each row once, in its newest version. */
  readonly readable: readonly Row[];
  /** Of an unknown kind, or failing their schema. */
  readonly unreadable: readonly Envelope[];
}

/** What lacks even an envelope is left out: the server stores no such row. */
export async function checkRows(
  foreground: Foreground,
  arrivals: readonly unknown[],
): Promise<CheckedRows> {
  const readable = new Map<string, Row>();
  const unreadable: Envelope[] = [];

  function check(arrival: unknown): void {
    const row = rowSchema.safeParse(arrival).data;
    if (row) {
      const name = `${row.kind}/${row.id}`;
      if (replaces(row, readable.get(name))) readable.set(name, row);
    } else {
      const envelope = envelopeSchema.safeParse(arrival).data;
      if (envelope) unreadable.push(envelope);
    }
  }

  await inSlices(foreground, arrivals, ROWS_PER_SLICE, (slice) => slice.forEach(check));
  return { readable: [...readable.values()], unreadable };
}
