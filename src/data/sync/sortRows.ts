import { envelopeSchema, type Envelope } from '@/domain/envelope';
import { rowSchema, type Row } from '@/domain/rows';
import { replaces } from '@/domain/stamps';

export interface SortedRows {
  /** Each row once, in its newest version. */
  readonly readable: Row[];
  /** Of an unknown kind, or failing their schema. */
  readonly unreadable: Envelope[];
}

/** Checks rows from outside. What lacks even an envelope, which the server demands, is no row. */
export function sortRows(arrivals: readonly unknown[]): SortedRows {
  const readable = new Map<string, Row>();
  const unreadable: Envelope[] = [];
  for (const arrival of arrivals) {
    const row = rowSchema.safeParse(arrival).data;
    if (row) {
      const name = `${row.kind}/${row.id}`;
      if (replaces(row, readable.get(name))) readable.set(name, row);
    } else {
      const envelope = envelopeSchema.safeParse(arrival).data;
      if (envelope) unreadable.push(envelope);
    }
  }
  return { readable: [...readable.values()], unreadable };
}
