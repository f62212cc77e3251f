import { accepted, refused, type Outcome } from '@/core/outcome';
import type { ServerProblem } from '@/data/sync/replies';
import { createSyncApi } from '@/data/sync/syncApi';
import { KEY_RANDOM_BYTES, keyFrom } from '@/domain/sync/syncKey';
import { holdKey, readHeldKey, type KeyOutcome } from './heldKey';
import { serverCopiesOf, tryKey, type ServerCopy } from './serverCopies';
import { startOver } from './startOver';
import { addressInUse, UNPAIRED, type SyncDevice } from './syncStores';

export type JoinProblem = ServerProblem | 'erased' | 'keyLocked';

/** The build's own address is not saved, so that an update of the app can move it. */
const toSave = (address: string | null, { services }: SyncDevice): string | null =>
  address === addressInUse(null, services) ? null : address;

const addressesLeft = (device: SyncDevice, key: string, address: string | null): string[] =>
  serverCopiesOf(device)
    .filter((copy) => copy.key === key && copy.address !== address)
    .map((copy) => copy.address);

/**
 * The key and the link are in two stores, so the device is unpaired while they change. No kill then
 * leaves a key with another's cursor or server.
 */
async function pairWith(
  device: SyncDevice,
  key: string,
  address = device.link.getState().address,
): Promise<KeyOutcome> {
  const { link, disk } = device;
  const before = link.getState();
  const formerAddresses = addressesLeft(device, key, address);
  await startOver(device, UNPAIRED);
  await disk.saved();
  const held = await holdKey(device, key);
  const joining = { broughtIds: [] };
  link.setState(
    held.ok
      ? {
          syncEnabled: true,
          isPaired: true,
          joining,
          address: toSave(address, device),
          formerAddresses,
        }
      : before,
  );
  return held;
}

export async function pairWithNewKey(device: SyncDevice): Promise<KeyOutcome> {
  return pairWith(device, keyFrom(await device.services.randomness.secureBytes(KEY_RANDOM_BYTES)));
}

/** Makes a key only where these records never had one and the secret store surely holds none. */
export async function resumeOrPair(device: SyncDevice): Promise<KeyOutcome> {
  if (device.link.getState().isPaired) {
    device.link.setState({ syncEnabled: true });
    return accepted(device.status.getState().key);
  }
  const held = await readHeldKey(device);
  if (!held.ok) return held;
  return held.value ? pairWith(device, held.value) : pairWithNewKey(device);
}

/** Gives up a key only for one that the server has accepted. With none to lose, it joins offline too. */
export async function join(
  device: SyncDevice,
  { address, key }: ServerCopy,
  signal: AbortSignal,
): Promise<Outcome<unknown, JoinProblem>> {
  const held = await readHeldKey(device);
  const mayReplace = !held.ok || (held.value ?? key) !== key;
  const problem = await tryKey(createSyncApi(address, key, signal));
  if (problem && (mayReplace || problem === 'erased' || signal.aborted)) return refused(problem);
  return pairWith(device, key, address);
}

export async function moveTo(
  device: SyncDevice,
  address: string,
  signal: AbortSignal,
): Promise<Outcome<null, 'erased'>> {
  const { link, status, services } = device;
  if (address === addressInUse(link.getState().address, services)) return accepted(null);
  const { key } = status.getState();
  // Going back to a server whose copy was erased would make this device forget a key that works.
  const problem =
    key && link.getState().syncEnabled && (await tryKey(createSyncApi(address, key, signal)));
  if (problem === 'erased') return refused(problem);

  await startOver(device, {
    address: toSave(address, device),
    formerAddresses: key ? addressesLeft(device, key, address) : [],
    lastSyncAt: null,
    // Another server may hold other categories, as after a join at the wrong one.
    joining: { broughtIds: [] },
  });
  return accepted(null);
}
