import { aCategory, aPlanItem, aRecord, aRunningSession } from '../rows';
import { expect, test } from './fixtures';
import { gridPoints } from './planGrid';

const study = aCategory('Study', 2);

test('a name that holds a length is spoken as typed', async ({ app, page }) => {
  const swim = aCategory('Swim 400 m', 1);
  await app.open('/', { rows: [swim, aRunningSession(swim, '09:35', '10:05')] });
  await app.button('Stop').click();
  await expect(page.getByLabel('Recorded 25 minutes of Swim 400 m', { exact: true })).toHaveText(
    'Recorded 25 m of Swim 400 m',
  );
});

test('a length typed as 1.50 asks which is meant, and saves only then', async ({ app, page }) => {
  await app.open('/plan', { rows: [study] });
  await app.button('Add to plan').click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('1.50');
  await app.button('Save').click();
  await expect(
    page.getByRole('radiogroup', { name: 'Which length do you mean?' }).getByRole('radio'),
  ).toHaveText(['1 h 30 m', '1 h 50 m']);

  await app.choice('1 hour 50 minutes').click();
  await app.button('Save').click();
  await expect(app.button(/^Study, Thursday .*, 1 hour 50 minutes$/)).toBeVisible();
});

test('weeks from Sunday reach Statistics and the plan, with its repeats and copies', async ({
  app,
  page,
}) => {
  const rows = [
    study,
    aRecord(study, '2027-01-03T09:00Z', '2027-01-03T11:00Z'),
    aRecord(study, '08:00', '09:00'),
    aPlanItem(study, '2026-12-27T12:00Z', 30),
  ];
  await app.open('/statistics', { rows });
  await expect(page.getByTestId('actual-total')).toHaveText('1 h');
  await app.button('Settings').click();
  await app.button(/^Week starts on/).click();
  await app.choice('Sunday').click();
  await app.button('Back').click();
  await app.button('Close').click();
  await expect(app.text('3–9 January')).toBeVisible();
  await expect(page.getByTestId('actual-total')).toHaveText('3 h');

  await app.goToTab('Plan');
  await expect(app.button(/^Show only/).first()).toHaveAccessibleName('Show only Sunday 3');
  const { x, y } = (await gridPoints(app))(5, 11);
  await page.touchscreen.tap(x, y);
  await page.getByRole('checkbox', { name: 'Sunday' }).check();
  await app.button('Save').click();
  // Only what is still to come is copied.
  await app.setTime('2027-01-03T11:30Z');
  await app.button('Copy last week').click();
  for (const item of ['Friday 11:00, 1 hour', 'Sunday 11:00, 1 hour', 'Sunday 12:00, 30 minutes'])
    await expect(app.button(new RegExp(`^Study, ${item}`))).toBeVisible();
});
