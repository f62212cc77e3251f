import { aCategory, aRecord, aRunningSession, iso } from '../rows';
import { expect, test } from './fixtures';
import { finger } from './pointers';
import { drawnHours, ribbonPoint, tapRibbon } from './ribbon';

const work = aCategory('Deep work', 1);
const study = aCategory('Study', 2);
const brief = aRecord(study, '08:00', '08:03', { plannedEnd: iso('08:15') });
const rows = [
  work,
  study,
  aRecord(work, '2027-01-01T09:00Z', '2027-01-01T13:00Z'),
  aRecord(work, '2027-01-04T09:00Z', '2027-01-04T11:30Z', { plannedEnd: iso('2027-01-04T11:00Z') }),
  aRecord(study, '2027-01-05T23:30Z', '2027-01-06T00:30Z'),
  brief,
];

test('a session from 23:30 to 00:30 is a half-hour block on each of the two days', async ({
  app,
  page,
}) => {
  await app.open('/', { rows });
  await app.goToTab('Statistics');
  await expect.poll(() => drawnHours(page, '2027-01-05', 'lived')).toEqual([[23.5, 24]]);
  expect(await drawnHours(page, '2027-01-06', 'lived')).toEqual([[0, 0.5]]);
  await expect(
    page.getByRole('img', { name: 'Tuesday 30 minutes, Wednesday 30 minutes' }),
  ).toBeVisible();
});

test('days, weeks and months each have their totals, and lead back to today', async ({
  app,
  page,
}) => {
  const total = page.getByTestId('actual-total');
  await app.open('/statistics', { rows, time: '2027-01-10T12:00Z' });
  await expect(app.text('4–10 January')).toBeVisible();
  await expect(total).toHaveText('3 h 33 m');
  await expect(page.getByLabel('Actual 3 hours 33 minutes · 18 minutes over')).toBeVisible();
  await expect(page.getByLabel('Planned 3 hours 15 minutes')).toBeVisible();
  await expect(page.getByRole('list', { name: 'By category' }).getByRole('listitem')).toHaveText([
    /Deep work2\sh\s30\sm of 2\sh.1\sh\s30\sm less than by now last week$/,
    /Study1\sh\s3\sm of 1\sh\s15\sm.1\sh\s3\sm more than by now last week$/,
  ]);

  await app.button('Previous week').click();
  await expect(app.text('28 December–3 January')).toBeVisible();
  await expect(total).toHaveText('4 h');

  await app.choice('Month').click();
  await expect(total).toHaveText('7 h 33 m');
  await app.button('Next week').click();
  await expect.poll(() => drawnHours(page, '2027-01-04', 'lived')).toEqual([[9, 11.5]]);

  await app.choice('Day').click();
  await expect(total).toHaveText('2 h 30 m');
  await app.reload();
  await expect(app.text('Monday 4 January')).toBeVisible();

  await app.button('Back to today').click();
  await expect(app.text('Nothing recorded in this range.')).toBeVisible();
  await expect(page).toHaveURL(/\/statistics\?range=day$/);
});

for (const [query, title] of [
  ['range=decade&date=2027-02-30', '4–10 January'],
  ['range=custom&from=1000-01-01&to=2999-12-31', 'All time'],
  ['range=month&date=soon&date=later', 'January 2027'],
  ['range=month&date=1000-01-01', 'January 1000'],
]) {
  test(`?${query} shows ${title}`, async ({ app }) => {
    await app.open(`/statistics?${query}`, { rows });
    await expect(app.text(title)).toBeVisible();
  });
}

test('a tap near a three-minute block opens its record, and the totals follow the edit', async ({
  app,
  page,
}) => {
  await app.open('/statistics?range=day', { rows });
  await page.getByTestId('ribbon').evaluate((ribbon) => ribbon.scrollIntoView({ block: 'center' }));
  await tapRibbon(page, '2027-01-07', 9);
  await expect(page).toHaveURL(new RegExp(`/session/${brief.id}$`));
  await page.getByLabel('Finish time').fill('08:45');
  await app.button('Save').click();
  await expect(page.getByTestId('actual-total')).toHaveText('45 m');
});

test('a tap in a past gap adds a session there, unlike one on running or coming time', async ({
  app,
  page,
}) => {
  await app.open('/statistics', {
    rows: [...rows, aRunningSession(work, '12:00', '18:00')],
    time: '16:00',
  });
  await tapRibbon(page, '2027-01-09', 10);
  await tapRibbon(page, '2027-01-07', 14);
  await tapRibbon(page, '2027-01-06', 18.5);
  await expect(page.getByLabel('Start date')).toHaveValue('2027-01-06');
  await expect(page.getByLabel('Start time')).toHaveValue('18:00');
  await app.button('Save').click();
  await expect.poll(() => drawnHours(page, '2027-01-06', 'lived')).toContainEqual([18, 19]);
});

test('a swipe that starts on a block scrolls the page and opens nothing', async ({ app, page }) => {
  await app.open('/statistics', { rows });
  const { x, y } = await ribbonPoint(page, '2027-01-04', 10);
  const touch = await finger(page);
  await touch.down({ x, y });
  for (const moved of [20, 60, 100, 140]) await touch.move({ x, y: y - moved });
  await touch.up();
  await expect.poll(async () => (await ribbonPoint(page, '2027-01-04', 10)).y).toBeLessThan(y - 50);
  await expect(page).toHaveURL(/\/statistics$/);
});

test('the list does the ribbon’s jobs by keyboard', async ({ app, page }) => {
  await app.open('/statistics', { rows });
  await app.button('Show as list').press('Enter');
  await app.button('Add a session, 08:03–10:00, 1 hour 57 minutes').press('Enter');
  await app.button('Save').press('Enter');
  await expect(app.button('Deep work, 08:03–10:00, 1 hour 57 minutes')).toBeVisible();

  await app.choice('Wednesday').press('Enter');
  await app.button('Study, 00:00–00:30, 30 minutes').press('Enter');
  await expect(page.getByLabel('Start time')).toHaveValue('23:30');
});
