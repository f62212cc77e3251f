import { accepted, refused, type Outcome } from '@/core/outcome';
import { toIso } from '@/core/time';
import type { SyncFailure } from '@/data/sync/replies';
import { createSyncApi, type SyncApi } from '@/data/sync/syncApi';
import { reconcile } from '../reconcile';
import { bringBackUsedCategories } from './deletedCategories';
import { readHeldKey, unpair } from './heldKey';
import { createPuller, refetchDamagedRows, type PullEnd } from './pull';
import { createPusher } from './push';
import { eraseCopy } from './serverCopies';
import { startOver } from './startOver';
import { addressInUse, type SyncDevice, type SyncProblem } from './syncStores';

/** Talks to the server in use. Its calls must come one at a time. */
export interface SyncClient {
  sync(signal: AbortSignal): Promise<SyncProblem | null>;
  erase(signal: AbortSignal): Promise<SyncProblem | null>;
}

const endsExchange = (end: PullEnd): end is 'reset' | 'erased' =>
  end === 'reset' || end === 'erased';

export function createSyncClient(device: SyncDevice): SyncClient {
  const { link, services } = device;
  const pullPages = createPuller(device);
  const pushAll = createPusher(device);

  async function connect(signal: AbortSignal): Promise<Outcome<SyncApi, SyncProblem>> {
    const key = await readHeldKey(device);
    if (!key.ok) return key;
    if (!key.value) return refused('keyMissing');
    const address = addressInUse(link.getState().address, services);
    return address ? accepted(createSyncApi(address, key.value, signal)) : refused('noAddress');
  }

  async function pull(api: SyncApi, signal: AbortSignal): Promise<PullEnd> {
    const end = await pullPages(api, signal);
    if (end) return end;
    const { joining } = link.getState();
    bringBackUsedCategories(device);
    reconcile(device, joining?.broughtIds);
    if (joining) link.setState({ joining: null });
    return null;
  }

  /** Pulls first, so that what it pushes is already merged. The push goes whatever the pull does. */
  async function exchange(api: SyncApi, signal: AbortSignal): Promise<SyncFailure | null> {
    for (;;) {
      const pullEnd = await pull(api, signal);
      if (endsExchange(pullEnd)) return pullEnd;
      // The push may take as long again to fail.
      if (pullEnd === 'slow') device.status.setState({ problem: pullEnd });
      const pushFailure = await pushAll(api);
      if (endsExchange(pushFailure)) return pushFailure;
      if (pullEnd !== 'unfinished') return pullEnd ?? pushFailure;
    }
  }

  return {
    async sync(signal) {
      refetchDamagedRows(device);
      const api = await connect(signal);
      if (!api.ok) return api.problem;

      let failure = await exchange(api.value, signal);
      if (failure === 'reset') {
        await startOver(device);
        failure = await exchange(api.value, signal);
      }
      if (failure === 'erased') await unpair(device, { wasErased: true });
      else if (failure) return failure === 'reset' ? 'serverFault' : failure;
      else link.setState({ lastSyncAt: toIso(device.now()) });
      return null;
    },

    async erase(signal) {
      const api = await connect(signal);
      const fate = api.ok ? await eraseCopy(api.value) : api.problem;
      if (fate !== 'erased') return fate;
      await unpair(device);
      return null;
    },
  };
}
