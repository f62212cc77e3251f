import { createLiveActivity, type LiveActivity } from 'expo-widgets';
import { HOUR } from '@/core/time';
import type { Display, DisplayServices } from '../display';
import { STORAGE_PREFIX } from '../names';
import { timerViewOf } from '../timerView';
import { liveActivityLayout } from './liveActivityLayout';

/** iOS ends an activity after 8 hours, and a plan can last 12. */
const RENEWAL_AGE = 4 * HOUR;

/** After a relaunch iOS hands the activity back, but not its age. */
const STARTED_AT_KEY = `${STORAGE_PREFIX}activityStartedAt`;

/** By default an ended activity would stay on the Lock Screen for hours. */
const endAtOnce = (activities: Pick<LiveActivity<never>, 'end'>[]): Promise<unknown> =>
  Promise.all(activities.map((activity) => activity.end('immediate')));

/** Keeps exactly one Live Activity while a timer runs. */
export function liveActivity({ clock, foreground, storage }: DisplayServices): Display {
  const activities = createLiveActivity('SweephandActivity', liveActivityLayout);

  async function isYoung(): Promise<boolean> {
    const [startedAt] = await storage.read([STARTED_AT_KEY]);
    return clock.now() - Number(startedAt) < RENEWAL_AGE;
  }

  return async (state) => {
    const view = timerViewOf(state, clock.now(), clock.local());
    const found = activities.getInstances();
    await endAtOnce(view.running ? found.slice(1) : found);
    if (!view.running) return;

    const [current] = found;
    const staleDate = new Date(view.end);
    await current?.update(view, staleDate);
    if (current && (await isYoung())) return;
    // Only an active app may start one. This runs again on its return to the foreground.
    if (!foreground.isActive()) return;

    // The old one ends second, so that a refusal leaves it standing.
    activities.start(view, view.url, staleDate);
    if (current) await endAtOnce([current]);
    await storage.write(STARTED_AT_KEY, String(clock.now()));
  };
}
