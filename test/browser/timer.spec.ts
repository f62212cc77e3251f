import { aCategory, aPlanItem, aRunningSession } from '../rows';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';
import { atRest } from './front';
import { finger } from './pointers';

const work = aCategory('Deep work', 1);
const NO_RECORDS = 'No records yet – start one from the dial.';

test('stopping after two minutes records nothing, and says so', async ({ app }) => {
  await app.open('/', { rows: [work] });
  await app.sweep({ by: 45 });
  await app.setTime('10:02');
  await app.button('Stop').click();
  await expect(app.text('Under 3 minutes – not recorded')).toBeVisible();
  await app.goToTab('History');
  await expect(app.text(NO_RECORDS)).toBeVisible();
});

test('a ten-minute plan overruns, survives a reload, and is recorded beside its plan', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [work] });
  await app.sweep({ by: 5, pointer: await finger(page) });
  await expect(app.text('10 m left')).toBeVisible();
  await app.setTime('10:12');
  await expect(app.text('+2 m over')).toBeVisible();
  await app.reload();
  await expect(page.getByRole('timer')).toHaveAccessibleName('+2 minutes over, 12 minutes so far');

  await app.button('Stop').dblclick();
  await app.goToTab('History');
  await expect(app.text('10:00–10:12')).toBeVisible();
  await expect(app.text('planned 10 m')).toBeVisible();
  await expect(app.text('12 m').last()).toBeVisible();
});

test('the Dial shows a running session in its place, and other tabs lead back to it', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [work, aRunningSession(work, '09:50', '10:20')] });
  await expect(page.getByTestId('dial')).toHaveCount(0);
  await app.button(/^Extend/).click();
  await expect(app.text('35 m left')).toBeVisible();
  await expect(app.text('Planned (first 30 m)')).toBeVisible();

  await app.goToTab('History');
  await app.button('Deep work · 35 minutes left').click();
  await expect(page).toHaveURL(/\/timer$/);
});

