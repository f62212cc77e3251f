import { addDays } from '@/core/days';
import { aCategory, aPlanItem, aRecord, nextId } from '../rows';
import { expect, test } from './fixtures';
import { glide, gridPoints, pickUp } from './planGrid';
import { finger } from './pointers';
import { arriveFrom, storedRows } from './store';

const [work, study] = [aCategory('Work', 1), aCategory('Study', 2)];

/** Algebra on so many Fridays at 09:00. */
function fridays(first, count) {
  const id = nextId();
  return Array.from({ length: count }, (_, week) => {
    const day = addDays(first, 7 * week);
    return aPlanItem(study, `${day}T09:00Z`, 60, {
      label: 'Algebra',
      series: { id, day, weekdays: [4] },
    });
  });
}

/** The stored items in order, each as its start in UTC and its length. */
async function storedTimes(page) {
  const items = (await storedRows(page)).filter((row) => 'durationMin' in row);
  return items
    .map(({ start, durationMin }) => `${start.slice(0, 16)} ${durationMin}`)
    .sort()
    .map((text) => text.slice(11));
}

const expectStored = (page, ...runs) =>
  expect
    .poll(() => storedTimes(page))
    .toEqual(runs.flatMap(([count, text]) => Array(count).fill(text)));

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a lecture on two days for 14 weeks is one form, and is moved from week 6 on in one edit', async ({
    app,
    page,
  }) => {
    await app.open('/plan', { rows: [study] });
    await app.button('Add to plan').click();
    await page.getByRole('textbox', { name: 'Label' }).fill(' Algebra ');
    await page.getByLabel('Start date').fill('2027-01-11');
    await page.getByLabel('Start time').fill('09:00');
    await page.getByRole('checkbox', { name: 'Wednesday' }).check();
    await page.getByRole('switch', { name: 'Every week' }).click();
    await page.getByLabel('Until').fill('2028-01-12');
    await app.button('Save').click();
    await expect(app.text('An item can repeat for up to a year.')).toBeVisible();
    await page.getByLabel('Until').fill('2027-04-18');
    await expect(app.text('14 weeks')).toBeVisible();
    await app.button('Save').click();
    await expectStored(page, [22, '08:00 60'], [6, '07:00 60']);

    for (let week = 1; week < 6; week++) await app.button('Next week').click();
    await app.button('Study, Algebra, Monday 09:00, 1 hour').click();
    await expect(page.getByRole('switch', { name: 'Every week' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Wednesday' })).toBeChecked();
    await expect(page.getByLabel('Until')).toHaveValue('2027-04-14');
    await page.getByLabel('Start time').fill('11:00');
    await app.button('Save').click();
    await app.button('Cancel').click();
    await app.button('Save').click();
    await app.button('This and following').click();
    await expectStored(page, [10, '08:00 60'], [12, '10:00 60'], [6, '09:00 60']);
    await app.button('Undo').click();
    await expectStored(page, [22, '08:00 60'], [6, '07:00 60']);
  });
});

test('a drag and a deletion ask which ones are meant', async ({ app, page }) => {
  await app.open('/plan', { rows: [study, ...fridays('2027-01-01', 6)] });
  const touch = await finger(page);
  async function drag(from, to, answer) {
    const point = await gridPoints(app);
    await pickUp(app, touch, point(4, from + 0.5));
    await glide(touch, point(4, from + 0.5), point(4, to + 0.5));
    await touch.up();
    await app.button(answer).click();
  }

  await drag(9, 12, 'Cancel');
  await drag(9, 10, 'This and following');
  await drag(10, 11, 'This one');
  await expectStored(page, [1, '09:00 60'], [1, '11:00 60'], [4, '10:00 60']);

  await app.button(/^Study, Algebra, Friday 11:00/).click();
  await app.button('Delete').click();
  await app.button('This and following').click();
  await expect(app.text('Deleted 5 items from the plan')).toBeVisible();
  await expectStored(page, [1, '09:00 60']);
  await app.button('Undo').click();
  await expectStored(page, [1, '09:00 60'], [1, '11:00 60'], [4, '10:00 60']);
});

test('a series in its last two weeks is carried on, or let end', async ({ app, page }) => {
  await app.open('/plan', { rows: [study, ...fridays('2027-01-01', 3)] });
  await app.button('Carry on').click();
  await expect(app.text('Carried on until 9 April')).toBeVisible();
  await expectStored(page, [13, '09:00 60'], [2, '08:00 60']);
  await app.button('Undo').click();
  await app.button('Let it end').click();
  await expect(app.button('Carry on')).toBeHidden();
  await expectStored(page, [3, '09:00 60']);
});

test('series that end together are one card, and a sheet chooses among them', async ({
  app,
  page,
}) => {
  const lectures = fridays('2027-01-01', 3);
  const shifts = fridays('2027-01-01', 3).map((item) => ({
    ...item,
    categoryId: work.id,
    label: 'Café',
  }));
  await app.open('/plan', { rows: [work, study, ...lectures, ...shifts] });
  await expect(app.text('Algebra and 1 more')).toBeVisible();
  await app.button('Carry on').click();
  await page.getByRole('switch', { name: 'Algebra' }).press('Enter');
  await app.button('Save').press('Enter');
  await expect(app.text('Carried on until 9 April')).toBeVisible();
  await expect(app.button('Carry on')).toBeHidden();
  const countOf = async (label) =>
    (await storedRows(page)).filter((row) => row.label === label).length;
  await expect.poll(() => Promise.all(['Algebra', 'Café'].map(countOf))).toEqual([3, 15]);
});

