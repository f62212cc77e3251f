import type { Unsubscribe } from '@/services/services';
import type { App } from './app';
import { runClock } from './clockStore';
import { followReminders } from './followReminders';
import { followTimerSurface } from './followTimerSurface';

/** What watches the stores for as long as the app is open. No action calls any of them. */
export const startFollowers = (app: App): Unsubscribe[] => [
  runClock(app.clock, app.services),
  followReminders(app),
  followTimerSurface(app),
];
