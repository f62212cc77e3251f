import { accepted } from '@/core/outcome';
import { KEY_RANDOM_BYTES, keyFrom } from '@/domain/sync/syncKey';
import { holdKey, readHeldKey, type KeyOutcome } from './heldKey';
import { startOver } from './startOver';
import { addressInUse, UNPAIRED, type SyncDevice } from './syncStores';

/** The build's own address is not saved, so that an update of the app can move it. */
const toSave = (address: string | null, { services }: SyncDevice): string | null =>
  address === addressInUse(null, services) ? null : address;

/**
 * The key and the link are in two stores, so the device is unpaired while they change. No kill then
 * leaves a key with another's cursor or server.
 */
export async function pairWith(
  device: SyncDevice,
  key: string,
  address = device.link.getState().address,
): Promise<KeyOutcome> {
  const { link, disk } = device;
  const before = link.getState();
  await startOver(device, UNPAIRED);
  await disk.saved();
  const held = await holdKey(device, key);
  const joining = { broughtIds: [] };
  link.setState(
    held.ok
      ? { syncEnabled: true, isPaired: true, joining, address: toSave(address, device) }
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

export async function moveTo(device: SyncDevice, address: string): Promise<void> {
  if (address === addressInUse(device.link.getState().address, device.services)) return;
  // Another server may hold namesakes of this device's categories, as after a join at the wrong one.
  const joining = { broughtIds: [] };
  await startOver(device, { address: toSave(address, device), lastSyncAt: null, joining });
}
