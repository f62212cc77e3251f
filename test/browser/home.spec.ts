import { pointAt, ringRadius } from '@/domain/dial/geometry';
import { aCategory, aPlanItem, aRecord, aRunningSession, iso } from '../rows';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';
import { atRest } from './front';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const rings = [work, study, aCategory('Errands', 5)];
const day = [
  ...rings,
  aRecord(study, '05:00', '07:00'),
  aRecord(work, '09:00', '11:30', { plannedEnd: iso('11:00') }),
  aRecord(study, '13:30', '14:09', { note: 'Chapter 4' }),
  aPlanItem(work, '18:00', 90),
];
const HINT = 'Drag clockwise along a ring, then let go';

/** Which of the hours on a ring's face lie inside a shape with this test id. */
async function hoursIn(page, testId, slot, hours) {
  const points = hours.map((hour) => pointAt(ringRadius(slot), hour * 30));
  const isInside = await page
    .getByTestId(testId)
    .evaluateAll(
      (shapes, all) => all.map((point) => shapes.some((shape) => shape.isPointInFill(point))),
      points,
    );
  return hours.filter((_, index) => isInside[index]);
}

const boxesOf = (locator) =>
  locator.evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));

test('the dial shows today’s records, overrun, gap and plan, and says them', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: day, time: '14:40' });
  await expect(app.text('5 h 9 m today · plan ends 19:30')).toBeVisible();
  expect(await hoursIn(page, 'record-arcs', 1, [8.9, 9.1, 10.9, 11.1])).toEqual([9.1, 10.9]);
  await expect(page.getByTestId('overrun-arcs')).toHaveCount(1);
  // The seam is at 06:40, 8 hours back, and cuts both the first record and the evening's plan.
  expect(await hoursIn(page, 'record-arcs', 2, [6.6, 6.8, 14, 14.2])).toEqual([6.8, 14]);
  expect(await hoursIn(page, 'plan-outline', 1, [17.9, 18.6, 18.8])).toEqual([18.6]);
  expect(await hoursIn(page, 'since-stop', 3, [14.1, 14.2, 14.6, 14.9])).toEqual([14.2, 14.6]);
  await expect(page.getByRole('img', { name: /^Clock dial/ })).toHaveAccessibleName(
    /Study from 13:30 to 14:09\. Planned next: Work from 18:00 to 19:30\.$/,
  );

  await app.setTime('15:00');
  await expect.poll(() => hoursIn(page, 'since-stop', 3, [14.9, 15.1])).toEqual([14.9]);
  expect(await hoursIn(page, 'record-arcs', 2, [6.8])).toEqual([]);
});

test('the arcs fade during a drag, and return when it is cancelled', async ({ app, page }) => {
  const opacity = () =>
    page
      .getByTestId('record-arcs')
      .first()
      .evaluate((arc: Element) => {
        let product = 1;
        for (let each = arc; each; each = each.parentElement)
          product *= Number(getComputedStyle(each).opacity);
        return product;
      });
  await app.open('/', { rows: day, time: '14:40' });
  const pointer = await app.holdSweep({ by: -45 });
  await expect.poll(opacity).toBeLessThan(0.5);
  await pointer.up();
  await expect.poll(opacity).toBe(1);
});

test('the hand covers no ring’s name, around 12 or around 6', async ({ app, page }) => {
  await app.open('/', { rows: rings });
  for (const time of ['11:40', '12:00', '12:20', '18:00']) {
    await app.setTime(time);
    await app.text(time).waitFor();
    await atRest(page);
    const [knob] = await boxesOf(page.getByTestId('knob'));
    const centre = (await app.dialPoints())(0, 0);
    const names = await boxesOf(page.getByTestId('dial').getByText(/^[A-Z]/));
    expect(
      names.map(({ y }) => y < centre.y === knob.y < centre.y),
      time,
    ).toEqual([false, false, false]);
  }
});

test('the hint goes for good once a timer has been started, also without a drag', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [...rings, aPlanItem(study, '10:00', 30)] });
  await expect(app.text(HINT)).toBeVisible();
  await expect(page.getByTestId(/seam|since-stop|-arcs/)).toHaveCount(0);
  await app.button('Start now').press('Enter');
  await app.button('Discard').press('Enter');
  await expect(page.getByTestId('dial')).toBeVisible();
  await expect(app.text(HINT)).toBeHidden();
});

for (const [width, height] of [
  [390, 844],
  [375, 667],
  [320, 568],
]) {
  test(`at ${width} × ${height} the chips never move, and one card at a time is in view under them`, async ({
    app,
    page,
  }) => {
    await app.resize({ width, height });
    const rows = [...rings, aPlanItem(study, '11:00', 60), aRunningSession(work, '10:00', '10:55')];
    const fixtures = page.getByTestId('dial').or(app.button(/^Start (Work|Study|Errands)/));
    await app.open('/', { rows, time: '11:10' });
    await app.button('Stop').press('Enter');
    await expectInSight(app.button('Move later'));
    await expect(app.button('Start now')).toBeHidden();
    await atRest(page);
    const places = await boxesOf(fixtures);

    await app.button('Keep the plan').click();
    await expectInSight(app.button('Start now'));
    await atRest(page);
    expect(await boxesOf(fixtures)).toEqual(places);

    await app.setTime('15:00');
    await expect(app.button('Start now')).toBeHidden();
    await atRest(page);
    expect(await boxesOf(fixtures)).toEqual(places);
  });
}

test('long names that begin alike show whole on their chips', async ({ app }) => {
  const names = ['Northwind Traders', 'Northwind Logistics', 'Northwind Cargo'];
  await app.open('/', { rows: names.map((name, index) => aCategory(name, index + 1)) });
  for (const name of names) {
    const label = app.button(`Start ${name}`).getByText(name);
    const isCut = (text) =>
      text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 1;
    await expect.poll(() => label.evaluate(isCut), name).toBe(false);
  }
});

test('a toast lies clear of the rings and the card, and gives way to a drag’s label', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: rings });
  await app.sweep({ slot: 3, by: 45 });
  await expect(app.button('Assign')).toBeVisible();
  const [toast] = await boxesOf(page.getByRole('status'));
  expect(toast.bottom).toBeLessThan((await page.getByTestId('dial').boundingBox()).y);
  await app.holdSweep({ by: 45 });
  await expect(page.getByRole('status')).toBeEmpty();
});

test('a long press on a chip puts another category on that ring', async ({ app, page }) => {
  const email = aCategory('Email', 1, { isActiveInSlot: false });
  await app.open('/', { rows: [...rings, email] });
  await app.button('Start Work').hover();
  await page.mouse.down();
  await expect(app.choice('Work')).toBeChecked();
  await page.mouse.up();
  await app.choice('Email').click();
  await expect(app.button('Start Email')).toBeVisible();
  await app.holdSweep({ by: 15 });
  await expect(app.text('Email · 30 m · ends 10:30')).toBeVisible();
});

test('on a tablet, today’s plan and records stand beside the dial', async ({ app, page }) => {
  const record = app.button('Study, 13:30–14:09, Chapter 4, 39 minutes');
  await app.open('/', { rows: day, time: '14:40' });
  await expect(record).toBeHidden();

  await app.resize({ width: 744, height: 1133 });
  await expectInSight(app.button('Work, 18:00–19:30, 1 hour 30 minutes'));
  await atRest(page);
  const [dial] = await boxesOf(page.getByTestId('dial'));
  expect((await record.boundingBox()).x).toBeGreaterThan(dial.right);
  await record.click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Chapter 4');
});
