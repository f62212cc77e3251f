import { aCategory, aRunningSession } from '../rows';
import { expect, test } from './fixtures';
import { atRest } from './front';

const work = aCategory('Work', 1);
const rows = [work, aRunningSession(work, '09:30', '10:30')];
const toggle = ({ page }) => page.getByRole('switch', { name: '5 minutes before' });

/** What moves, where, the control that sets it off, and a part to watch. */
const MOTIONS = [
  ['a sheet', '/timer', (app) => app.button(/change category/), (app) => app.button('Save')],
  ['a dialog', '/timer', (app) => app.button('Discard'), (app) => app.button('Keep going')],
  ['a toast', '/', (app) => app.button('Stop'), (app) => app.button('View')],
  ['a switch', '/settings', toggle, (app) => toggle(app).locator('div').last()],
] as const;

for (const [name, path, control, part] of MOTIONS) {
  for (const isReduced of [false, true]) {
    const title = isReduced ? `with reduced motion ${name} is in place at once` : `${name} glides`;
    test(title, async ({ app, page }) => {
      await page.emulateMedia({ reducedMotion: isReduced ? 'reduce' : 'no-preference' });
      await app.open(path, { rows });
      await control(app).press('Enter');
      // While the clock stands still, an animation stays on its first frame.
      await atRest(page);
      const firstPlace = await part(app).boundingBox();
      await app.setTime('10:00:01');
      await atRest(page);
      const lastPlace = expect.poll(() => part(app).boundingBox());
      await (isReduced ? lastPlace : lastPlace.not).toEqual(firstPlace);
    });
  }
}
