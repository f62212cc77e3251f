import { createStore } from 'zustand/vanilla';
import { accepted, type Outcome } from '@/core/outcome';
import { openDisk, type OpenProblem } from '@/data/disk';
import type { Services } from '@/services/services';
import { createApp, type App, type Saving } from './app';
import { startFollowers } from './followers';
import { startSync, type Sync } from './sync/sync';

/** The stores, with everything that watches them at work. */
export interface OpenApp extends App {
  readonly sync: Sync;
  close(): void;
}

/** The whole start-up: reads the device's store, then starts what follows it. */
export async function openApp(services: Services): Promise<Outcome<OpenApp, OpenProblem>> {
  const saving = createStore<Saving>(() => ({ isFailing: false }));
  const disk = await openDisk(services.storage, (isFailing) => saving.setState({ isFailing }));
  if (!disk.ok) return disk;

  const app = createApp(services, disk.value, saving);
  const sync = startSync(app);
  const stops = [...startFollowers(app), sync.close];
  return accepted({ ...app, sync, close: () => stops.forEach((stop) => stop()) });
}
