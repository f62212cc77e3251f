import { pointAt, ringRadius } from '@/domain/dial/geometry';
import { aCategory } from '../rows';
import { expect, test } from './fixtures';
import { finger, mouse } from './pointers';

const rows = [aCategory('Deep work', 1), aCategory('Study', 2), aCategory('Errands', 5)];

for (const makePointer of [mouse, finger]) {
  test(`a 45° drag by ${makePointer.name} starts 90 minutes, and the arc spans them`, async ({
    app,
    page,
  }) => {
    await app.open('/', { rows, time: '14:07' });
    const pointer = await app.holdSweep({ from: 200, by: 45, pointer: await makePointer(page) });
    await expect(app.text('Deep work · 1 h 30 m · ends 15:37')).toBeVisible();
    await pointer.up();

    await expect(app.text('1 h 30 m left')).toBeVisible();
    // At 14:07 the hand stands at 63.5°.
    const probes = [63, 64, 108, 109].map((degrees) => pointAt(ringRadius(1), degrees));
    const isInArc = await page
      .getByTestId('planned-arc')
      .evaluate(
        (arc: SVGPathElement, points) => points.map((point) => arc.isPointInFill(point)),
        probes,
      );
    expect(isInArc).toEqual([false, true, true, false]);
  });
}

test('moving inward changes the activity, and the label says when that ends tomorrow', async ({
  app,
}) => {
  await app.open('/', { rows, time: '23:30' });
  const pointer = await app.holdSweep({ from: 345, by: 30 });
  await pointer.move((await app.dialPoints())(ringRadius(2), 15));
  await expect(app.text('Study · 1 h · ends 00:30 tomorrow')).toBeVisible();
});

const interruptions = {
  'going back past the start': ({ touch, onDial }) => touch.move(onDial(ringRadius(1), 290)),
  'moving to the centre': ({ touch, onDial }) => touch.move(onDial(5, 0)),
  'a second finger': ({ touch, onDial }) =>
    touch.down(onDial(ringRadius(1), 345), onDial(ringRadius(2), 90)),
  'leaving the foreground': async ({ app }) => {
    await app.setForeground(false);
    await app.setForeground(true);
  },
};

for (const [name, interrupt] of Object.entries(interruptions)) {
  test(`${name} cancels a drag`, async ({ app, page }) => {
    await app.open('/', { rows });
    const touch = await finger(page);
    await app.holdSweep({ by: 45, pointer: touch });
    await expect(app.text('Release to start')).toBeVisible();
    await interrupt({ app, touch, onDial: await app.dialPoints() });
    await expect(app.text('Release to start')).toBeHidden();
    await touch.up();

    await app.sweep({ slot: 5, by: 5, pointer: touch });
    await expect(app.text('10 m left')).toBeVisible();
  });
}

test('a touch that the system cancels starts nothing', async ({ app, page }) => {
  await app.open('/', { rows });
  const touch = await finger(page);
  await app.holdSweep({ by: 45, pointer: touch });
  await expect(app.text('Release to start')).toBeVisible();
  await touch.cancel();
  await expect(app.text('Drag clockwise along a ring, then let go')).toBeVisible();
});

test('a grey ring leads to a new category for its colour', async ({ app, page }) => {
  await app.open('/', { rows });
  await app.sweep({ slot: 4, by: 45 });
  await expect(page.getByRole('status')).toContainText('Assign a category to this colour');
  await app.button('Assign').click();
  await expect(app.choice('Colour 4')).toBeChecked();
  await page.getByRole('textbox', { name: 'Name' }).fill('Exercise');
  await app.button('Save').click();
  await app.button('Close').click();

  await app.sweep({ slot: 4, by: 45 });
  await expect(app.text('1 h 30 m left')).toBeVisible();
  await expect(app.text('Exercise')).toBeVisible();
});

test('a tap on a ring opens its start sheet, which remembers the last length', async ({
  app,
  page,
}) => {
  await app.open('/', { rows });
  const { x, y } = (await app.dialPoints())(ringRadius(2), 180);
  await page.touchscreen.tap(x, y);
  await expect(app.choice('Study')).toBeChecked();

  const duration = page.getByRole('textbox', { name: 'Duration' });
  await duration.fill('13 h');
  await app.button('Start').press('Enter');
  await expect(app.text('Choose a length from 5 minutes to 12 hours.')).toBeVisible();
  await duration.fill('1:10');
  await app.button('5 minutes longer').click();
  await app.button('Start').press('Enter');
  await expect(app.text('1 h 15 m left')).toBeVisible();

  await app.button('Discard').click();
  await app.button('Start Study').click();
  await expect(duration).toHaveValue('1 h 15 m');
});

test('the second half of a double tap on Start does not press what takes its place', async ({
  app,
}) => {
  await app.open('/', { rows });
  await app.button('Start Study').click();
  await app.button('Start').dblclick({ delay: 100 });
  await app.button(/^Extend/).click();
  await expect(app.text('45 m left')).toBeVisible();
});

test('a thumb that rolls a little has still tapped the ring', async ({ app, page }) => {
  await app.open('/', { rows });
  await app.sweep({ slot: 2, by: -2, pointer: await finger(page) });
  await expect(app.choice('Study')).toBeChecked();
});

test('the steppers go to the next five minutes from any typed length', async ({ app, page }) => {
  await app.open('/', { rows });
  await app.button('Start Study').click();
  const duration = page.getByRole('textbox', { name: 'Duration' });
  await duration.fill('47');
  await app.button('5 minutes shorter').click();
  await duration.press('Enter');
  await expect(app.text('45 m left')).toBeVisible();
});
