import { aCategory, aRecord, aRunningSession, iso } from '../rows';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';
import { storedRows } from './store';

const NAMES = 'Work Study Rest Calls Exercise Errands Email Reading Cooking Travel Music Garden';
const categories = NAMES.split(' ').map((name, index) =>
  aCategory(name, (index % 5) + 1, { isActiveInSlot: index < 5 }),
);
const [work, study, rest] = categories;
const nameOf = (id) => categories.find((category) => category.id === id).name;

/** How many taps the page gets while `action` runs. */
async function tapsFor({ page }, action) {
  await page.evaluate(() => {
    if (window.taps === undefined) addEventListener('pointerdown', () => window.taps++, true);
    window.taps = 0;
  });
  await action();
  return page.evaluate(() => window.taps);
}

const tap = (app, ...names) =>
  tapsFor(app, async () => {
    for (const name of names) await app.button(name).or(app.choice(name)).click();
  });

const expectTimer = async (app, name, reading) => {
  await expect(app.button(`${name}, change category or start`)).toBeVisible();
  await expect(app.page.getByRole('timer')).toContainText(reading);
};

const expectStored = ({ page }, expected) =>
  expect
    .poll(async () =>
      (await storedRows(page))
        .filter(({ kind, state }) => kind === 'session' && state !== 'discarded')
        .map(({ actualStart, actualEnd, categoryId, note }) =>
          [actualStart.slice(11, 19), actualEnd?.slice(11, 19) ?? 'on', nameOf(categoryId), note]
            .filter(Boolean)
            .join(' '),
        )
        .sort(),
    )
    .toEqual(expected);

test('switching to any of 12 categories takes 2 taps', async ({ app }) => {
  await app.open('/', { rows: [...categories, aRunningSession(work, '09:00', '11:00')] });
  for (const [index, { name }] of [...categories].reverse().entries()) {
    await app.setTime(`10:${String(index * 5).padStart(2, '0')}`);
    expect(await tap(app, 'Switch', `Switch to ${name}`)).toBe(2);
    await expectTimer(app, name, name === 'Work' ? '2 h left' : '30 m left');
  }
});

test('Switch lists recent categories first, with their last lengths', async ({ app, page }) => {
  const earlier = [aRecord(study, '07:00', '07:50'), aRecord(categories[11], '08:00', '08:10')];
  await app.open('/', {
    rows: [...categories, ...earlier, aRunningSession(work, '09:00', '11:00')],
  });
  await app.button('Switch').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Garden10\sm.{0,4}Study50\sm.{0,4}Rest30\sm/,
  );
});

test('Work of 2 h, a call after 37 m, and Resume make three records, and 2 h of 2 h', async ({
  app,
  page,
}) => {
  const report = aRunningSession(work, '09:00', '11:00', { note: 'Report' });
  await app.open('/', { rows: [...categories, report], time: '09:37:20' });
  expect(await tap(app, 'Switch', /length for Calls$/, '20 minutes, Switch to Calls')).toBe(3);
  await expectTimer(app, 'Calls', '20 m left');
  await expect(app.text('Recorded 37 m of Work')).toBeVisible();

  await app.setTime('09:57:20');
  await tap(app, 'Switch', 'Resume Work');
  await expectTimer(app, 'Work', '1 h 23 m left');
  await app.setTime('11:20');
  await expectTimer(app, 'Work', 'Time’s up');
  await tap(app, 'Stop');

  await expectStored(app, [
    '09:00:00 09:37:20 Work Report',
    '09:37:20 09:57:20 Calls',
    '09:57:20 11:20:00 Work Report',
  ]);
  await expect(app.button(/^Resume/)).toHaveCount(0);
  await app.goToTab('Statistics');
  await expect(page.getByLabel(/^Work, 2 hours/).first()).toContainText(/Work2\sh\s*of 2\sh/);
});

test('after many interruptions Switch still shows the categories, and offers each Resume', async ({
  app,
}) => {
  const interrupted = [0, 1, 2, 3, 4].map((tens) =>
    aRecord(study, `09:${tens}0`, `09:${tens + 1}0`, {
      plannedEnd: iso('11:00'),
      note: `Part ${tens}`,
    }),
  );
  const rows = [...categories, ...interrupted, aRunningSession(work, '09:50', '10:30')];
  await app.resize({ width: 320, height: 568 });
  await app.open('/', { rows });
  await tap(app, 'Switch');
  await expectInSight(app.button('Switch to Study'));
  await expect(app.text(/^Study · Part \d$/)).toHaveCount(5);
});

test('resuming from the dial takes 1 tap, and leaves the last length as it was chosen', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [...categories, aRunningSession(work, '09:23', '11:23')] });
  await tap(app, 'Switch', 'Switch to Calls');
  await app.setTime('10:20');
  await tap(app, 'Stop');
  await expect(app.text('1 h 23 m left · stopped 10:00')).toBeVisible();
  await expectInSight(app.button('Resume Work'));
  expect(await tap(app, 'Resume Work')).toBe(1);
  await expectTimer(app, 'Work', '1 h 23 m left');

  await app.setTime('10:30');
  await tap(app, 'Stop', 'Start Work');
  await expect(page.getByRole('textbox', { name: 'Duration' })).toHaveValue(/^2\sh$/);
});

