import { HOUR, toIso } from '@/core/time';
import { aCategory, aRecord, at, iso } from '../rows';
import { expect, test } from './fixtures';
import { atRest } from './front';
import { finger, mouse } from './pointers';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const rows = [
  work,
  study,
  aRecord(work, '2027-01-06T23:30Z', '00:30', { unplanned: true }),
  aRecord(study, '07:00', '08:05', {
    plannedEnd: iso('08:00'),
    firstPlannedEnd: iso('07:30'),
    note: 'Résumé, second draft',
  }),
  aRecord(work, '09:00', '09:40', { note: 'Resume the budget' }),
];

function hourlyRecords(length) {
  const ago = (hours) => toIso(at('10:00') - hours * HOUR);
  const records = Array.from({ length }, (_, hour) =>
    aRecord(work, ago(hour + 1), ago(hour), { note: `Hour ${hour}` }),
  );
  return [work, ...records];
}

/** The clock runs, since animations and the list's scrolling keep time by it. */
async function openHistory(app, seed = rows) {
  await app.open('/history', { rows: seed });
  await app.page.clock.setSystemTime(at('10:00'));
}

const listed = (app) => app.button(/planned/);

/**
 * A browser measures each new row in a timer, and the test's clock runs timers one by one. Without
 * the rests, a slow machine would scroll past rows that the list has only guessed the height of.
 */
async function scrollDownTo(app, row) {
  for (let isMounted = false; !isMounted;) {
    isMounted = (await row.count()) > 0;
    const farthest = isMounted ? row : listed(app).last();
    await farthest.evaluate((each) => each.scrollIntoView({ block: 'center' }));
    await atRest(app.page);
  }
}

async function swipe(row, pointer, { x, y = 0 }) {
  const box = await row.boundingBox();
  const from = { x: box.x + box.width - 30, y: box.y + box.height / 2 };
  await pointer.down(from);
  for (let step = 1; step <= 8; step++)
    await pointer.move({ x: from.x + (x * step) / 8, y: from.y + (y * step) / 8 });
  return pointer;
}

test('records are listed newest first under their start date, with clipped day totals', async ({
  app,
  page,
}) => {
  await openHistory(app);
  await expect(page.getByRole('main')).toMatchAriaSnapshot(`
    - heading "Today"
    - group "2 hours 15 minutes in all"
    - button "Work · 40 minutes · 09:00–09:40 · planned 40 minutes · Resume the budget"
    - button "08:05–09:00 · 55 minutes not recorded"
    - button "Study · 1 hour 5 minutes · 07:00–08:05 · planned 1 hour (first 30 minutes) · Résumé, second draft"
    - button "00:30–07:00 · 6 hours 30 minutes not recorded"
    - button "Work, from yesterday until 00:30 · 30 minutes"
    - heading "Yesterday"
    - group "30 minutes in all"
    - button "Work · 1 hour · 23:30–00:30 +1 · 30 minutes on this day · not planned"
  `);
  await expect(app.text('planned 1 h (first 30 m)')).toBeVisible();

  await app.setTime('2027-01-08T10:00Z');
  await expect(app.text('Work, from Wednesday until 00:30')).toBeVisible();
});

test('records that overlap after a merge are both marked, until one is mended', async ({
  app,
  page,
}) => {
  await openHistory(app, [...rows, aRecord(study, '09:30', '09:55')]);
  await expect(app.text('Overlaps another record')).toHaveCount(2);
  await app.button(/09:30–09:55/).click();
  await expect(app.text('Overlaps 09:00–09:40 Work')).toBeVisible();
  await page.getByLabel('Start time').fill('09:40');
  await app.button('Save').click();
  await expect(app.button(/09:40–09:55/)).toBeVisible();
  await expect(app.text('Overlaps another record')).toHaveCount(0);
});

for (const makePointer of [finger, mouse]) {
  test(`a swipe by ${makePointer.name} deletes a record, and Undo brings it back`, async ({
    app,
    page,
  }) => {
    await openHistory(app);
    const row = app.button(/09:00–09:40/);
    const place = await row.boundingBox();
    await app.button(/07:00–08:05/).press('Enter');
    await app.button('Close').click();
    await atRest(page);
    await (await swipe(row, await makePointer(page), { x: -200 })).up();
    await expect(app.text('Deleted 40 m of Work')).toBeVisible();
    await expect(row).toBeHidden();
    await expect(app.text('1 h 35 m')).toBeVisible();

    await app.button('Undo').click();
    await expect.poll(() => row.boundingBox()).toEqual(place);
  });
}

test('two rows swiped away in a row come back with one Undo', async ({ app, page }) => {
  await openHistory(app);
  await expect(listed(app)).toHaveCount(3);
  for (const left of [2, 1]) {
    await (await swipe(listed(app).first(), await mouse(page), { x: -200 })).up();
    await expect(listed(app)).toHaveCount(left);
  }
  await expect(app.text('Deleted 2 records')).toBeVisible();
  await app.button('Undo').click();
  await expect(listed(app)).toHaveCount(3);
});

