import { aCategory, aPlanItem, aRecord, aRunningSession, iso } from '../rows';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const planned = [work, study, aPlanItem(study, '11:00', 60), aPlanItem(work, '15:00', 90)];
const slowHours = [1, 2, 3, 4, 5].map((day) =>
  aRecord(study, `2027-01-0${day}T09:00Z`, `2027-01-0${day}T10:20Z`, {
    plannedEnd: iso(`2027-01-0${day}T10:00Z`),
  }),
);
const HABIT = 'Your 1 h of Study usually takes 1 h 20 m';

test('a drag shows the likely finish, and still starts what was dragged', async ({ app, page }) => {
  await app.open('/', { rows: [work, study, ...slowHours] });
  await app.button('Start Study').click();
  await app.choice('1 hour').click();
  await expect(app.text(HABIT)).toBeVisible();
  await app.button('Close').click();

  const pointer = await app.holdSweep({ slot: 2, by: 30 });
  await expect(app.text(HABIT)).toBeVisible();
  await expect(page.getByTestId('likely-arc')).toBeVisible();
  await pointer.up();
  await expect(app.text('1 h left')).toBeVisible();
});

test('with too little history and no plan, a drag foresees nothing', async ({ app, page }) => {
  await app.open('/', { rows: [work, study, ...slowHours.slice(1)] });
  await app.holdSweep({ slot: 2, by: 30 });
  await expect(app.text('Release to start')).toBeVisible();
  await expect(page.getByTestId('likely-arc')).toHaveCount(0);
});

test('the Dial outlines today’s coming items, names the next, and starts it when due', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: planned });
  await expect(page.getByTestId('plan-outline')).toHaveCount(2);
  await expect(app.text('Next: Study at 11:00')).toBeVisible();
  await expect(app.button('Start now')).toBeHidden();

  await app.setTime('10:45');
  await app.button('Start now').click();
  await expect(app.text('1 h left')).toBeVisible();
});

test('a drag, an Extend and an overrun each say how far they run into the next item', async ({
  app,
}) => {
  await app.open('/', { rows: planned });
  const pointer = await app.holdSweep({ by: 40 });
  await expect(app.text('Runs 20 m into Study')).toBeVisible();
  await pointer.up();
  await app.button(/^Extend/).click();
  await expect(app.text('Runs 35 m into Study')).toBeVisible();
  await app.setTime('11:50');
  await expect(app.text('Runs 50 m into Study')).toBeVisible();
});

test('after such a Stop the rest of today can move later, and the offer returns with Undo until it is declined', async ({
  app,
  page,
}) => {
  await app.open('/', {
    rows: [...planned, aRunningSession(work, '10:00', '10:55')],
    time: '11:10',
  });
  await app.button('Stop').press('Enter');
  await expect(app.text('Move the rest of today 10 m later?')).toBeVisible();
  await app.button('Move later').click();
  await expect(app.text('11:10 · 1 h')).toBeVisible();

  await app.button('Undo').click();
  await expect(app.button('Move later')).toBeVisible();
  await app.button('Keep the plan').press('Enter');
  await expect(app.text('11:00 · 1 h')).toBeVisible();
  await app.reload();
  await expect(app.button('Start now')).toBeVisible();
  await expect(app.button('Move later')).toBeHidden();
});

for (const size of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`at ${size.width} wide, a late start’s offer is in sight on the timer and every tab`, async ({
    app,
  }) => {
    await app.open('/plan', { rows: planned, time: '11:25' });
    await app.resize(size);
    await app.button('Start late').press('Enter');
    for (const name of ['Move later', 'Stop', 'Switch']) await expectInSight(app.button(name));

    await app.button(/^Hide/).click();
    for (const tab of ['History', 'Statistics', 'Dial', 'Plan'] as const) {
      await app.goToTab(tab);
      await expect(app.button('Move later')).toBeInViewport({ ratio: 1 });
      await app.button('Move later').click({ trial: true });
    }
    await app.button('Move later').press('Enter');
    await expect(app.text('Moved the rest of today 25 m later')).toBeVisible();
    await expect(app.button('Move later')).toBeHidden();
  });
}
