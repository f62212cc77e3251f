import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk } from '@/data/disk';
import { RowArchive } from '@/data/rowArchive';
import { changedRecords, NO_RECORDS, type Records } from '@/domain/records';
import type { Moment } from '@/domain/stamps';
import type { Services } from '@/services/services';
import { createClockStore, type ClockStore } from './clockStore';
import { createStoredStore } from './storedStore';

/** What this device remembers about how it has been used. It never syncs. */
export interface Hints {
  readonly hasSwept: boolean;
  readonly hasDeclinedStarters: boolean;
  /** The length that each category was last started with, by id. */
  readonly lastLengthMin: Readonly<Record<string, number>>;
  /** The damaged chunks that the user has been told about. */
  readonly knownDamage: readonly string[];
}

export interface Saving {
  readonly isFailing: boolean;
}

/** One device's stores. Actions are plain functions that take it first. */
export interface App {
  readonly services: Services;
  readonly disk: Disk;
  readonly archive: RowArchive;
  readonly records: StoreApi<Records>;
  readonly clock: ClockStore;
  readonly hints: StoreApi<Hints>;
  readonly saving: StoreApi<Saving>;
  moment(): Moment;
}

const NO_HINTS: Hints = {
  hasSwept: false,
  hasDeclinedStarters: false,
  lastLengthMin: {},
  knownDamage: [],
};

export function createApp(services: Services, disk: Disk, saving: StoreApi<Saving>): App {
  const archive = new RowArchive(disk);
  return {
    services,
    disk,
    archive,
    saving,
    records: createStore(() => changedRecords(NO_RECORDS, [], archive.rows())),
    clock: createClockStore(services),
    hints: createStoredStore(disk, 'hints', NO_HINTS),
    moment: () => ({ now: services.clock.now(), newId: services.randomness.uuid }),
  };
}
