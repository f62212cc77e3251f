/* eslint-disable @typescript-eslint/no-require-imports -- imports would all load in one task. */
import { nextTask } from '../runSteps';
import { createSyncClient, type SyncClient } from './syncClient';
import type { SyncDevice } from './syncStores';

const SLOW_TO_LOAD = [
  () => require('@/domain/envelope'),
  () => require('@/domain/rowSchema'),
  () => require('axios'),
];

/** The client's libraries wait for a sync, and then take a task each so that the screen keeps up. */
export async function loadClient(device: SyncDevice): Promise<SyncClient> {
  for (const load of SLOW_TO_LOAD) await nextTask(device).then(load);
  await nextTask(device);
  return createSyncClient(device);
}
