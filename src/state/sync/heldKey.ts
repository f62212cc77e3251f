import { accepted, refused, type Outcome } from '@/core/outcome';
import { UNPAIRED, type SyncDevice } from './syncStores';

const SECRET_NAME = 'sync.key';

export type KeyOutcome = Outcome<string | null, 'keyLocked'>;

/** A secret store that throws may still hold a key, so that is never taken for having none. */
async function withSecrets(
  { status }: SyncDevice,
  access: () => Promise<string | null>,
): Promise<KeyOutcome> {
  const key = await access().then(accepted, () => refused('keyLocked'));
  if (key.ok) status.setState({ key: key.value });
  return key;
}

export const readHeldKey = (device: SyncDevice): Promise<KeyOutcome> =>
  withSecrets(device, async () => device.services.secrets.read(SECRET_NAME));

export const holdKey = (device: SyncDevice, key: string | null): Promise<KeyOutcome> =>
  withSecrets(device, async () => {
    const { secrets } = device.services;
    await (key ? secrets.write(SECRET_NAME, key) : secrets.remove(SECRET_NAME));
    return key;
  });

/** Turns sync off and forgets the key. The rows stay. */
export async function unpair(device: SyncDevice, { wasErased = false } = {}): Promise<KeyOutcome> {
  const removal = await holdKey(device, null);
  device.link.setState({ ...UNPAIRED, wasErased });
  return removal;
}
