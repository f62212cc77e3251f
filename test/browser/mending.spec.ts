import { aCategory, aRecord, iso } from '../rows';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const lesson = aRecord(study, '09:00', '10:00');
const report = aRecord(work, '10:30', '11:45', { plannedEnd: iso('11:15'), note: 'Report' });
const morning = { rows: [work, study, lesson, report], time: '12:00' };

const expectRecords = (app, labels) =>
  expect
    .poll(() => app.button(/planned/).evaluateAll((all) => all.map((row) => row.ariaLabel)))
    .toEqual(labels);

const LESSON = 'Study · 1 hour · 09:00–10:00 · planned 1 hour';
const REPORT = 'Work · 1 hour 15 minutes · 10:30–11:45 · planned 45 minutes · Report';

test('a tap on a gap offers all of it, however long, and the day is then whole', async ({
  app,
}) => {
  const rows = [
    work,
    study,
    aRecord(work, '05:00', '06:00:40'),
    aRecord(work, '09:10:20', '10:00'),
  ];
  await app.open('/history', { rows });
  await app.button('06:00–09:10 · 3 hours 9 minutes not recorded').click();
  await app.choice('Study').click();
  await expect(app.text('3 h 9 m 40 s')).toBeVisible();
  await app.button('Save').click();
  await expect(app.button(/^Study · .* · 06:00–09:10/)).toBeVisible();
  await expect(app.button(/not recorded/)).toHaveCount(0);
  await expect(app.text('5 h')).toBeVisible();
});

test('a gap’s form opens once for a double tap, and outlasts a reload', async ({ app, page }) => {
  await app.open('/history', morning);
  const gap = app.button(/^10:00–10:30/);
  await gap.dblclick({ delay: 50 });
  await expect(page).toHaveURL(/session\/new/);
  await page.goBack();
  await expect(page).toHaveURL(/history$/);

  await gap.click();
  await expect(page).toHaveURL(/session\/new/);
  await app.reload();
  await expect(page.getByLabel('Start time')).toHaveValue('10:00');
  await expect(page.getByLabel('Finish time')).toHaveValue('10:30');
});

test('Split offers the planned end, saves what was typed, and plans only the first part', async ({
  app,
  page,
}) => {
  await app.open('/history', morning);
  await app.button(REPORT).click();
  await page.getByLabel('Note').fill('Budget');
  await app.button('Split').click();
  await expect(page.getByLabel('Split at time')).toHaveValue('11:15');
  await page.getByRole('dialog').getByRole('radio', { name: 'Study' }).click();
  await app.button('Split in two').dblclick();
  await expectRecords(app, [
    'Study · 30 minutes · 11:15–11:45 · not planned',
    'Work · 45 minutes · 10:30–11:15 · planned 45 minutes · Budget',
    LESSON,
  ]);

  await app.button('Undo').click();
  await expectRecords(app, [REPORT, LESSON]);
});

test('a split that would leave under three minutes says which times will do', async ({
  app,
  page,
}) => {
  await app.open(`/session/${lesson.id}`, morning);
  await app.button('Split').click();
  await page.getByLabel('Split at time').fill('09:58');
  await expect(app.text(/^Choose a time from 09:03 to 09:57/)).toBeVisible();
  await expect(app.button('Split in two')).toBeDisabled();
  await page.getByLabel('Split at time').fill('09:57');
  await app.button('Split in two').click();
  await expect(app.text('Split at 09:57')).toBeVisible();
});

for (const [wayOut, records] of Object.entries({
  'Move start to 10:00': [
    'Work · 1 hour 45 minutes · 10:00–11:45 · planned 45 minutes · Report',
    LESSON,
  ],
  'Shorten Study to 09:00–09:30': [
    'Work · 2 hours 15 minutes · 09:30–11:45 · planned 45 minutes · Report',
    'Study · 30 minutes · 09:00–09:30 · planned 1 hour',
  ],
})) {
  test(`a refused overlap is mended by “${wayOut}”, with one Undo`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open('/history', morning);
    await app.button(REPORT).click();
    await page.getByLabel('Start time').fill('09:30');
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toHaveText('Overlaps 09:00–10:00 Study');
    await expectInSight(app.button(wayOut));
    await app.button(wayOut).click();
    await expectRecords(app, records);

    await app.button('Undo').click();
    await expectRecords(app, [REPORT, LESSON]);
  });
}

test('an interruption added in the middle of a record is taken out of it', async ({ app }) => {
  await app.open(`/session/new?start=${iso('09:20')}&end=${iso('09:35')}`, morning);
  await app.choice('Work').click();
  await app.button('Save').click();
  await app.button('Shorten Study to 09:00–09:20 and 09:35–10:00').click();
  await app.goToTab('History');
  await expectRecords(app, [
    REPORT,
    'Study · 25 minutes · 09:35–10:00 · not planned',
    'Work · 15 minutes · 09:20–09:35 · not planned',
    'Study · 20 minutes · 09:00–09:20 · planned 1 hour',
  ]);
});

test('an overlap that a merge left is mended in a tap, with no field changed', async ({ app }) => {
  await app.open('/history', {
    ...morning,
    rows: [work, study, lesson, aRecord(work, '09:40', '10:20')],
  });
  await app.button(/^Study/).click();
  await app.button('Move finish to 09:40').click();
  await expectRecords(app, [
    'Work · 40 minutes · 09:40–10:20 · planned 40 minutes',
    'Study · 40 minutes · 09:00–09:40 · planned 1 hour',
  ]);
});

test('at 00:40, changing only the start to 00:05 adds the 35 minutes just past', async ({
  app,
  page,
}) => {
  await app.open('/history', { rows: [work], time: '00:40' });
  await app.button('Add a past session').click();
  await expect(page.getByLabel('Start time')).toHaveValue('23:40');
  await page.getByLabel('Start time').fill('00:05');
  await app.button('Save').click();
  await expectRecords(app, ['Work · 35 minutes · 00:05–00:40 · not planned']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText('Today');
});

test('the finish follows the start’s date, and a record of over a day is asked about', async ({
  app,
  page,
}) => {
  const rows = [work, aRecord(work, '2026-10-12T09:00+01:00', '2026-10-12T12:00+01:00')];
  await app.open('/history', { rows });
  await app.button(/09:00–12:00/).click();
  await page.getByLabel('Start date').fill('2026-09-12');
  await app.button('Save').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText('Saturday 12 September 2026');

  await app.button('Work · 3 hours · 09:00–12:00 · planned 3 hours').click();
  await page.getByLabel('Finish date').fill('2026-09-13');
  await app.button('Save').click();
  await expect(app.text(/^This record would last 27\sh/)).toBeVisible();
  await app.button('Keep editing').click();
  await app.button('Save').click();
  await app.button('Save anyway').click();

  await app.button(/09:00–12:00 \+1/).click();
  await page.getByLabel('Note').fill('On call');
  await app.button('Save').click();
  await expect(app.button(/27 hours .* On call$/)).toBeVisible();
});
