import { TIMEOUT_MS } from '@/data/sync/syncApi';

/** A request this quick would still be well in time at twice the size. */
const QUICK_MS = TIMEOUT_MS / 4;

/** How many rows the connection carries in one request without timing out. */
export class BatchSize {
  rows: number;

  constructor(private readonly maxRows: number) {
    this.rows = maxRows;
  }

  halve(tooMany = this.rows): void {
    this.rows = Math.ceil(tooMany / 2);
  }

  /** Takes the time that a full batch took. */
  growIfQuick(ms: number): void {
    if (ms < QUICK_MS) this.rows = Math.min(this.maxRows, this.rows * 2);
  }
}
