import type { Page } from '@playwright/test';
import { DAY, SECOND } from '@/core/time';

/** The app's ticker waits a second at most. Any longer wait is stretched past the end of a test. */
const STRETCH = { overMs: SECOND, times: 100, atMostMs: 20 * DAY };

/** Left to real time, a toast would be gone sooner in a test on a slow machine. Set the clock first. */
export const holdLongTimers = (page: Page) =>
  page.addInitScript(({ overMs, times, atMostMs }) => {
    globalThis.setTimeout = new Proxy(setTimeout, {
      apply(start, _, [run, ms, ...values]) {
        return start(run, ms > overMs ? Math.min(ms * times, atMostMs) : ms, ...values);
      },
    });
  }, STRETCH);

/** Fires the timers that would run out in so long. */
export const runOutTimers = (page: Page, ms: number) => page.clock.fastForward(ms * STRETCH.times);
