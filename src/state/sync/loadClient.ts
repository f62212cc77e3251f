/* eslint-disable @typescript-eslint/no-require-imports -- an import would run at launch. */
import { nextTask } from '@/data/sync/inSlices';
import type { SyncClient } from './syncClient';
import type { SyncDevice } from './syncStores';

/** The client's libraries are slow to load, so they wait for a sync and then take a task each. */
export async function loadClient(device: SyncDevice): Promise<SyncClient> {
  await nextTask();
  require('@/domain/envelope');
  await nextTask();
  require('@/data/sync/syncApi');
  await nextTask();
  const { createSyncClient }: typeof import('./syncClient') = require('./syncClient');
  await nextTask();
  return createSyncClient(device);
}
