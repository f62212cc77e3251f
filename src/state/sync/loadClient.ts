import { loadInTurn } from '@/core/steps';
import { createSyncApi } from '@/data/sync/syncApi';
import { loadSchemas } from '@/domain/loadSchemas';
import { runSteps } from '../runSteps';
import { createSyncClient, type SyncClient } from './syncClient';
import type { SyncDevice } from './syncStores';

/** zod and axios wait for a sync, and then load in steps so that the screen keeps up. */
export async function loadClient(device: SyncDevice): Promise<SyncClient> {
  await runSteps(device, loadSchemas());
  await runSteps(device, loadInTurn([() => createSyncApi]));
  return createSyncClient(device);
}