test('from three minutes on, Discard asks first', async ({ app, page }) => {
  await app.open('/timer', { rows: [work, aRunningSession(work, '09:57', '10:20')] });
  await app.button('Discard').click();
  await app.button('Keep going').click();
  await expect(app.text('20 m left')).toBeVisible();

  await app.button('Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await app.goToTab('History');
  await expect(app.text(NO_RECORDS)).toBeVisible();
});

test('a timer forgotten over the weekend can be finished at its planned end', async ({ app }) => {
  const friday = aRunningSession(work, '2027-01-08T17:00Z', '2027-01-08T18:00Z');
  await app.open('/', { rows: [work, friday], time: '2027-01-11T09:00Z' });
  await expect(app.text('+63 h over')).toBeVisible();
  await expect(app.text('Fri 18:00')).toBeVisible();
  await app.button('Finished at planned end').click();
  await app.goToTab('History');
  await expect(app.text('17:00–18:00')).toBeVisible();
});

test('if the clock was set back, Stop asks for the length', async ({ app }) => {
  await app.open('/', { rows: [work, aRunningSession(work, '11:00', '11:30')] });
  await app.button('Stop').click();
  await app.choice('45 minutes').click();
  await app.button('Save').click();
  await expect(app.text('Recorded 45 m of Deep work')).toBeVisible();
});

test('shown at 61 minutes, then set back an hour, Stop asks and offers those 61', async ({
  app,
}) => {
  await app.open('/', { rows: [work, aRunningSession(work, '09:00', '10:00')], time: '10:01' });
  await expect(app.text('+1 m over')).toBeVisible();
  await app.setTime('09:01');
  await app.button('Stop').click();
  await expect(app.text('How long did it last?')).toBeVisible();
  await app.button('Save').click();
  await expect(app.text('Recorded 1 h 1 m of Deep work')).toBeVisible();
});

for (const [time, length] of [
  ['23:30', '1 h 30 m'],
  ['22:03', '3 m'],
  ['00:20', '2 h 20 m'],
]) {
  test(`started at 22:00:21, a picked finish of ${time} records ${length}`, async ({
    app,
    page,
  }) => {
    const rows = [work, aRunningSession(work, '22:00:21', '23:00:21')];
    await app.open('/', { rows, time: '2027-01-08T07:00Z' });
    await app.button('Pick a time').click();
    await page.getByLabel('Finish time').fill(time);
    await app.button('Save').click();
    await expect(app.text(`Recorded ${length} of Deep work`)).toBeVisible();
  });
}

test.describe('a 1 h timer after four days', () => {
  const forgotten = {
    rows: [work, aRunningSession(work, '09:00', '10:00')],
    time: '2027-01-11T09:00Z',
  };

  for (const [answers, length] of [
    [['Finished at planned end'], '1 h'],
    [['Pick a time', 'Save'], '1 h'],
    [['Record all 96 hours'], '96 h'],
  ]) {
    test(`asks at Stop, and “${answers[0]}” records ${length}`, async ({ app, page }) => {
      await app.open('/', forgotten);
      await app.button('Stop').click();
      for (const name of answers)
        await page.getByRole('dialog').getByRole('button', { name }).click();
      await expect(app.text(`Recorded ${length} of Deep work`)).toBeVisible();
    });
  }

  test('asks at a switch too, and then starts the other', async ({ app, page }) => {
    await app.open('/', { ...forgotten, rows: [...forgotten.rows, aCategory('Rest', 2)] });
    await app.button('Switch').click();
    await app.button('Switch to Rest').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Finished at' }).click();
    await expect(app.text('Recorded 1 h of Deep work')).toBeVisible();
    await expect(app.text('30 m left')).toBeVisible();
  });

  test('has dropped its ways to go on, and the plan item that it ran through', async ({ app }) => {
    const rest = aCategory('Rest', 2);
    const followedBy = { categoryId: rest.id, durationMin: 5, backMin: 60 };
    const timer = aRunningSession(work, '09:00', '10:00', { followedBy });
    const waysOn = app.button(/^(15 minutes from now|Start Rest 5 minutes)$/);
    await app.open('/', { rows: [work, rest, timer, aPlanItem(rest, '10:00', 15)], time: '10:20' });
    await expect(waysOn).toHaveCount(2);
    await expect(app.text('Leaves no time for Rest')).toBeVisible();

    await app.resize({ width: 320, height: 568 });
    await expectInSight(app.button('Switch'));

    await app.setTime('10:30');
    await expect(waysOn).toHaveText(['15 m from now']);

    await app.setTime(forgotten.time);
    await expect(waysOn).toHaveCount(0);
    await expect(app.text(/^(Runs|Leaves) /)).toHaveCount(0);
  });

  test('has every choice in view at 360 × 640, with a notch', async ({ app, page }) => {
    await app.open('/', forgotten);
    await app.resize({ width: 360, height: 640 });
    await expectInSight(page.getByRole('timer'));
    for (const name of ['Finished at planned end', 'Pick a time', 'Stop', 'Discard', 'Switch'])
      await expectInSight(app.button(name));
  });
});

test('Extend always adds 15, and from 15 m over “15 m from now” is offered too', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [work, aRunningSession(work, '09:00', '09:40')] });
  await expect(app.button('15 minutes from now')).toBeVisible();
  await atRest(page);
  const stopAt = await app.button('Stop').boundingBox();
  await app.button(/^Extend/).click();
  await expect(app.text('+5 m over')).toBeVisible();
  await expect(app.button('15 minutes from now')).toHaveCount(0);
  await expect.poll(() => app.button('Stop').boundingBox(), 'where Stop is').toEqual(stopAt);

  await app.setTime('10:15');
  await app.button('15 minutes from now').click();
  await expect(app.text('15 m left')).toBeVisible();
});

test('a session opens at the top, though the last one was scrolled to its end', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [work, aRunningSession(work, '09:50', '10:20')] });
  await app.resize({ width: 320, height: 568 });
  await atRest(page);
  const note = app.button('Add a note');
  const place = await note.boundingBox();
  await app.button('Discard').evaluate((button) => button.scrollIntoView());
  expect((await note.boundingBox()).y).toBeLessThan(place.y);

  await app.button('Stop').click();
  await app.button('Start Deep work').click();
  await app.button('Start').click();
  await atRest(page);
  expect(await note.boundingBox()).toEqual(place);
});

test('the last minute counts down in seconds', async ({ app, page }) => {
  await app.open('/', { rows: [work, aRunningSession(work, '09:36', '10:01')] });
  await expect(app.text('1 m left')).toBeVisible();
  await app.setTime('10:00:18');
  await expect(app.text('42 s left')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^42 seconds left/);
});

for (const path of ['/timer', '/no/such/page']) {
  test(`with nothing running, ${path} leads to the Dial`, async ({ app, page }) => {
    await app.open(path);
    await expect(page.getByTestId('dial')).toBeVisible();
  });
}

test('after midnight, a night shift’s timer still shows every button', async ({ app }) => {
  const night = aRunningSession(work, '2027-01-06T19:28Z', '07:28');
  await app.open('/', { rows: [work, night], time: '02:30' });
  await expect(app.text('19:28 yesterday')).toBeVisible();
  await expectInSight(app.button('Switch'));
});
