import { createStore } from 'zustand/vanilla';
import { accepted, refused, type Outcome } from '@/core/outcome';
import { together } from '@/core/together';
import { openDisk, type DiskOptions, type OpenProblem } from '@/data/disk';
import { clearJournal, interruptedRows } from '@/data/journal';
import { daysAround } from '@/domain/partialData';
import { setLanguageIfUnset } from '@/i18n/strings';
import type { Services } from '@/services/services';
import { createApp, type App, type Saving } from './app';
import { runClock } from './clockStore';
import { storeRows } from './commit';
import { applyLanguage, followLanguage } from './following/followLanguage';
import { followQuickActions } from './following/followQuickActions';
import { followReminders } from './following/followReminders';
import { followTimerSurface } from './following/followTimerSurface';
import { watchClock } from './following/watchClock';
import { reconcileDial } from './reconcile';
import { startSync, type Sync } from './sync/sync';
import { watchZone } from './travel';

/** The stores, with everything that watches them at work. */
export interface OpenApp extends App {
  readonly sync: Sync;
  close(): void;
}

async function loadForLaunch(app: App): Promise<OpenProblem | null> {
  const interrupted = interruptedRows(app.disk);
  if (interrupted.length === 0) return app.load(daysAround(app.services.clock.now()));

  // A kill cut a change short, and its rows can be in any chunk.
  const problem = await app.load();
  if (problem) return problem;
  storeRows(app, interrupted, { isPending: true });
  clearJournal(app.disk);
  return null;
}

/** Loads what the first screen needs, and starts what follows it. `app.load()` brings the rest. */
export async function openApp(
  services: Services,
  { skipsUnreadable }: Pick<DiskOptions, 'skipsUnreadable'> = {},
): Promise<Outcome<OpenApp, OpenProblem>> {
  const saving = createStore<Saving>(() => ({ isFailing: false }));
  const disk = await openDisk(services.storage, {
    skipsUnreadable,
    onWriteAttempt: (isFailing) => saving.setState({ isFailing }),
  });
  if (!disk.ok) {
    // The choice is on the disk, so the trouble is told in the device's language.
    setLanguageIfUnset(undefined, services.locales());
    return disk;
  }

  const app = createApp(services, disk.value, saving);
  applyLanguage(app);
  const problem = await loadForLaunch(app);
  if (problem) return refused(problem);

  const sync = startSync(app);
  reconcileDial(app, sync.link.getState().joining?.broughtIds);
  const close = together(
    runClock(app.clock, services),
    watchClock(app),
    watchZone(app),
    followLanguage(app),
    followReminders(app),
    followTimerSurface(app),
    followQuickActions(app),
    sync.close,
  );
  return accepted({ ...app, sync, close });
}
