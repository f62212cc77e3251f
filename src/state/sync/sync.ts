import type { Outcome } from '@/core/outcome';
import { together } from '@/core/together';
import type { App } from '../app';
import { keepDeletedCategories } from './deletedCategories';
import { readHeldKey, unpair, type KeyOutcome } from './heldKey';
import { loadClient } from './loadClient';
import { join, moveTo, pairWithNewKey, resumeOrPair, type JoinProblem } from './pairing';
import {
  eraseFormerCopy,
  serverCopiesOf,
  type FormerCopyFate,
  type ServerCopy,
} from './serverCopies';
import type { SyncClient } from './syncClient';
import { createSyncStores, type SyncProblem, type SyncStores } from './syncStores';
import { startSyncTurns } from './syncTurns';
import { takeInUnreadRows } from './takeInUnreadRows';

/** What the user can do about sync. A change resolves once it is made, before the sync after it. */
export interface Sync extends SyncStores {
  /** Reads the secret store into `status.key`. It makes no request. */
  lookForKey(): Promise<KeyOutcome>;
  turnOn(): Promise<KeyOutcome>;
  /** Keeps the key, so that turning on again carries on. */
  turnOff(): Promise<void>;
  /** Takes an address and a key that have passed `checkAddress` and `checkKey`. */
  join(address: string, key: string): Promise<Outcome<unknown, JoinProblem>>;
  makeNewKey(): Promise<KeyOutcome>;
  forgetKey(): Promise<KeyOutcome>;
  changeAddress(address: string): Promise<Outcome<null, 'erased'>>;
  /** Also offers the server the rows that it has refused. */
  syncNow(): Promise<void>;
  eraseServerCopy(): Promise<SyncProblem | null>;
  /** Read before a change of server or key, these are the copies that it may leave behind. */
  serverCopies(): ServerCopy[];
  eraseFormerCopy(copy: ServerCopy): Promise<FormerCopyFate>;
  /** For work that must know what the server has, with no push under way. */
  betweenSyncs<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): void;
}

/** While sync is off this makes no request, and only takes in rows that were kept aside. */
export function startSync(app: App): Sync {
  const { link, status } = createSyncStores(app);
  const device = { ...app, link, status };
  const stopKeeping = keepDeletedCategories(device);
  let loaded: SyncClient | undefined;
  const client = async (): Promise<SyncClient> => (loaded ??= await loadClient(device));

  const turns = startSyncTurns(device, async (signal) => {
    const problem = await client()
      .then(({ sync }) => sync(signal))
      .catch((error: unknown): SyncProblem => {
        console.warn(error);
        return 'unexpected';
      });
    status.setState({ progress: null, unreadCount: app.archive.unreadRows().length });
    if (!signal.aborted) status.setState({ problem });
    return problem === null;
  });
  void turns.inTurn(() => takeInUnreadRows(device));

  const change = <Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> =>
    turns.interrupt((signal) => {
      // The last failure says nothing about a new key or address.
      status.setState({ isChanging: true, problem: null });
      return work(signal).finally(() => status.setState({ isChanging: false }));
    });

  return {
    link,
    status,
    lookForKey: () => readHeldKey(device),
    turnOn: () => change(() => resumeOrPair(device)),
    turnOff: () => change(async () => link.setState({ syncEnabled: false })),
    join: (address, key) =>
      change((signal) => client().then(() => join(device, { address, key }, signal))),
    makeNewKey: () => change(() => pairWithNewKey(device)),
    forgetKey: () => change(() => unpair(device)),
    changeAddress: (address) => change((signal) => moveTo(device, address, signal)),
    syncNow() {
      status.setState({ refusedRows: [] });
      return turns.request();
    },
    eraseServerCopy: () => turns.interrupt(async (signal) => (await client()).erase(signal)),
    serverCopies: () => serverCopiesOf(device),
    eraseFormerCopy: (copy) => turns.interrupt((signal) => eraseFormerCopy(device, copy, signal)),
    betweenSyncs: turns.inTurn,
    close: together(turns.close, stopKeeping),
  };
}
