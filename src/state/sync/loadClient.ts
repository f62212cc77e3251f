/* eslint-disable @typescript-eslint/no-require-imports -- an import would run at launch. */
import type { SyncClient } from './syncClient';
import type { SyncDevice } from './syncStores';

/** axios and zod are slow to load, so they wait until a sync needs them. */
export async function loadClient(device: SyncDevice): Promise<SyncClient> {
  const { createSyncClient }: typeof import('./syncClient') = require('./syncClient');
  return createSyncClient(device);
}
