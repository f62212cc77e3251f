import { accepted, refused, type Outcome } from '@/core/outcome';
import { toIso } from '@/core/time';
import type { SyncFailure } from '@/data/sync/replies';
import { createSyncApi, type SyncApi } from '@/data/sync/syncApi';
import { foldedCategories } from '@/domain/sync/fold';
import { storeRows } from '../commit';
import { readHeldKey, unpair } from './heldKey';
import { pullAll, recoverRows } from './pull';
import { createPusher } from './push';
import { startOver } from './startOver';
import { addressInUse, type SyncDevice, type SyncProblem } from './syncStores';

/** Everything that talks to the server. Its calls must come one at a time. */
export interface SyncClient {
  sync(signal: AbortSignal): Promise<SyncProblem | null>;
  erase(signal: AbortSignal): Promise<SyncProblem | null>;
}

export function createSyncClient(device: SyncDevice): SyncClient {
  const { link, data, services } = device;
  const pushAll = createPusher(device);
  let hasRecovered = false;

  async function connect(signal: AbortSignal): Promise<Outcome<SyncApi, SyncProblem>> {
    const key = await readHeldKey(device);
    if (!key.ok) return key;
    if (!key.value) return refused('keyMissing');
    const address = addressInUse(link.getState().address, services);
    return address ? accepted(createSyncApi(address, key.value, signal)) : refused('noAddress');
  }

  function fold(): void {
    const broughtIds = link.getState().joining?.broughtIds ?? [];
    const folded = foldedCategories(data.getState().categories, broughtIds, device.moment());
    // Not `commit`, which would save the other devices' categories as having lost their rings.
    if (folded.length > 0) storeRows(device, folded, { isPending: true });
    link.setState({ joining: null });
  }

  async function exchange(api: SyncApi, signal: AbortSignal): Promise<SyncFailure | null> {
    if (link.getState().joining) {
      const setback = await pullAll(device, api, signal);
      if (setback) return setback;
      fold();
    }
    const pushSetback = await pushAll(api);
    if (pushSetback === 'reset' || pushSetback === 'erased') return pushSetback;
    // The pull may take as long again to fail.
    if (pushSetback === 'slow') device.status.setState({ problem: pushSetback });
    return (await pullAll(device, api, signal)) ?? pushSetback;
  }

  return {
    async sync(signal) {
      if (!hasRecovered) await recoverRows(device);
      hasRecovered = true;
      const api = await connect(signal);
      if (!api.ok) return api.problem;

      let setback = await exchange(api.value, signal);
      if (setback === 'reset') {
        await startOver(device);
        setback = await exchange(api.value, signal);
      }
      if (setback === 'erased') await unpair(device, { wasErased: true });
      else if (setback) return setback === 'reset' ? 'serverFault' : setback;
      else link.setState({ lastSyncAt: toIso(services.clock.now()) });
      return null;
    },

    async erase(signal) {
      const api = await connect(signal);
      const reply = api.ok ? await api.value.erase() : api;
      if (!reply.ok && reply.problem !== 'erased')
        return reply.problem === 'reset' ? 'serverFault' : reply.problem;
      await unpair(device);
      return null;
    },
  };
}
