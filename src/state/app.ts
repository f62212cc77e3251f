import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Zone } from '@/core/calendar';
import type { Instant, IsoTime } from '@/core/time';
import type { Disk } from '@/data/disk';
import { RowArchive } from '@/data/rowArchive';
import { nothingLoaded, type PartialData } from '@/domain/partialData';
import type { DeviceZones } from '@/domain/plan/travel';
import type { ClockWatch } from '@/domain/sessions/clockWatch';
import type { ReminderPermission } from '@/services/reminderScheduler';
import type { Services } from '@/services/services';
import { createClockStore, type ClockStore } from './clockStore';
import { IDLE, type ImportStatus } from './importing/importStatus';
import { createLoader, type Load } from './loadData';
import { createStoredStore } from './storedStore';
import type { TypedNotes } from './typedNotes';

/** What this device remembers about how it has been used. It never syncs. */
interface Hints {
  /** The code of the language chosen in Settings. Without one, the app follows the device. */
  readonly language?: string;
  /** A timer has been started, by a drag or any other way, so the dial needs no hint. */
  readonly hasSwept: boolean;
  readonly hasDeclinedStarters: boolean;
  /** The prompt for notifications. Android reads the same before it as after one refusal. */
  readonly hasAnsweredPrompt: boolean;
  /** The length that each category was last started with, by id. */
  readonly lastLengthMin: Readonly<Record<string, number>>;
  /** The categories that Statistics leaves out. */
  readonly leftOutIds: readonly string[];
  /** The damaged chunks that the user has been told about. */
  readonly knownDamage: readonly string[];
  /** The session whose offer to move the plan has been answered. */
  readonly shiftAnsweredFor?: string;
  /** The timer that one from another device has ended, until the user has heard of that. */
  readonly lostTimerId?: string;
  /** When this device learnt of that. The record ends no later. */
  readonly timerLostAt?: Instant;
  readonly clockWatch?: ClockWatch;
  /** The zone last seen, and whether the offer that came with it is still open. */
  readonly travel?: DeviceZones & { readonly isUnanswered: boolean };
  /** When a backup last reached the share sheet. */
  readonly lastBackupAt?: IsoTime;
}

export interface Saving {
  readonly isFailing: boolean;
}

/** One device's stores. Actions are plain functions that take it first. */
export interface App {
  readonly services: Services;
  readonly disk: Disk;
  readonly archive: RowArchive;
  readonly data: StoreApi<PartialData>;
  readonly load: Load;
  readonly clock: ClockStore;
  readonly hints: StoreApi<Hints>;
  readonly typedNotes: StoreApi<TypedNotes>;
  readonly saving: StoreApi<Saving>;
  readonly importStatus: StoreApi<ImportStatus>;
  /** As last read from the system, and null until then. */
  readonly reminderPermission: StoreApi<ReminderPermission | null>;
  now(): Instant;
  newId(): string;
}

const NO_HINTS: Hints = {
  hasSwept: false,
  hasDeclinedStarters: false,
  hasAnsweredPrompt: false,
  lastLengthMin: {},
  leftOutIds: [],
  knownDamage: [],
};

export function createApp(services: Services, disk: Disk, saving: StoreApi<Saving>): App {
  const archive = new RowArchive(disk);
  const data = createStore(() => nothingLoaded(archive.unloadedChunks().map(({ span }) => span)));
  return {
    services,
    disk,
    archive,
    saving,
    data,
    load: createLoader({ disk, archive, data }),
    clock: createClockStore(services),
    hints: createStoredStore(disk, 'hints', NO_HINTS),
    typedNotes: createStoredStore<TypedNotes>(disk, 'typedNotes', { notes: [] }),
    importStatus: createStore(() => IDLE),
    reminderPermission: createStore<ReminderPermission | null>(() => null),
    now: () => services.clock.now(),
    newId: () => services.randomness.uuid(),
  };
}

export const zoneOf = (app: App): Zone => app.clock.getState().local.zone;
