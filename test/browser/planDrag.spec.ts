import { aCategory, aPlanItem, at } from '../rows';
import { expect, test } from './fixtures';
import { glide, gridPoints, heldLabel, pickUp } from './planGrid';
import { finger, mouse } from './pointers';

const study = aCategory('Study', 2);
const rows = [study, aPlanItem(study, '12:00', 90)];
const UNMOVED = 'Study, Thursday 12:00, 1 hour 30 minutes';

test.beforeEach(({ app }) => app.open('/plan', { rows }));

for (const makePointer of [finger, mouse]) {
  test(`a long press by ${makePointer.name} carries an item within and across days`, async ({
    app,
    page,
  }) => {
    const pointer = await makePointer(page);
    const point = await gridPoints(app);
    await pickUp(app, pointer, point(3, 12.5));
    await glide(pointer, point(3, 12.5), point(3, 14.7));
    await expect(heldLabel(app)).toHaveText('Study · Thu 14:15–15:45');
    await glide(pointer, point(3, 14.7), point(0, 9.5));
    await expect(heldLabel(app)).toHaveText('Study · Mon 09:00–10:30');
    await pointer.up();

    await expect(app.button('Study, Monday 09:00, 1 hour 30 minutes')).toBeVisible();
    expect((await gridPoints(app))(0, 0)).toEqual(point(0, 0));
    await app.button('Undo').click();
    await app.button(UNMOVED).tap();
    await expect(app.text('Edit plan item')).toBeVisible();
  });
}

test('a mouse need not wait for the long press, and its drop opens no editor', async ({
  app,
  page,
}) => {
  const pointer = await mouse(page);
  const point = await gridPoints(app);
  await app.button(UNMOVED).hover();
  await page.clock.pauseAt(at('10:01'));
  await pointer.down(point(3, 12.5));
  await glide(pointer, point(3, 12.5), point(3, 13));
  await pointer.up();
  await expect(app.text('Moved to Thursday 12:30')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a swipe that begins on an item scrolls the grid and moves nothing', async ({ app, page }) => {
  const touch = await finger(page);
  const point = await gridPoints(app);
  // With timers paused, a slow machine cannot turn the swipe into a long press.
  await page.clock.pauseAt(at('10:01'));
  await touch.down(point(3, 13));
  await glide(touch, point(3, 13), point(3, 10));
  await page.clock.runFor(1000);
  await expect(heldLabel(app)).toBeHidden();
  await touch.up();

  await expect.poll(async () => (await gridPoints(app))(3, 13).y).toBeLessThan(point(3, 11).y);
  await expect(app.button(UNMOVED)).toBeAttached();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('holding an item at an edge scrolls to that end of the day', async ({ app, page }) => {
  const touch = await finger(page);
  const start = (await gridPoints(app))(3, 12.1);
  await pickUp(app, touch, start);
  await glide(touch, start, { ...start, y: 800 });
  await expect(heldLabel(app)).toHaveText('Study · Thu 23:45–01:15 +1');
  await touch.move({ ...start, y: 100 });
  await expect(heldLabel(app)).toHaveText('Study · Thu 00:00–01:30');
  await touch.up();
  await expect(app.button(/^Study, Thursday 00:00/)).toBeInViewport();
});

test('a drag that the system, a second finger or another app cancels moves nothing', async ({
  app,
  page,
}) => {
  const touch = await finger(page);
  const point = await gridPoints(app);
  const interruptions = [
    () => touch.cancel(),
    async () => {
      await touch.down(point(4, 14), point(1, 9));
      await touch.up();
    },
    async () => {
      await app.setForeground(false);
      await app.setForeground(true);
      await touch.up();
    },
  ];
  for (const interrupt of interruptions) {
    await pickUp(app, touch, point(3, 12.5));
    await glide(touch, point(3, 12.5), point(4, 14));
    await expect(heldLabel(app)).toHaveText('Study · Fri 13:30–15:00');
    await interrupt();
    await expect(heldLabel(app)).toBeHidden();
    await expect(app.button(UNMOVED)).toBeVisible();
  }
});

test('a long press on an empty place carries a new item to the editor', async ({ app, page }) => {
  const touch = await finger(page);
  const point = await gridPoints(app);
  await pickUp(app, touch, point(1, 9.1));
  await glide(touch, point(1, 9.1), point(1, 9.85));
  await expect(heldLabel(app)).toHaveText('New plan item · Tue 09:45–10:45');
  await touch.up();
  await expect(page.getByLabel('Start time')).toHaveValue('09:45');
});
