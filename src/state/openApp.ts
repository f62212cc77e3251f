import { createStore } from 'zustand/vanilla';
import { accepted, refused, type Outcome } from '@/core/outcome';
import { together } from '@/core/together';
import { openDisk, type OpenProblem } from '@/data/disk';
import type { Services } from '@/services/services';
import { createApp, type App, type Saving } from './app';
import { runClock } from './clockStore';
import { followReminders } from './followReminders';
import { followTimerSurface } from './followTimerSurface';
import { isTimerInPast, loadPast, rememberTimer } from './loadPast';
import { startSync, type Sync } from './sync/sync';

/** The stores, with everything that watches them at work. */
export interface OpenApp extends App {
  readonly sync: Sync;
  close(): void;
}

/** Reads what the first screen needs, and starts what follows it. `loadPast` reads the rest. */
export async function openApp(services: Services): Promise<Outcome<OpenApp, OpenProblem>> {
  const saving = createStore<Saving>(() => ({ isFailing: false }));
  const disk = await openDisk(services.storage, (isFailing) => saving.setState({ isFailing }));
  if (!disk.ok) return disk;

  const app = createApp(services, disk.value, saving);
  const problem = isTimerInPast(app) && (await loadPast(app));
  if (problem) return refused(problem);

  const sync = startSync(app);
  const close = together(
    runClock(app.clock, services),
    rememberTimer(app),
    followReminders(app),
    followTimerSurface(app),
    sync.close,
  );
  return accepted({ ...app, sync, close });
}