test('only the time past the planned end is hatched, however the start was corrected', async ({
  app,
}) => {
  await openHistory(app, [
    work,
    aRecord(work, '06:30', '08:00', { plannedStart: iso('07:00') }),
    aRecord(work, '08:20', '09:10', { plannedStart: iso('08:00'), plannedEnd: iso('09:00') }),
  ]);
  const hatching = 'svg:not(:has(circle))';
  await expect(app.button(/08:20–09:10/).locator(hatching)).toHaveCount(1);
  await expect(app.button(/06:30–08:00/).locator(hatching)).toHaveCount(0);
});

test('filtered to a category, + offers that one', async ({ app }) => {
  await openHistory(app);
  await app.button('Search and filter').click();
  await app.choice('Study').click();
  await app.button('Add a past session').click();
  await app.button('Save').click();
  await expect(app.text('Added 20 m of Study')).toBeVisible();
});

test('a short, cancelled or slanting swipe deletes nothing', async ({ app, page }) => {
  await openHistory(app);
  const row = app.button(/09:00–09:40/);
  const place = await row.boundingBox();
  const touch = await finger(page);
  for (const [by, release] of [
    [{ x: -40 }, touch.up],
    [{ x: -200 }, touch.cancel],
    [{ x: -150, y: 300 }, touch.up],
  ] as const) {
    await swipe(row, touch, by);
    await release();
    await expect.poll(() => row.boundingBox()).toEqual(place);
  }
  await expect(listed(app)).toHaveCount(3);
});

test('notes are searched without case or accents, within the chosen category', async ({
  app,
  page,
}) => {
  await openHistory(app);
  await app.button('Search and filter').click();
  await expect(page.getByLabel('Search notes')).toBeFocused();
  await page.keyboard.type('RESUME');
  await expect(listed(app)).toHaveCount(2);
  await expect(app.text('1 h 45 m in all')).toBeVisible();

  await app.choice('Work').click();
  await expect(listed(app)).toHaveText([/Resume the budget/]);
  await expect(app.text('1 record')).toBeVisible();
  await expect(page.getByRole('group', { name: '40 minutes in all' })).toBeVisible();

  await page.getByLabel('Search notes').fill('draft');
  await expect(app.text('No records match.')).toBeVisible();
  await app.button('Show all records').click();
  await expect(listed(app)).toHaveCount(3);
});

test('a long history mounts few rows, and keeps its place behind an open record', async ({
  app,
  page,
}) => {
  const mounted = page.getByRole('button', { name: /planned/, includeHidden: true });
  const row = app.button(/Hour 300$/);
  await openHistory(app, hourlyRecords(3650));
  await scrollDownTo(app, row);
  await row.focus();
  const place = await row.boundingBox();
  await row.press('Enter');
  await page.getByLabel('Note').click();
  expect(await mounted.count()).toBeLessThan(60);
  await app.button('Close').click();
  await atRest(page);
  expect(await row.boundingBox()).toEqual(place);
  expect(await mounted.count()).toBeLessThan(60);
});

test('scrolling on past a row that an edit made shorter mounts few rows', async ({ app, page }) => {
  const note = 'Words for two lines. '.repeat(4);
  const row = app.button(/Words for two lines/);
  const lengthened = (each) => (each.note === 'Hour 80' ? { ...each, note } : each);
  await openHistory(app, hourlyRecords(150).map(lengthened));
  await scrollDownTo(app, row);
  await row.click();
  await page.getByLabel('Note').clear();
  await app.button('Save').click();
  await page.mouse.move(200, 400);
  // Slowly through where the row is unmounted, with the idle moments that the list waits for.
  for (const points of [550, 550, ...Array(15).fill(30)]) {
    await atRest(page);
    await page.mouse.wheel(0, points);
    await atRest(page);
    await page.evaluate('new Promise(requestIdleCallback)');
    expect(await listed(app).count()).toBeLessThan(45);
  }
});

test('a window that grows is filled with rows', async ({ app }) => {
  await app.resize({ width: 1024, height: 320 });
  await openHistory(app, hourlyRecords(60));
  await app.resize({ width: 1024, height: 1366 });
  await expect(app.button(/Hour 11$/)).toBeInViewport();
});

test('the Tab key walks through a long list in order, and out at either end', async ({
  app,
  page,
}) => {
  const hours = [...Array(40).keys()];
  async function walk(order, key) {
    const [first, ...rest] = order.map((hour) => app.button(new RegExp(`Hour ${hour}$`)));
    await first.focus();
    for (const row of rest) {
      await expect(row).toBeAttached();
      await page.keyboard.press(key);
      await expect(row).toBeFocused();
    }
    await page.keyboard.press(key);
  }
  await openHistory(app, hourlyRecords(hours.length));
  await walk(hours, 'Tab');
  await expect(page.getByRole('tab', { name: 'Dial' })).toBeFocused();
  await walk(hours.toReversed(), 'Shift+Tab');
  await expect(app.button('Add a past session')).toBeFocused();
});
