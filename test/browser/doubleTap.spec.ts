import { aCategory } from '../rows';
import { unbroken } from '../unbroken';
import { expect, test } from './fixtures';

const rows = [aCategory('Work', 1)];

const openers = {
  'a button': ['/plan', (app) => app.button(/^Add/).dblclick({ delay: 50 })],
  'the grid': ['/plan', (app) => app.page.mouse.dblclick(205, 612, { delay: 50 })],
  'a ring': [
    '/',
    (app) => app.page.getByTestId('dial').dblclick({ position: { x: 187, y: 35 }, delay: 50 }),
  ],
} as const;

for (const [name, [path, doubleTap]] of Object.entries(openers)) {
  test(`a double tap on ${name} leaves its sheet open and untouched`, async ({ app, page }) => {
    await app.open(path, { rows });
    await doubleTap(app);
    await expect(page.getByRole('textbox', { name: 'Duration' })).toHaveValue(
      unbroken(path === '/' ? '30 m' : '1 h'),
    );
  });
}

test('two touches at one place are no double tap once the browser counts them apart', async ({
  app,
  page,
}) => {
  await app.open('/', { rows });
  await app.button('Settings').tap();
  // The app's clock stands still, and the browser goes by the real one.
  await page.waitForTimeout(1000);
  await app.button('Close').tap();
  await expect(app.button('Start Work')).toBeVisible();
});
