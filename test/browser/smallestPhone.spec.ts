import { daysFrom } from '@/core/days';
import { LANGUAGES } from '@/i18n/languages';
import { NOTCH_AND_HOME_BAR } from '../../scripts/chromium';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';

const viewport = { width: 320, height: 568 };

for (const { code, region, table } of LANGUAGES) {
  test.describe(`in ${code}`, () => {
    test.use({ viewport, locale: `${code}-${region}` });

    test('the first launch needs no scroll, and the dial names every day whole', async ({
      app,
    }) => {
      await app.open();
      await app.resize(viewport, NOTCH_AND_HOME_BAR);
      const confirm = app.button(table()['starters.confirm']);
      await expectInSight(app.button(table()['sync.join.title']));
      await expectInSight(confirm);
      await confirm.click();

      for (const day of daysFrom('2027-01-22', 7)) {
        await app.setForeground(false);
        await app.setTime(`${day}T10:00Z`);
        await app.setForeground(true);
        const title = app.control('heading', new RegExp(day.slice(8)));
        expect(await title.evaluate((text) => text.scrollWidth - text.clientWidth), day).toBe(0);
      }
    });
  });
}
