import { accepted, refused, type Outcome } from '@/core/outcome';
import { toIso } from '@/core/time';
import type { SyncFailure } from '@/data/sync/replies';
import { createSyncApi, type SyncApi } from '@/data/sync/syncApi';
import { reconcile } from '../reconcile';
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
  const { link, services } = device;
  const pushAll = createPusher(device);
  let hasRecovered = false;

  async function connect(signal: AbortSignal): Promise<Outcome<SyncApi, SyncProblem>> {
    const key = await readHeldKey(device);
    if (!key.ok) return key;
    if (!key.value) return refused('keyMissing');
    const address = addressInUse(link.getState().address, services);
    return address ? accepted(createSyncApi(address, key.value, signal)) : refused('noAddress');
  }

  async function pull(api: SyncApi, signal: AbortSignal): Promise<SyncFailure | null> {
    const setback = await pullAll(device, api, signal);
    if (setback) return setback;
    const { joining } = link.getState();
    reconcile(device, joining?.broughtIds);
    if (joining) link.setState({ joining: null });
    return null;
  }

  async function exchange(api: SyncApi, signal: AbortSignal): Promise<SyncFailure | null> {
    if (link.getState().joining) {
      const setback = await pull(api, signal);
      if (setback) return setback;
    }
    const pushSetback = await pushAll(api);
    if (pushSetback === 'reset' || pushSetback === 'erased') return pushSetback;
    // The pull may take as long again to fail.
    if (pushSetback === 'slow') device.status.setState({ problem: pushSetback });
    return (await pull(api, signal)) ?? pushSetback;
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
