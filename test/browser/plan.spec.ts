import { HOUR_HEIGHT } from '@/features/plan/grid/geometry';
import { aCategory, aPlanItem, aRunningSession } from '../rows';
import { expect, test } from './fixtures';
import { atRest } from './front';
import { gridPoints } from './planGrid';

const categories = [aCategory('Deep work', 1), aCategory('Study', 2), aCategory('Rest', 3)];
const [work, study, rest] = categories;

async function tapGrid(app, weekday, hour) {
  const { x, y } = (await gridPoints(app))(weekday, hour);
  await app.page.touchscreen.tap(x, y);
}

test('Start now runs an item’s category and duration, and the item shows it', async ({
  app,
  page,
}) => {
  await app.open('/plan', { rows: [...categories, aPlanItem(study, '10:00', 50)] });
  await app.button('Start now').click();
  await expect(page).toHaveURL(/\/timer$/);
  await expect(app.text('50 m left')).toBeVisible();

  await app.button('Hide timer').click();
  await expect(app.button('Study · 50 minutes left')).toBeVisible();
  await expect(app.button('Study, Thursday 10:00, 50 minutes, started')).toBeVisible();
  await expect(app.button('Start now')).toBeHidden();
});

test('an item’s editor starts it too, after offering to stop the running timer', async ({
  app,
  page,
}) => {
  const rows = [
    ...categories,
    aPlanItem(study, '10:10', 50),
    aRunningSession(work, '09:00', '10:30'),
  ];
  await app.open('/plan', { rows });
  await app.button(/^Study, Thursday/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Start now' }).click();
  await app.button('Stop and start').click();
  await expect(app.text('50 m left')).toBeVisible();
  await expect(app.text('Recorded 1 h of Deep work')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the now line breaks off for the names that it passes', async ({ app, page }) => {
  const items = [aPlanItem(study, '09:00', 90), aPlanItem(rest, '2027-01-08T09:00Z', 90)];
  await app.open('/plan', { rows: [...categories, ...items], time: '09:12' });
  async function pictureOf(name) {
    const box = await page.getByTestId('plan-grid').getByText(name).boundingBox();
    // The line's dot lies on the margin before the first letter.
    return page.screenshot({ clip: { ...box, x: box.x + 3, width: box.width - 3 } });
  }
  const pictures = async () => [await pictureOf('Study'), await pictureOf('Rest')];
  const crossed = await pictures();
  const lineTop = async () => (await page.getByTestId('now-line').boundingBox()).y;
  const before = await lineTop();
  await app.setTime('09:42');
  await expect.poll(lineTop).toBeCloseTo(before + HOUR_HEIGHT / 2, 0);
  expect(await pictures()).toEqual(crossed);
});

test('a tap adds an item, which the editor moves and deletes, each with Undo', async ({
  app,
  page,
}) => {
  await app.open('/plan', { rows: categories, time: '19:00' });
  await expect(app.text('Tap the grid to plan an activity.')).toBeVisible();
  await expect(page.getByTestId('now-line')).toBeInViewport();
  await tapGrid(app, 4, 20.2);
  await app.choice('Study').click();
  await app.choice('45 minutes').click();
  await app.button('Save').click();
  await expect(app.text('Tap the grid to plan an activity.')).toBeHidden();

  await app.button('Study, Friday 20:00, 45 minutes').click();
  await page.getByLabel('Start date').fill('2027-01-12');
  await page.getByLabel('Start time').fill('06:10');
  await app.button('Save').click();
  await expect(app.text('11–17 January')).toBeVisible();
  await expect(app.button('Study, Tuesday 06:10, 45 minutes')).toBeInViewport();
  await app.button('Undo').click();

  await app.button('Back to today').click();
  await app.button(/^Study, Friday/).click();
  await app.button('Delete').click();
  await expect(app.button(/^Study, Friday/)).toBeHidden();
  await app.button('Undo').click();
  await expect(app.button(/^Study, Friday/)).toBeVisible();
});

test('a timetable is entered once, repeated, and copied to the next week', async ({
  app,
  page,
}) => {
  await app.open('/plan', { rows: categories });
  const lectures = app.button(/^Deep work, (Monday|Wednesday|Friday) 09:00, 1 hour$/);
  await tapGrid(app, 0, 9);
  for (const name of ['Wednesday', 'Friday']) await page.getByRole('checkbox', { name }).check();
  await app.button('Save').click();
  await expect(lectures).toHaveCount(3);

  await app.button('Next week').click();
  await app.button('Copy 3 items from last week').click();
  await expect(lectures).toHaveCount(3);
  await app.button('Undo').click();
  await expect(lectures).toHaveCount(0);

  await app.button('Copy last week').click();
  await expect(app.text('Copied 3 items')).toBeVisible();
  await app.button('Copy last week').press('Enter');
  await expect(app.text('Last week’s items are already here')).toBeVisible();
  await expect(lectures).toHaveCount(3);
});

test('a length out of range and a missing category are explained, and nothing typed is lost', async ({
  app,
  page,
}) => {
  await app.open('/plan');
  await app.button('Add to plan').click();
  await expect(
    app.text('You have no categories yet. Name one here, or pick a suggestion.'),
  ).toBeVisible();
  await page.getByLabel('Start time').fill('11:20');
  const duration = page.getByRole('textbox', { name: 'Duration' });
  for (const typed of ['4', '721']) {
    await duration.fill(typed);
    await app.button('Save').click();
    await expect(app.text('Choose a length from 5 minutes to 12 hours.')).toBeVisible();
    await expect(duration).toHaveValue(typed);
  }

  await duration.fill('1h30');
  await app.button('Save').click();
  await expect(app.text('To save, name a category.')).toBeInViewport();
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await page.getByRole('textbox', { name: 'Category' }).fill(' Linear  algebra ');
  await app.button('Save').click();
  await expect(app.button('Linear algebra, Thursday 11:20, 1 hour 30 minutes')).toBeVisible();
});

test.describe('in New York, on the day that the clocks go forward', () => {
  test.use({ timezoneId: 'America/New_York', locale: 'en-US' });

  test('a tap on 09:00 is drawn at 09:00 and due at 13:00Z, and 02:30 is refused', async ({
    app,
    page,
  }) => {
    await app.open('/plan', { rows: categories, time: '2027-03-14T13:00Z' });
    await tapGrid(app, 6, 9);
    await app.button('Save').click();
    const item = app.button('Deep work, Sunday 9:00 AM, 1 hour');
    await atRest(page);
    expect((await item.boundingBox()).y).toBeCloseTo((await gridPoints(app))(6, 9).y + 1, 0);
    await expect(app.button('Start now')).toBeVisible();

    await item.click();
    await page.getByLabel('Start time').fill('02:30');
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toContainText('2:30 AM does not exist on March 14');
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  const rows = [
    ...categories,
    ...categories.map((category) => aPlanItem(category, '2027-01-05T10:00Z', 60)),
    ...[120, 90, 60, 45].map((minutes) => aPlanItem(work, '10:00', minutes)),
    aPlanItem(rest, '2027-01-08T23:55Z', 5),
    aPlanItem(study, '2027-01-10T22:00Z', 240),
  ];

  test('overlapping, crowded, very short and overnight items can all be tapped', async ({
    app,
  }) => {
    async function expectToOpen(name, hint) {
      await app.button(name).tap();
      await expect(app.choice(name.split(',')[0])).toBeChecked();
      await expect(app.text(hint)).toBeVisible();
      await app.button('Close').tap();
    }

    await app.open('/plan', { rows });
    for (const { name } of categories)
      await expectToOpen(`${name}, Tuesday 10:00, 1 hour`, 'Tuesday 5 January · 10:00–11:00');
    await app.button('2 more items on Thursday').tap();
    await expectToOpen('Deep work, Thursday 10:00, 45 minutes', 'Today · 10:00–10:45');
    await app.button('Show the whole week').tap();
    await expectToOpen('Rest, Friday 23:55, 5 minutes', 'Friday 8 January · 23:55–00:00 +1');
    await expectToOpen('Study, Sunday 22:00, 4 hours', 'Sunday 10 January · 22:00–02:00 +1');
    await app.button('Next week').tap();
    await expectToOpen('Study, Sunday 22:00, 4 hours', 'Sunday 10 January · 22:00–02:00 +1');
  });

  test('the list has every item, and leads to its editor', async ({ app, page }) => {
    await app.open('/plan', { rows });
    await app.button('Show as a list').click();
    await expect(page.getByRole('listitem')).toHaveCount(9);
    await app.button(/^Rest, .*Friday/).press('Enter');
    await app.button('Delete').press('Enter');
    await expect(page.getByRole('listitem')).toHaveCount(8);
  });
});

test('on the smallest phone, a timer, an offer and a target leave the grid three hours', async ({
  app,
  page,
}) => {
  const thesis = aCategory('Thesis', 3, { weeklyTarget: { bound: 'atLeast', minutes: 600 } });
  const rows = [work, thesis, aPlanItem(thesis, '09:00', 60), aPlanItem(work, '10:30', 60)];
  await app.resize({ width: 320, height: 568 });
  await app.open('/', { rows, time: '09:20' });
  await app.button('Start late').click();
  await app.goToTab('Plan');
  const hours = page.getByRole('group', { name: 'Hours of the day' });
  await expect
    .poll(async () => (await hours.boundingBox()).height)
    .toBeGreaterThan(3 * HOUR_HEIGHT);

  await app.button('Move later').click();
  await expect(app.text('at least 10 h')).toBeVisible();
  await expect(page.getByRole('navigation').getByText('Thesis')).toBeVisible();
});

test('a Japanese label, which has no spaces, wraps in its block', async ({ app }) => {
  const label = '線形代数の演習';
  await app.open('/plan', { rows: [...categories, aPlanItem(study, '11:00', 90, { label })] });
  const isCut = (text) =>
    text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 4;
  await expect.poll(() => app.text(label).evaluate(isCut)).toBe(false);
});
