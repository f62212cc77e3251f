import { PALETTES } from '@/theme/palette';
import { expect, test } from './fixtures';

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
