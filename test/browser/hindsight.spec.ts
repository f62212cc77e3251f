import { aCategory, aPlanItem, aRecord, iso } from '../rows';
import { expect, test } from './fixtures';
import { drawnBoxes, drawnHours } from './ribbon';

const work = aCategory('Deep work', 1);
const study = aCategory('Study', 2);
const anHourOfStudy = (day, end) =>
  aRecord(study, `${day}T09:00Z`, `${day}T${end}Z`, { plannedEnd: iso(`${day}T10:00Z`) });
const rows = [
  work,
  study,
  ...['28', '29', '30', '31'].map((day) => anHourOfStudy(`2026-12-${day}`, '10:20')),
  anHourOfStudy('2027-01-04', '10:45'),
  aPlanItem(work, '09:00', 60),
  aRecord(work, '09:05', '10:05'),
  aPlanItem(work, '11:00', 90),
  aRecord(work, '11:30', '12:30'),
  aPlanItem(study, '14:00', 60),
];

test('the plan is outlined above the lived week, and each item is counted once it is past', async ({
  app,
  page,
}) => {
  const figure = (name) => page.getByRole('group', { name, exact: true });
  await app.open('/statistics', { rows, time: '14:30' });
  for (const name of [
    'Kept 1',
    'Started late 1',
    'Skipped 0',
    'In your week plan 3 hours 30 minutes',
    'Outside the plan 1 hour 45 minutes',
  ])
    await expect(figure(name)).toBeVisible();
  await app.setTime('15:00');
  await expect(figure('Skipped 1')).toBeVisible();

  await expect(page.getByTestId('planned')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Show plan' }).click();
  await expect
    .poll(() => drawnHours(page, '2027-01-07', 'planned'))
    .toEqual([
      [9, 10],
      [11, 12.5],
      [14, 15],
    ]);
  const [outline] = await drawnBoxes(page, '2027-01-07', 'planned');
  const [block] = await drawnBoxes(page, '2027-01-07', 'lived');
  expect(outline.bottom).toBeLessThanOrEqual(block.top);

  await app.button('Show as list').click();
  await expect(page.getByLabel('Planned: Study, 14:00–15:00, 1 hour')).toBeVisible();
});

test('a category’s bar says how it usually runs, and a tap picks out one week', async ({
  app,
  page,
}) => {
  await app.open('/statistics', { rows, time: '16:00' });
  await expect(app.button(/^Study, .*usually 33% over$/)).toBeVisible();

  const chart = page.getByRole('img', { name: /last eight weeks, 4–10 January: / });
  const lastWeek = '28 December–3 January: typically 33% off in 4 sessions';
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await chart.locator('rect').first().tap();
  await expect(app.text(lastWeek)).toBeVisible();
  await expect(chart.locator('rect').first()).toHaveCSS('opacity', '1');
  await expect(chart.locator('rect').last()).toHaveCSS('opacity', '0.45');

  await chart.locator('rect').first().tap();
  await expect(app.text(lastWeek)).toBeHidden();

  await app.button('List the weeks').press('Enter');
  await expect(app.text(lastWeek)).toBeVisible();
  await expect(page.getByText(/: (no planned sessions|typically)/)).toHaveCount(8);
});

test('with no history there is no switch, no review and no Estimates', async ({ app, page }) => {
  await app.open('/statistics');
  await expect(app.text('Nothing recorded in this range.')).toBeVisible();
  await expect(page.getByRole('heading')).toHaveText(['Statistics', 'Seven days']);
  await expect(app.button('4–10 January, choose dates')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});