test('the list opens at today, below a full week so far', async ({ app, page }) => {
  const items = [4, 5, 6, 7, 8].flatMap((date) =>
    [11, 12, 13, 14, 15].map((hour) => aPlanItem(study, `2027-01-0${date}T${hour}:00Z`, 60)),
  );
  await app.open('/plan', { rows: [study, ...items] });
  await app.button('Show as a list').click();
  await expect(page.getByRole('list', { name: 'Today' })).toBeInViewport({ ratio: 1 });
});

test('one tap gives a series the time and length that were really kept', async ({ app, page }) => {
  const items = fridays('2026-12-11', 8);
  const records = items
    .slice(0, 3)
    .map(({ series: { day } }) => aRecord(study, `${day}T09:20Z`, `${day}T10:35Z`));
  await app.open('/plan', { rows: [study, ...items, ...records] });
  await app.button(/^Study, Algebra/).click();
  await expect(
    app.text('Lately this has begun at 09:20 and taken 1 hour 15 minutes.'),
  ).toBeVisible();
  await app.button('Plan it that way').click();
  await expectStored(page, [4, '09:00 60'], [4, '09:20 75']);
});

test('what happened stands beside what was planned, and the list says it in words', async ({
  app,
  page,
}) => {
  const rows = [
    aPlanItem(study, '2027-01-04T09:00Z', 60),
    aRecord(study, '2027-01-04T09:30Z', '2027-01-04T10:30Z'),
    aPlanItem(study, '2027-01-05T09:00Z', 60),
    aRecord(work, '2027-01-05T08:45Z', '2027-01-05T10:00Z'),
  ];
  await app.open('/plan', { rows: [work, study, ...rows] });
  const planned = await app.button(/^Study, Monday/).boundingBox();
  const actual = await page.getByTestId('record-bar').first().boundingBox();
  expect(actual.x).toBeGreaterThan(planned.x + planned.width);
  expect(actual.y - 1).toBeCloseTo((await gridPoints(app))(0, 9.5).y, 0);
  expect(actual.height).toBeCloseTo(planned.height, 0);

  await app.button('Show as a list').click();
  await expect(
    app.button('Study, 09:00–10:00, Monday, 1 hour, Started late, 09:30–10:30'),
  ).toBeVisible();
  await expect(app.text('Skipped · Work 08:45–10:00')).toBeVisible();
});

test('a weekly target is set in the category’s sheet, and the plan shows how the week stands', async ({
  app,
  page,
}) => {
  await app.open('/', {
    rows: [study, aRecord(study, '07:00', '09:00'), aPlanItem(study, '15:00', 90)],
  });
  await app.button('Categories').click();
  await app.button('Edit Study').click();
  await app.choice('At least').click();
  await page.getByRole('textbox', { name: 'Hours a week' }).fill('169');
  await app.button('Save').click();
  await expect(app.text('Enter up to 168 hours, such as 9 or 7:30.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Hours a week' }).fill('9');
  await app.button('Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.button(/^(Close|Back)$/).click();
  await app.goToTab('Plan');
  const name = 'Study, at least 9 hours, 2 hours done, 1 hour 30 minutes still planned';
  await expect(page.getByRole('group', { name })).toBeVisible();
});

test('a morning timetable copied at 21:00 by a double tap is in view, and can be undone', async ({
  app,
}) => {
  const rows = [study, aPlanItem(study, '2027-01-01T08:00Z', 60)];
  await app.open('/plan', { rows, time: '21:00' });
  await app.button('Copy last week').dblclick();
  await expect(app.button('Study, Friday 08:00, 1 hour')).toBeInViewport({ ratio: 1 });
  await app.button('Undo').click();
  await expect(app.button(/^Study, Friday/)).toBeHidden();
});

test.describe('on landing in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the offer is the dial’s one card, and moves no chip', async ({ app, page }) => {
    await app.open('/', { rows: [study, ...fridays('2027-01-08', 4)] });
    const before = await app.button('Start Study').boundingBox();
    await arriveFrom(page, 'Europe/London');
    await expect(app.button('Keep clock times')).toBeVisible();
    await expect.poll(() => app.button('Start Study').boundingBox()).toEqual(before);
  });

  test('the plan keeps its clock times in one tap, with Undo', async ({ app, page }) => {
    await app.open('/plan', { rows: [study, ...fridays('2027-01-08', 4)] });
    await arriveFrom(page, 'Europe/London');
    await app.button('Keep clock times').click();
    await expect(app.button('Study, Algebra, Friday 09:00, 1 hour')).toBeAttached();
    await app.button('Undo').click();
    await expect(app.button('Study, Algebra, Friday 04:00, 1 hour')).toBeAttached();
    await expect(app.button('Keep clock times')).toBeHidden();
  });
});
