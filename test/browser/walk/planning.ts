import { DAY, HOUR, MINUTE } from '@/core/time';
import { PHONE } from '../../../scripts/chromium';
import { discardTimer, goTo, NOTES, perhapsUndo, submit, typeInstant } from './forms';
import type { Errand, Walker } from './Walker';

export const SCOPE = /^This (one|and following)$/;

/** Playwright fixes a page's zone for good, so this changes what the page is told of it. */
const flyTo = (walker: Walker, timeZone: string) =>
  walker.act('leave and return', `in ${timeZone}`, async () => {
    await walker.app.setForeground(false);
    await walker.app.page.evaluate((zone) => {
      const { prototype } = Intl.DateTimeFormat;
      const { resolvedOptions } = prototype;
      prototype.resolvedOptions = function () {
        return { ...resolvedOptions.call(this), timeZone: zone };
      };
    }, timeZone);
    await walker.app.setForeground(true);
  });

export const PLANNING: Errand[] = [
  async function runASeries(walker) {
    const label = `Term ${walker.trail.length}`;
    const item = new RegExp(`${label}, `);
    await goTo(walker, 'Plan');
    await walker.tap(/^Show as a list$/);
    await walker.tap(/^Add to plan$/);
    await walker.type('Label', label);
    await typeInstant(walker, 'Start', walker.now + DAY);
    await walker.tap(/^Every week$/, '[role=switch]');
    await walker.type('Until', new Date(walker.now + 10 * DAY).toISOString().slice(0, 10));
    await walker.tap(/^Save$/);
    await walker.tap(/^(Carry on|Let it end)$/);

    if (!(await walker.tap(item))) return;
    await walker.type('Duration', String(walker.random.integer(61, 180)));
    await walker.tap(/^Save$/);
    await walker.tap(SCOPE);
    await perhapsUndo(walker);

    await walker.tap(item);
    if (walker.oneIn(2)) await walker.tap(/^Delete$/);
    else await submit(walker, () => walker.type('Label', walker.random.pick(NOTES)));
    await walker.tap(SCOPE);
    await perhapsUndo(walker);
  },
  async function oversleep(walker) {
    await discardTimer(walker);
    // Early next morning, so that the rest of the day has room to move.
    await walker.wait(DAY - (walker.now % DAY) + 5 * HOUR);
    await goTo(walker, 'Plan');
    for (const minutes of [-20, 40]) {
      await walker.tap(/^Add to plan$/);
      await typeInstant(walker, 'Start', walker.now + minutes * MINUTE);
      await walker.tap(/^Save$/);
    }
    await walker.tap(/^Start late$/);
    await walker.tap(/^Move later$/);
    await perhapsUndo(walker);
  },
  async function travel(walker) {
    await goTo(walker, 'Plan');
    await walker.tap(/^Add to plan$/);
    await typeInstant(walker, 'Start', walker.now + 3 * DAY);
    await walker.tap(/^Save$/);
    await flyTo(walker, walker.random.pick(['America/New_York', 'Asia/Kathmandu']));
    await walker.tap(/^Keep clock times$/);
    await perhapsUndo(walker);
    await flyTo(walker, PHONE.timezoneId);
    await walker.tap(/^Keep clock times$/);
  },
  async function setATarget(walker) {
    await goTo(walker, 'Dial');
    await walker.tap(/^Categories$/);
    await walker.tap(/^Edit /);
    await walker.tap(/^At (least|most)$/, '[role=radio]');
    for (const hours of [walker.random.pick(['0', '169', 'lots', '7,5']), '9']) {
      await walker.type('Hours a week', hours);
      await walker.tap(/^Save$/);
    }
  },
];
