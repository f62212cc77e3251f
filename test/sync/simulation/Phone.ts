import type { Row } from '@/domain/rows';
import type { Undo } from '@/state/commit';
import type { TestDevice } from '../../testDevice';
import type { Diary, Entry } from './Diary';

/** A simulated device, with an account of what its user did that it has saved. */
export class Phone {
  /** Only damage and an old backup excuse the loss of one. */
  saved = new Set<Entry>();
  undo?: Undo;
  clockErrorMs = 0;
  private backup?: { values: Map<string, string>; saved: Set<Entry> };

  constructor(
    public device: TestDevice,
    private readonly diary: Diary,
  ) {
    this.watchScreen();
  }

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

  /** Enters them in the account, once they are on disk. */
  promise(entries: readonly Entry[]) {
    void this.app.disk.saved().then(() => entries.forEach((entry) => this.saved.add(entry)));
  }

  async kill() {
    this.undo = undefined;
    this.device = await this.device.relaunch();
    this.watchScreen();
  }

  backUp() {
    this.backup = { values: new Map(this.device.storage.values), saved: new Set(this.saved) };
  }

  async restore({ losesKey }: { losesKey: boolean }) {
    if (!this.backup) return;
    const { storage, secrets } = this.device;
    storage.values.clear();
    this.backup.values.forEach((value, name) => storage.values.set(name, value));
    this.saved = new Set(this.backup.saved);
    if (losesKey) secrets.values.clear();
    await this.kill();
  }

  async damage(kind: Row['kind']) {
    const { values } = this.device.storage;
    for (const name of values.keys()) if (name.includes(`/${kind}/`)) values.set(name, '{"form');
    for (const entry of this.saved) if (entry.kind === kind) this.saved.delete(entry);
    await this.kill();
  }

  private watchScreen() {
    const { app, data } = this.device;
    this.diary.clashes.noteLaunch(data(), [...app.archive.pendingRows()]);
    app.data.subscribe(() => {
      this.diary.noteFinishes(data().sessions.finished.all);
      this.diary.clashes.note(data());
    });
  }
}
