import { daysFrom } from '@/core/days';
import { LANGUAGES } from '@/i18n/languages';
import { NOTCH_AND_HOME_BAR } from '../../scripts/chromium';
import { aCategory, aPlanItem, aRecord, aRunningSession } from '../rows';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';

const viewport = { width: 320, height: 568 };
const [work, study] = [aCategory('Work', 1), aCategory('Study', 2)];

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
      await expectInSight(app.button(table()['import.firstLaunch']));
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

    test('each offer under the dial can be taken without a scroll', async ({ app, page }) => {
      const rows = [
        work,
        study,
        aRunningSession(work, '10:00', '10:55'),
        aPlanItem(study, '11:00', 90),
      ];
      await app.open('/', { rows, time: '11:10' });
      await app.resize(viewport, NOTCH_AND_HOME_BAR);
      const [stop, start] = [
        app.button(table()['timer.stop']),
        app.button(table()['plan.startNow']),
      ];
      await stop.press('Enter');
      await expectInSight(app.button(table()['insights.shift.accept']));
      const toast = await page.getByRole('status').filter({ hasText: 'Work' }).boundingBox();
      expect(toast.y + toast.height).toBeLessThan((await page.getByTestId('dial').boundingBox()).y);
      const caption = await page
        .getByText(/12:30|0:30/)
        .first()
        .boundingBox();
      expect(toast.y + toast.height).toBeLessThanOrEqual(caption.y);

      await app.button(table()['insights.shift.decline']).press('Enter');
      await expectInSight(start);
      await start.press('Enter');
      await app.setTime('11:15');
      await stop.press('Enter');
      await expectInSight(app.button(table()['resume.named'].replace('{name}', 'Study')));
    });
  });
}

test('under large text, a record’s length leaves its name room for a whole word', async ({
  app,
}) => {
  const maths = aCategory('Mathematics', 1);
  await app.setTextSize(2);
  await app.page.setViewportSize(viewport);
  await app.open('/history', { rows: [maths, aRecord(maths, '08:00', '09:15')] });
  function lineCountOf(text) {
    const range = new Range();
    range.selectNodeContents(text);
    return range.getClientRects().length;
  }
  expect(await app.text('Mathematics').evaluate(lineCountOf)).toBe(1);
});

test('the start sheet says what it will start, and the timer when that ends', async ({ app }) => {
  await app.open('/', { rows: [work, study] });
  await app.resize(viewport, NOTCH_AND_HOME_BAR);
  await app.button('Start Study').click();
  await expectInSight(app.text('· ends 10:30').locator('..').getByText('Study'));
  await app.button('Start').click();
  await expectInSight(app.text('Ends 10:30'));
});
