import { aCategory, aRecord } from '../rows';
import { expect, test } from './fixtures';
import { plant } from './store';

const work = aCategory('Work', 1);
const rows = [
  work,
  aRecord(work, '2026-10-05T09:00Z', '2026-10-05T10:00Z', { note: 'In October' }),
  aRecord(work, '08:00', '08:40', { note: 'This morning' }),
];
const OCTOBER = 'sweephand/rows/session/0';

/** Runs in the page. A request that is not a real one never answers. */
function breakRead([broken, how]: readonly [string, 'throws' | 'hangs']) {
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (key) {
    if (key !== broken) return get.call(this, key);
    if (how === 'throws') throw new Error('The disk did not answer');
    return {} as IDBRequest;
  };
}

test('an old chunk that cannot be read is left out after a retry', async ({ app, page }) => {
  await app.open('/history', { rows });
  await page.addInitScript(breakRead, [OCTOBER, 'throws'] as const);
  await app.reload();
  await expect(app.text('Some records didn’t open')).toBeVisible();
  await expect(app.button('Go on with the rest')).toBeHidden();
  await app.button('Try again').click();
  await app.button('Go on with the rest').click();
  await expect(page.getByText('This morning')).toBeVisible();
  await expect(app.button('Got it')).toBeVisible();

  await app.reload();
  await expect(page.getByText('This morning')).toBeVisible();
});

test('Statistics and History show their last days while older ones load', async ({ app, page }) => {
  await app.open('/statistics', { rows });
  await page.addInitScript(breakRead, [OCTOBER, 'hangs'] as const);
  await app.reload();
  await expect(page.getByTestId('actual-total')).toHaveText(/40\sm/);
  await app.goToTab('History');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('This morning')).toBeVisible();

  await page.goto(new URL('/session/new', page.url()).href);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a link to a form shows it once the older records have loaded', async ({ app }) => {
  await app.open('/session/new', { rows });
  await expect(app.button('Save')).toBeVisible();
});

test('damaged sync settings are reported, with the way to the Sync page', async ({ app, page }) => {
  await app.open('/', { rows });
  await plant(page, 'sweephand', 'sweephand/sync', '{');
  await app.reload();
  await app.button('Set up sync again').click();
  await expect(page).toHaveURL(/settings\/sync/);
});