test('each later phase of work and rest takes 1 tap, and none starts by itself', async ({
  app,
}) => {
  await app.open('/', { rows: categories });
  await tap(app, 'Start Work', '25 minutes', 'Then…', /length for Rest$/, '5 minutes, Then Rest');
  await expect(app.text('Then Rest 5 m')).toBeVisible();
  await tap(app, 'Start');
  await expectTimer(app, 'Work', '25 m left');
  await expect(app.button(/^Start Rest/)).toHaveCount(0);

  await app.setTime('10:26');
  await expectTimer(app, 'Work', '+1 m over');
  for (const [time, name, minutes] of [
    ['10:26', 'Rest', 5],
    ['10:31', 'Work', 25],
    ['10:56', 'Rest', 5],
  ]) {
    await app.setTime(time);
    expect(await tap(app, `Start ${name} ${minutes} minutes`)).toBe(1);
    await expectTimer(app, name, `${minutes} m left`);
  }

  await tap(app, 'Discard', 'Start Work', 'Then Rest 5 minutes', 'Nothing');
  await expect(app.button('Then…')).toBeVisible();
});

test.describe('half an hour after the last Stop', () => {
  const rows = [...categories, aRecord(rest, '13:30', '14:09:20')];
  const before = '13:30:00 14:09:20 Rest';

  test('a start since then takes 3 taps', async ({ app }) => {
    await app.open('/', { rows, time: '14:40' });
    expect(await tap(app, 'Start Study', 'Since 14:09', 'Start')).toBe(3);
    await expectTimer(app, 'Study', '30 m left');
    await expectStored(app, [before, '14:09:20 on Study']);
  });

  test('a start 15 minutes ago has that much less left', async ({ app }) => {
    await app.open('/', { rows, time: '14:40:30' });
    await tap(app, 'Start Study', '1 hour', '15 minutes earlier');
    await expect(app.text('· ends 15:25')).toBeVisible();
    await tap(app, 'Start');
    await expectTimer(app, 'Study', '45 m left');
  });

  test('the gap is recorded with nothing started, and Undo takes it back', async ({ app }) => {
    await app.open('/', { rows, time: '14:40' });
    await tap(app, 'Start Study', 'Since 14:09', 'Only record 30 minutes');
    await expectStored(app, [before, '14:09:20 14:40:00 Study']);
    await tap(app, 'Undo');
    await app.button('Start Study').click();
    await expect(app.choice('Since 14:09')).toBeVisible();
  });

  test('the timer’s correction reaches back to it, and shows the actual start', async ({ app }) => {
    await app.open('/', {
      rows: [...rows, aRunningSession(study, '14:40', '15:05')],
      time: '14:48',
    });
    await expect(app.text(/^Started/)).toHaveCount(0);
    expect(await tap(app, /change category or start$/, 'Since 14:09', 'Save')).toBe(3);
    await expectTimer(app, 'Study', '17 m left');
    await expect(app.text('Started 14:09')).toBeVisible();
    await expectStored(app, [before, '14:09:20 on Study']);
  });
});

test.describe('notes', () => {
  const rows = [
    ...categories,
    aRecord(study, '06:00', '06:30', { note: 'Flash cards' }),
    aRecord(study, '07:00', '07:30', { note: 'Chapter 3' }),
    aRecord(study, '08:00', '08:30', { note: 'Flash cards' }),
    aRecord(work, '09:00', '09:30', { note: 'Report' }),
  ];
  const suggestions = (page) =>
    page.getByRole('group', { name: 'Recent notes' }).getByRole('button');

  test('one while running takes 2 taps, typed or suggested', async ({ app, page }) => {
    await app.open('/', { rows: [...rows, aRunningSession(study, '09:50', '10:20')] });
    const typing = async () => {
      await app.button('Add a note').click();
      await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
      await page.keyboard.type('Chapter 4 ');
      await app.button('Save').click();
    };
    expect(await tapsFor(app, typing)).toBe(2);
    expect(await tap(app, 'Chapter 4, change note', 'Chapter 3')).toBe(2);
    await expect(app.button('Chapter 3, change note')).toBeVisible();
  });

  test('the start sheet suggests its category’s, and loses none that was typed', async ({
    app,
    page,
  }) => {
    await app.open('/', { rows });
    await tap(app, 'Start Study', 'Add a note');
    await expect(suggestions(page)).toHaveText(['Flash cards', 'Chapter 3']);
    await page.getByRole('textbox', { name: 'Note' }).fill('x'.repeat(201));
    await tap(app, 'Start', 'Close', 'Keep editing');
    await expect(app.text('Keep the note to 200 characters.')).toBeVisible();
    await tap(app, 'Work', 'Report', 'Start');
    await expect(app.button('Report, change note')).toBeVisible();
  });
});

test('a double tap, and a switch under 3 minutes, each leave one timer and every record', async ({
  app,
}) => {
  await app.open('/', { rows: [...categories, aRunningSession(work, '09:00', '11:00')] });
  await app.button('Switch').dblclick({ delay: 50 });
  await app.setTime('10:00:01');
  await app.button('Switch to Travel').dblclick({ delay: 50 });
  await expectStored(app, ['09:00:00 10:00:01 Work', '10:00:01 on Travel']);

  await app.setTime('10:02');
  await app.button('Switch').click();
  await expect(app.text('Travel is under 3 minutes, so it will not be recorded.')).toBeVisible();
  await app.button('Switch to Study').click();
  await expect(app.text('Under 3 minutes – not recorded')).toBeVisible();
  await expectStored(app, ['09:00:00 10:00:01 Work', '10:02:00 on Study']);
});
