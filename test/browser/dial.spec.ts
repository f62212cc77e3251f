import { pointAt, ringRadius } from '@/domain/dial/geometry';
import { aCategory, at } from '../rows';
import { expect, test } from './fixtures';
import { atRest } from './front';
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
    await atRest(page);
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
  'moving just inside the inner ring': ({ touch, onDial }) => touch.move(onDial(39, 345)),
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
  await expect(duration).toHaveValue(/^1\sh\s15\sm$/);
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

/** A touch that moves so many points clockwise, and lasts just so long however busy the machine. */
async function nudge(app, slot, points, heldMs) {
  const by = ((points / ringRadius(slot)) * 180) / Math.PI;
  await app.page.clock.pauseAt(at('10:01'));
  const touch = await app.holdSweep({ slot, by, pointer: await finger(app.page) });
  await app.page.clock.runFor(heldMs);
  await touch.up();
  await app.page.clock.resume();
}

for (const [slot, points] of [
  [2, -4],
  [2, 7],
  [5, 3],
  [5, 7],
]) {
  test(`a quick tap on ring ${slot} that slips ${points} points opens its start sheet`, async ({
    app,
  }) => {
    await app.open('/', { rows });
    await nudge(app, slot, points, 200);
    await expect(app.choice(rows.find((row) => row.slot === slot).name)).toBeChecked();
  });
}

for (const [slot, points, shown] of [
  [1, 7, '5 m left'],
  [5, 3, '5 m left'],
  [5, 4.5, '10 m left'],
] as const) {
  test(`a deliberate drag of ${points} points on ring ${slot} starts a timer`, async ({ app }) => {
    await app.open('/', { rows });
    await nudge(app, slot, points, 300);
    await expect(app.text(shown)).toBeVisible();
  });
}

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  for (const [clocks, time, label, degrees] of [
    ['forward', '2027-03-28T00:30Z', 'ends 03:00', 90],
    ['back', '2027-10-31T00:50Z', 'ends 02:20', 70],
  ] as const) {
    test(`the hand and the label agree as clocks go ${clocks}`, async ({ app, page }) => {
      await app.open('/', { rows, time });
      await app.holdSweep({ by: 15 });
      await expect(app.text(`Deep work · 30 m · ${label}`)).toBeVisible();
      await atRest(page);
      const knob = await page.getByTestId('knob').boundingBox();
      const { x, y } = (await app.dialPoints())(ringRadius(1), degrees);
      expect(Math.hypot(knob.x + knob.width / 2 - x, knob.y + knob.height / 2 - y)).toBeLessThan(1);
    });
  }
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
