import { aCategory, aPlanItem, aRecord, aRunningSession, iso } from '../rows';
import { expect, test } from './fixtures';
import { gridPoints } from './planGrid';

const study = aCategory('Study', 2);

test('a name that holds a length is spoken as typed', async ({ app, page }) => {
  const swim = aCategory('Swim 400 m', 1);
  await app.open('/', { rows: [swim, aRunningSession(swim, '09:35', '10:05')] });
  await app.button('Stop').click();
  await expect(page.getByLabel('Recorded 25 minutes of Swim 400 m', { exact: true })).toHaveText(
    'Recorded 25 m of Swim 400 m',
  );
});

test('each weight of the font draws every accent', async ({ app, page }) => {
  await app.open();
  const families = await page.evaluate(() => [...document.fonts].map(({ family }) => family));
  const weights = families.filter((family) => family.startsWith('Assistant'));
  expect(weights).toHaveLength(4);
  const drawnBare = await page.evaluate((fonts) => {
    function drawn(letter, font) {
      const context = new OffscreenCanvas(60, 60).getContext('2d');
      context.font = `40px "${font}"`;
      context.fillText(letter, 10, 45);
      return context.getImageData(0, 0, 60, 60).data.join();
    }
    const accented = 'àáâãäçèéêëíîïñóôõöùúûüÿ';
    return [...accented, ...accented.toUpperCase()].filter((letter) =>
      fonts.some((font) => drawn(letter, font) === drawn(letter.normalize('NFD')[0], font)),
    );
  }, weights);
  expect(drawnBare).toEqual([]);
});

test.describe('beside a right-to-left name', () => {
  const hebrew = aCategory('עבודה', 1);

  /** The digits of an element's text, in the order in which they are seen from the left. */
  function digitsAsSeen({ firstChild: text }) {
    const places = [...text.data.matchAll(/\d/g)].map(({ 0: digit, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + 1);
      const { top, left } = range.getBoundingClientRect();
      return { digit, top, left };
    });
    const inOrder = places.sort((a, b) => a.top - b.top || a.left - b.left);
    return inOrder.map(({ digit }) => digit).join('');
  }

  test.use({ locale: 'es-ES', viewport: { width: 700, height: 844 } });

  test('a span of time reads from its start', async ({ app }) => {
    const overlapping = aRecord(study, '08:30', '09:30');
    const rows = [hebrew, study, aRecord(hebrew, '08:00', '08:40'), overlapping];
    await app.open(`/session/${overlapping.id}`, { rows });
    expect(await app.text(/^Se solapa con/).evaluate(digitsAsSeen)).toBe('08000840');
  });

  test('a line that starts with it still reads from the left', async ({ app }) => {
    const numbered = aCategory('עבודה 1', 1);
    const cutShort = aRecord(numbered, '09:00', '09:40', {
      plannedEnd: iso('11:00'),
      note: 'Tema 2',
    });
    await app.open('/', { rows: [numbered, cutShort] });
    expect(
      await app
        .text(/1.* · Tema 2$/)
        .first()
        .evaluate(digitsAsSeen),
    ).toBe('12');
  });
});

test('a length typed as 1.50 asks which is meant, and saves only then', async ({ app, page }) => {
  await app.open('/plan', { rows: [study] });
  await app.button('Add to plan').click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('1.50');
  await app.button('Save').click();
  await expect(
    page.getByRole('radiogroup', { name: 'Which length do you mean?' }).getByRole('radio'),
  ).toHaveText(['1 h 30 m', '1 h 50 m']);

  await app.choice('1 hour 50 minutes').click();
  await app.button('Save').click();
  await expect(app.button(/^Study, Thursday .*, 1 hour 50 minutes$/)).toBeVisible();
});

test('weeks from Sunday reach Statistics and the plan, with its repeats and copies', async ({
  app,
  page,
}) => {
  const rows = [
    study,
    aRecord(study, '2027-01-03T09:00Z', '2027-01-03T11:00Z'),
    aRecord(study, '08:00', '09:00'),
    aPlanItem(study, '2026-12-27T12:00Z', 30),
  ];
  await app.open('/statistics', { rows });
  await expect(page.getByTestId('actual-total')).toHaveText('1 h');
  await app.button('Settings').click();
  await app.button(/^Week starts on/).click();
  await app.choice('Sunday').click();
  await app.button('Back').click();
  await app.button('Close').click();
  await expect(app.text('3–9 January')).toBeVisible();
  await expect(page.getByTestId('actual-total')).toHaveText('3 h');

  await app.goToTab('Plan');
  await expect(app.button(/^Show only/).first()).toHaveAccessibleName('Show only Sunday 3');
  const { x, y } = (await gridPoints(app))(5, 11);
  await page.touchscreen.tap(x, y);
  await page.getByRole('checkbox', { name: 'Sunday' }).check();
  await app.button('Save').click();
  // Only what is still to come is copied.
  await app.setTime('2027-01-03T11:30Z');
  await app.button('Copy last week').click();
  for (const item of ['Friday 11:00, 1 hour', 'Sunday 11:00, 1 hour', 'Sunday 12:00, 30 minutes'])
    await expect(app.button(new RegExp(`^Study, ${item}`))).toBeVisible();
});
