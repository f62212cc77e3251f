import type { Page } from '@playwright/test';
import { DAY, SECOND } from '@/core/time';

/** The app's ticker waits a second at most. Any longer wait is held past the end of a test. */
const HOLD = { overMs: SECOND, forMs: 20 * DAY };

/** Left to real time, a toast would be gone sooner in a test on a slow machine. Set the clock first. */
export const holdLongTimers = (page: Page) =>
  page.addInitScript(({ overMs, forMs }) => {
    const { setTimeout: start, clearTimeout: clear } = globalThis;
    const held = new Map();
    Object.assign(globalThis, {
      setTimeout(run: (...values: unknown[]) => void, ms = 0, ...values: unknown[]) {
        const id = start(run, ms > overMs ? forMs : ms, ...values);
        if (ms > overMs) held.set(id, { leftMs: ms, fire: () => run(...values) });
        return id;
      },
      clearTimeout(id: number) {
        held.delete(id);
        clear(id);
      },
      runOutHeldTimers(ms: number) {
        for (const [id, timer] of [...held]) {
          if (!held.has(id) || (timer.leftMs -= ms) > 0) continue;
          clearTimeout(id);
          timer.fire();
        }
      },
    });
  }, HOLD);

/**
 * Fires the timers that would run out in so long. Playwright's clock is kept to short jumps: once
 * they add up to 2³¹ ms, or 25 days, it fires no timer after a reload.
 */
export async function runOutTimers(page: Page, ms: number) {
  await page.evaluate(`runOutHeldTimers(${ms})`);
  await page.clock.fastForward(Math.min(ms, HOLD.overMs));
}
