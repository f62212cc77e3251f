import { aCategory, aPlanItem, aRecord } from '../rows';
import { expect, test } from './fixtures';

const client = aCategory('Acme', 1, { weeklyTarget: { bound: 'atLeast', minutes: 180 } });
const study = aCategory('Study', 2);
const morning = aRecord(client, '08:00', '09:00');
const rows = [
  client,
  study,
  aRecord(client, '2026-08-03T09:00Z', '2026-08-03T11:00Z'),
  aRecord(client, '2026-10-01T09:00Z', '2026-10-01T13:00Z', { note: 'Audit' }),
  aRecord(study, '2026-11-10T09:00Z', '2026-11-10T09:30Z'),
  aRecord(client, '2026-12-31T22:45Z', '2027-01-01T01:00Z', { note: 'Release' }),
  aPlanItem(study, '13:00', 60),
  morning,
];

/** At a share of the chart's width and height. */
async function tapChart(page, name, across, down = 0.8) {
  const chart = page.getByRole('img', { name });
  await chart.locator('svg').waitFor();
  const { width, height } = await chart.boundingBox();
  await chart.tap({ position: { x: across * width, y: down * height } });
}

test('a client’s last quarter is picked by two dates, read on its page and shared alone', async ({
  app,
  page,
}) => {
  await app.open('/statistics', { rows });
  await app.button(/choose dates$/).click();
  await app.button('Two dates').click();
  await app.button('Previous month').click();
  await app.button(/^Thursday 31 December/).click();
  await app.button('Previous month').click();
  await app.button('Previous month').click();
  await app.button(/^Thursday 1 October/).click();
  await expect(page).toHaveURL(/range=custom&from=2026-10-01&to=2026-12-31$/);
  await expect(page.getByTestId('actual-total')).toHaveText('5 h 45 m');

  await app
    .button(/^Acme, 5 hours 15 minutes.*3 hours 15 minutes more than the range before/)
    .click();
  for (const name of [
    '5 hours 15 minutes · 5.25 hours · 2 records',
    '1 of 14 · weeks reached 3 hours',
    'Release, 1 hour 15 minutes',
  ])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Most on Thursday' })).toBeVisible();

  const download = page.waitForEvent('download');
  await app.button('Share as CSV').click();
  expect((await download).suggestedFilename()).toBe('sweephand-Acme-2026-10-01-to-2026-12-31.csv');

  await app.button('Previous range').click();
  await expect(page.getByTestId('category-total')).toHaveText('2 h');
  await app.button('Back').click();
  await expect(page.getByTestId('actual-total')).toHaveText('5 h 45 m');
});

test('taps lead from all time into a month, a day and a record', async ({ app, page }) => {
  const total = page.getByTestId('actual-total');
  await app.open('/statistics', { rows });
  await app.button(/choose dates$/).click();
  await app.button('All').click();
  await expect(total).toHaveText('9 h 45 m');

  await tapChart(page, 'Month by month', 5.5 / 6);
  await expect(page.getByTestId('trend').locator('g').first()).toHaveCSS('opacity', '0.45');
  await app.button(/^January 2027, 2 hours/).click();
  await expect(total).toHaveText('2 h');

  await tapChart(page, 'Day by day', 6.5 / 31);
  await expect(app.button(/^Today, 1 hour/)).toBeVisible();
  await tapChart(page, 'Day by day', 6.5 / 31);
  await expect(page).toHaveURL(/range=day&date=2027-01-07$/);

  await tapChart(page, 'hour by hour', 0.9, 0.2);
  await expect(page.getByLabel('Planned: Study, 13:00–14:00')).toBeVisible();
  await tapChart(page, 'hour by hour', 0.1);
  await app.button(/^Acme, 08:00–09:00/).click();
  await expect(page).toHaveURL(new RegExp(`/session/${morning.id}$`));
});

test('a jump to a date is still there after a visit to Plan', async ({ app, page }) => {
  await app.open('/statistics', { rows });
  await expect(app.button(/^Acme.*At least 3 hours a week · 2 hours to go$/)).toBeVisible();
  await app.button(/choose dates$/).click();
  await app.button(/^Friday 1 January/).click();
  await app.goToTab('Plan');
  await expect(page).toHaveURL(/plan$/);
  await app.goToTab('Statistics');
  await expect(page).toHaveURL(/statistics\?date=2027-01-01$/);
  await expect(page.getByTestId('actual-total')).toHaveText('2 h 15 m');
});
