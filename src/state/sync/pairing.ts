import { accepted } from '@/core/outcome';
import { KEY_RANDOM_BYTES, keyFrom } from '@/domain/syncKey';
import { holdKey, readHeldKey, type KeyOutcome } from './heldKey';
import { startOver } from './startOver';
import { addressInUse, type SyncDevice } from './syncStores';

/** The reset is on disk before the key changes, so no kill leaves a key with another's cursor. */
export async function pairWith(device: SyncDevice, key: string): Promise<KeyOutcome> {
  await startOver(device, { joining: { broughtIds: [] } });
  await device.disk.saved();
  const held = await holdKey(device, key);
  if (held.ok)
    device.link.setState({ syncEnabled: true, isPaired: true, wasErased: false, lastSyncAt: null });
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

export async function moveTo(device: SyncDevice, address: string): Promise<void> {
  const { link, services } = device;
  if (address === addressInUse(link.getState().address, services)) return;
  const isSuggested = address === addressInUse(null, services);
  await startOver(device, { address: isSuggested ? null : address, lastSyncAt: null });
}

/** Sync is off in between, so that the old key is never sent to the new address. */
export async function joinAt(
  device: SyncDevice,
  address: string,
  key: string,
): Promise<KeyOutcome> {
  device.link.setState({ syncEnabled: false });
  await moveTo(device, address);
  return pairWith(device, key);
}
