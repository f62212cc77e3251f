import { aCategory, aRunningSession } from '../rows';
import { expect, test } from './fixtures';
import { listenTo } from './loudspeaker';

const deepWork = aCategory('Deep work', 1);
const rows = [
  deepWork,
  aCategory('Study', 2),
  aCategory('Reading', 2, { isActiveInSlot: false }),
  aCategory('Old job', 3, { isActiveInSlot: false, archived: true }),
  aRunningSession(deepWork, '09:50', '15:40'),
];

const LIGHT_PAGE = 'rgb(242, 247, 246)';
const DARK_PAGE = 'rgb(16, 26, 28)';

test('Dark applies at once and outlasts a restart, with the slots’ dark colours', async ({
  app,
  page,
}) => {
  await app.open('/', { rows });
  await expect(page.locator('[fill="#3B8FDF"]').first()).toBeVisible();
  await app.button('Settings').click();
  await app.button('Appearance System').click();
  await app.choice('Dark').click();
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_PAGE);
  await app.button('Back').click();
  await expect(app.button('Appearance Dark')).toBeVisible();
  await app.button('Close').click();

  await app.reload();
  await expect(page.locator('[fill="#A8D1FF"]').first()).toBeVisible();
  await expect(page.locator('[fill="#3B8FDF"]')).toHaveCount(0);
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_PAGE);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('System follows the device, and Light does not', async ({ app, page }) => {
  await app.open('/settings/appearance');
  await expect(page.locator('body')).toHaveCSS('background-color', LIGHT_PAGE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_PAGE);
  await app.choice('Light').click();
  await expect(page.locator('body')).toHaveCSS('background-color', LIGHT_PAGE);
});

test('each sound plays when chosen, and the last one chosen is the reminder', async ({
  app,
  page,
}) => {
  const heard = await listenTo(page);
  await app.open('/settings', { rows });
  await app.button('Sound Chime').click();
  await app.choice(/^Silent/).click();
  for (const name of ['Chime', 'Marimba', 'Bowl', 'Harp', 'Pulse']) {
    await app.choice(new RegExp(`^${name}`)).click();
    await expect.poll(() => heard.at(-1)).toBe(`${name.toLowerCase()} at 10:00:00`);
  }
  await app.button('Back').click();
  await expect(app.button('Sound Pulse')).toBeVisible();

  await app.setTime('15:40');
  await expect.poll(() => heard.slice(5)).toEqual(['pulse at 15:40:00']);
});

test('the switches say when they ring next, and work by keyboard', async ({ app, page }) => {
  await app.open('/settings', { rows });
  const atEnd = page.getByRole('switch', { name: 'At the planned end' });
  const before = page.getByRole('switch', { name: '5 minutes before' });
  await expect(atEnd).toBeChecked();
  await expect(before).not.toBeChecked();
  await expect(app.text(/^Next at/)).toHaveText(['Next at 15:40', 'Next at 16:10']);
  await page.getByRole('switch', { name: '30 minutes over' }).press('Enter');
  await expect(app.text(/^Next at/)).toHaveText(['Next at 15:40']);

  await before.press('Enter');
  await expect(app.text(/^Next at/)).toHaveText(['Next at 15:40', 'Next at 15:35']);
  await atEnd.click();
  await expect(app.text(/^Next at/)).toHaveText(['Next at 15:35']);
  await app.setTime('15:35');
  await expect(app.text(/^Next at/)).toHaveCount(0);
});

test('the Categories row counts those in use, and leads to them', async ({ app, page }) => {
  await app.open('/settings', { rows });
  await app.button('Categories 2 on the dial, 1 more').click();
  await expect(page).toHaveURL(/\/categories$/);
});
