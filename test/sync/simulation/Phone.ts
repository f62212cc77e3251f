import type { Row } from '@/domain/rows';
import type { Undo } from '@/state/commit';
import type { TestDevice } from '../../testDevice';

/** A simulated device, with an account of every version of a row that it has saved. */
export class Phone {
  /** By `rev`. Only damage and an old backup excuse the loss of one. */
  saved = new Map<string, Row>();
  undo?: Undo;
  clockErrorMs = 0;
  private backup?: { values: Map<string, string>; saved: Map<string, Row> };

  constructor(public device: TestDevice) {}

  get app() {
    return this.device.app;
  }

  get isDiskStuck() {
    return this.device.storage.writesUntilKill !== Infinity;
  }

  /** The app runs on with its later writes unsaved, until a kill. */
  stickDiskAfter(writes: number) {
    if (!this.isDiskStuck) this.device.storage.writesUntilKill = writes;
  }

  /** Enters the present rows in the account, once they are on disk. */
  noteRows() {
    const rows = this.app.archive.rows();
    void this.app.disk.saved().then(() => rows.forEach((row) => this.saved.set(row.rev, row)));
  }

  async kill() {
    this.undo = undefined;
    this.device = await this.device.relaunch();
    this.noteRows();
  }

  backUp() {
    this.backup = { values: new Map(this.device.storage.values), saved: new Map(this.saved) };
  }

  async restore({ losesKey }: { losesKey: boolean }) {
    if (!this.backup) return;
    const { storage, secrets } = this.device;
    storage.values.clear();
    this.backup.values.forEach((value, name) => storage.values.set(name, value));
    this.saved = new Map(this.backup.saved);
    if (losesKey) secrets.values.clear();
    await this.kill();
  }

  async damage(kind: Row['kind']) {
    const { values } = this.device.storage;
    for (const name of values.keys()) if (name.includes(`/${kind}/`)) values.set(name, '{"form');
    for (const [rev, row] of this.saved) if (row.kind === kind) this.saved.delete(rev);
    await this.kill();
  }
}
