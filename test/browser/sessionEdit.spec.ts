import { aCategory, aRecord, aRunningSession, iso, nextId } from '../rows';
import { expect, test } from './fixtures';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const first = aRecord(study, '09:00', '10:00');
const second = aRecord(work, '10:30', '11:00');
const running = aRunningSession(work, '11:30', '12:30');
const morning = { rows: [work, study, first, second], time: '12:00' };
const withTimer = { ...morning, rows: [...morning.rows, running] };

test('an edit that leaves under three minutes is refused', async ({ app, page }) => {
  await app.open('/history', morning);
  await app.button(/09:00–10:00/).click();
  await page.getByLabel('Start time').fill('09:58');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Records must be at least 3 minutes.');

  await app.reload();
  await expect(page.getByLabel('Start time')).toHaveValue('09:00');
});

test('an edit into another record is refused, naming that record', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(`/session/${second.id}`, morning);
  await page.getByLabel('Start time').fill('09:30');
  await app.button('Save').click();
  await expect(app.text('Overlaps 09:00–10:00 Study')).toBeInViewport();
});

test('all four fields are saved, and the plan stays', async ({ app, page }) => {
  await app.open('/history', morning);
  await app.button(/09:00–10:00/).click();
  await app.choice('Work').click();
  await page.getByLabel('Start date').fill('2027-01-06');
  await page.getByLabel('Start time').fill('23:15');
  await page.getByLabel('Finish time').fill('01:00');
  await page.getByLabel('Note').fill(' <b>Night</b> shift ');
  await expect(app.text('1 h 45 m')).toBeVisible();
  await app.button('Save').click();

  const row =
    'Work · 1 hour 45 minutes · 23:15–01:00 +1 · 45 minutes on this day · planned 1 hour · <b>Night</b> shift';
  await expect(app.button(row)).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button(/^Study · .* · 09:00–10:00/)).toBeVisible();
});

test('leaving with unsaved changes asks first, also after a direct link', async ({ app, page }) => {
  await app.open(`/session/${first.id}`, morning);
  await page.getByLabel('Note').fill('Chapter 4');
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await expect(page.getByLabel('Note')).toHaveValue('Chapter 4');

  await app.button('Close').click();
  await app.button('Discard').click();
  await app.goToTab('History');
  await expect(app.button('Study · 1 hour · 09:00–10:00 · planned 1 hour')).toBeVisible();
});

test('a record is deleted by keyboard alone', async ({ app }) => {
  await app.open('/history', morning);
  await app.button(/10:30–11:00/).press('Enter');
  await app.button('Delete').press('Enter');
  await expect(app.text('Deleted 30 m of Work')).toBeVisible();
  await expect(app.button(/planned/)).toHaveText([/09:00–10:00/]);
});

test('a link to an unknown record says so, and leads to History', async ({ app }) => {
  await app.open(`/session/${nextId()}`, morning);
  await expect(app.text('No such record')).toBeVisible();
  await app.button('Go to History').click();
  await expect(app.button(/planned/)).toHaveCount(2);
});

test('a link to the running session opens the timer', async ({ app }) => {
  await app.open(`/session/${running.id}`, withTimer);
  await expect(app.text('30 m left')).toBeVisible();
});

test('a past session is added on another day, which is chosen once', async ({ app, page }) => {
  await app.open('/history', morning);
  await app.button('Add a past session').click();
  await app.choice('Study').click();
  await page.getByLabel('Start date').fill('2027-01-05');
  await page.getByLabel('Start time').fill('11:15');
  await app.button('Save').click();
  await expect(app.text('Tuesday 5 January')).toBeVisible();
  await expect(app.button('Study · 45 minutes · 11:15–12:00 · not planned')).toBeVisible();
});

test('a link fills a gap to the second', async ({ app }) => {
  const rows = [work, aRecord(work, '08:00', '08:30:40'), aRecord(work, '09:10:20', '09:30')];
  await app.open(`/session/new?start=${iso('08:30:40')}&end=${iso('09:10:20')}`, { rows });
  await app.button('Save').click();
  await expect(app.text('Added 39 m of Work')).toBeVisible();
  await app.goToTab('History');
  await expect(app.text('1 h 30 m')).toBeVisible();
});

test('with no category yet, adding a session leads through making one', async ({ app, page }) => {
  await app.open('/session/new?start=yesterday&end=2027-13-45T99:00Z');
  await app.button('Add category').click();
  await page.getByLabel('Name').fill('Piano');
  await app.button('Save').click();
  await app.button('Close').click();
  await app.button('Save').click();
  await expect(app.text('Added 1 h of Piano')).toBeVisible();
});

test('a running session’s category and start are corrected, and its plan stays', async ({
  app,
  page,
}) => {
  await app.open('/timer', withTimer);
  await app.button('Work, change category or start').click();
  await app.choice('Study').click();
  await page.getByLabel('Start time').fill('10:45');
  await app.button('Save').click();
  await expect(app.text('Overlaps 10:30–11:00 Work')).toBeVisible();

  await page.getByLabel('Start time').fill('11:00');
  await app.button('Save').click();
  await expect(app.button('Study, change category or start')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName('30 minutes left, 1 hour so far');
});

test('a forgotten timer is finished at a picked time', async ({ app, page }) => {
  await app.open('/timer', { ...withTimer, time: '2027-01-10T09:00Z' });
  await app.button('Pick a time').click();
  await expect(page.getByLabel('Finish date')).toHaveValue('2027-01-07');
  await page.getByLabel('Finish time').fill('11:00');
  await app.button('Save').click();
  await expect(app.text('The finish must be after the start.')).toBeVisible();

  await page.getByLabel('Finish time').fill('13:10');
  await app.button('Save').click();
  await expect(app.text('Recorded 1 h 40 m of Work')).toBeVisible();
  await app.button('View').click();
  await expect(page.getByRole('group', { name: 'Planned · 1 hour · 11:30–12:30' })).toBeVisible();
});

test('an added night shift ends on the next day without being told', async ({ app, page }) => {
  await app.open('/session/new', { rows: [aCategory('Ward', 1)] });
  await page.getByLabel('Start date').fill('2027-01-05');
  await page.getByLabel('Start time').fill('22:00');
  await page.getByLabel('Finish time').fill('06:00');
  await expect(page.getByLabel('Finish date')).toHaveValue('2027-01-06');
});
