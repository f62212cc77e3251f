import { createStore, type StoreApi } from 'zustand/vanilla';
import type { IsoTime } from '@/core/time';
import type { ServerProblem } from '@/data/sync/replies';
import type { Envelope } from '@/domain/envelope';
import type { Category } from '@/domain/rows';
import { checkAddress } from '@/domain/sync/serverAddress';
import type { Services } from '@/services/services';
import type { App } from '../app';
import { isLoaded } from '../loadData';
import { createStoredStore } from '../storedStore';

/** How this device stands with the server. It is saved here, and never syncs. */
export interface SyncLink {
  readonly syncEnabled: boolean;
  readonly lastSyncAt: IsoTime | null;
  /** Null for the one that the build suggests. */
  readonly address: string | null;
  /** Servers that this key has left, and that still hold its records. */
  readonly formerAddresses: readonly string[];
  /** Whether these records were given a key, which the secret store may since have lost. */
  readonly isPaired: boolean;
  /** Sync went off by itself, because the server's copy had been erased. */
  readonly wasErased: boolean;
  /** Sync went off by itself, because what was saved here could not be read. */
  readonly wasDamaged: boolean;
  /** The server's last `next`. */
  readonly cursor: string | null;
  /** The server's last mark, by which it notices that it has lost something. */
  readonly mark: string | null;
  /** Holds this device's categories back, until they are folded into those pulled. */
  readonly joining: { readonly broughtIds: readonly string[] } | null;
  /** The damaged chunks whose rows have been asked for again. */
  readonly refetchedDamage: readonly string[];
  /** As they last were, until a complete pull shows whether anything still has them. */
  readonly deletedCategories: readonly Category[];
}

export type SyncProblem = ServerProblem | 'keyMissing' | 'keyLocked' | 'noAddress' | 'unexpected';

/** What sync is doing in this run of the app. */
export interface SyncStatus {
  /** As last read from the secret store. */
  readonly key: string | null;
  /** The key or the link is being changed, and the two may not agree yet. */
  readonly isChanging: boolean;
  /** Why the last sync failed. */
  readonly problem: SyncProblem | null;
  /** Set while a sync takes several requests. The server does not say how much is to come. */
  readonly progress: { readonly done: number; readonly total?: number } | null;
  /** 0 until every row is loaded, since a count of some would be wrong. */
  readonly waitingCount: number;
  readonly unreadCount: number;
  /** What the server would not take. It stays pending, and is offered again once it changes. */
  readonly refusedRows: readonly Envelope[];
  /** The last of them was refused for lack of room. */
  readonly isKeyFull: boolean;
}

export interface SyncStores {
  readonly link: StoreApi<SyncLink>;
  readonly status: StoreApi<SyncStatus>;
}

export type SyncDevice = App & SyncStores;

export const UNPAIRED = {
  syncEnabled: false,
  lastSyncAt: null,
  formerAddresses: [],
  isPaired: false,
  wasErased: false,
  wasDamaged: false,
  cursor: null,
  mark: null,
  joining: null,
  deletedCategories: [],
} satisfies Partial<SyncLink>;

export const createSyncStores = (app: App): SyncStores => ({
  link: createStoredStore<SyncLink>(app.disk, 'sync', {
    ...UNPAIRED,
    wasDamaged: app.disk.documents.get('sync') === null,
    address: null,
    refetchedDamage: [],
  }),
  status: createStore<SyncStatus>(() => ({
    key: null,
    isChanging: false,
    problem: null,
    progress: null,
    waitingCount: isLoaded(app) ? app.archive.pendingCount : 0,
    unreadCount: app.archive.unreadRows().length,
    refusedRows: [],
    isKeyFull: false,
  })),
});

export function addressInUse(chosen: string | null, services: Services): string | null {
  const address = checkAddress(chosen ?? services.syncAddress ?? '', services);
  return address.ok ? address.value : null;
}

export function countWaiting(device: SyncDevice): void {
  if (!isLoaded(device)) return;
  const { status, archive } = device;
  const { refusedRows, waitingCount } = status.getState();
  if (archive.pendingCount !== waitingCount)
    status.setState({ waitingCount: archive.pendingCount });
  if (refusedRows.length === 0) return;
  const pending = new Set(archive.pendingRows());
  status.setState({ refusedRows: refusedRows.filter((row) => pending.has(row)) });
}
