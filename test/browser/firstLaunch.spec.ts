import { KEY_RANDOM_BYTES, keyFrom } from '@/domain/sync/syncKey';
import { PALETTES } from '@/theme/palette';
import { expectInSight } from './everyone/bars';
import { expect, test } from './fixtures';
import { plant } from './store';

test('a fresh install shows five grey rings and an empty History', async ({ app, page }) => {
  await app.open();
  await expect(page.getByTestId('dial').locator(`g[stroke="${PALETTES.light.edge}"]`)).toHaveCount(
    5,
  );
  await app.goToTab('History');
  await expect(app.text('No records yet – start one from the dial.')).toBeVisible();
});

test('the starters can be renamed or left out, and a clash saves none of them', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByLabel('Name for colour 1').fill('study');
  await app.button('Use these').click();
  await expect(page.getByRole('alert')).toHaveText('You already have a category with this name.');

  await page.getByLabel('Name for colour 1').fill(' Thesis ');
  await page.getByLabel('Name for colour 3').fill('');
  await app.button('Use these').click();
  await expect(app.button(/^Start \w/)).toHaveText([/Thesis/, /Study/]);
});

test('a drag before the starters are confirmed leads to “Use these”, and keeps a typed name', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByLabel('Name for colour 1').fill('Deep work');
  await app.sweep({ by: 45 });
  await expectInSight(app.text('Tap “Use these” first, then drag.'));
  await expect(page.getByRole('status')).toBeEmpty();
  await app.button('Use these').click();
  await app.holdSweep({ by: 45 });
  await expect(app.text('Deep work · 1 h 30 m · ends 11:30')).toBeVisible();
});

for (const width of [320, 390]) {
  test(`a renamed starter shows whole at ${width} wide`, async ({ app, page }) => {
    await app.resize({ width, height: 700 });
    await app.open();
    const boxes = page.getByRole('textbox');
    for (const name of ['Deep work', 'Wohnungsbaugenossenschaft']) {
      await boxes.first().fill(name);
      await expect
        .poll(() => boxes.evaluateAll((all) => all.map((box) => box.scrollWidth - box.clientWidth)))
        .toEqual([0, 0, 0]);
    }
  });
}

for (const [width, height] of [
  [375, 667],
  [390, 844],
]) {
  test(`Join, Import, and after a reinstall Restore, are in view at ${width} × ${height}`, async ({
    app,
    page,
  }) => {
    await app.resize({ width, height });
    await app.open();
    await expectInSight(app.button(/join/i));
    await expectInSight(app.button('Import a file'));

    await plant(page, 'sweephand-secrets', 'sync.key', keyFrom(new Uint8Array(KEY_RANDOM_BYTES)));
    await app.reload();
    await expectInSight(app.button('Restore your records'));
    await expectInSight(app.button('Start fresh'));
  });
}

test('"Not now" leaves every ring empty, with a way to fill it', async ({ app }) => {
  await app.open();
  await app.button('Not now').click();
  await expect(app.button(/^Add a category to colour/)).toHaveCount(5);
});

test('a second tab waits until the first closes', async ({ app, page, context }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText('Sweephand is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('dial')).toBeVisible();
});

test('a store that cannot be read offers a retry', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      throw new Error('The disk did not answer');
    };
  });
  await app.open();
  await expect(app.text('Your records didn’t open')).toBeVisible();
  await app.button('Try again').click();
  await expect(page.getByTestId('dial')).toBeVisible();
});
