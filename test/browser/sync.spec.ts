import { createHash } from 'node:crypto';
import { aCategory } from '../rows';
import { field, join, readKey, turnOn } from '../sync/syncPage';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';
import { test } from './syncFixtures';

const rows = [aCategory('Deep work', 1)];

async function openSyncFromDial(app: AppDriver) {
  await app.button('Settings').click();
  await app.button(/^Sync/).click();
}

async function backToDial(app: AppDriver) {
  await app.button('Back').click();
  await app.button('Close').click();
}

async function recordUntil(app: AppDriver, time: string) {
  await app.sweep({ by: 45 });
  await app.button('Stop').waitFor();
  await app.setTime(time);
  await app.button('Stop').click();
}

test('a session recorded offline reaches a second device once back online', async ({
  app,
  other,
  serverUrl,
  context,
}) => {
  await app.open('/', { rows });
  await openSyncFromDial(app);
  await turnOn(app, serverUrl);
  await expect(app.text('Last synced 10:00')).toBeVisible();
  const key = await readKey(app);
  await backToDial(app);

  await context.setOffline(true);
  await recordUntil(app, '10:40');
  await app.button('Settings').click();
  await expect(
    app.text('Unavailable – can’t reach the server, 1 change waiting · Last synced 10:00'),
  ).toBeVisible();
  await app.setTime('10:42');
  await context.setOffline(false);
  await expect(async () => {
    await app.outwait(30_000);
    await expect(app.text('On · Last synced 10:42')).toBeVisible();
  }).toPass();

  await other.open('/', { time: '10:45' });
  await other.button('Join with a key').click();
  await join(other, serverUrl.replace('http://', ''), key.toLowerCase());
  await expect(other.text('Last synced 10:45')).toBeVisible();
  await other.button('Back').click();
  await other.goToTab('History');
  await expect(other.text('10:00–10:40')).toBeVisible();
});

test('with sync off the app makes no request, though it knows a server', async ({
  app,
  page,
  serverUrl,
  siteUrl,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => {
    const isOwnFile = request.url().startsWith(siteUrl) && request.resourceType() !== 'xhr';
    if (!isOwnFile) requests.push(request.url());
  });
  await app.open('/', { rows });
  await openSyncFromDial(app);
  await app.button(/^Server address/).click();
  await expect(field(app, 'Server address')).toBeFocused();
  await page.keyboard.type(`${serverUrl}\n`);
  await expect(app.text(serverUrl)).toBeVisible();
  await backToDial(app);
  await recordUntil(app, '10:40');
  await app.setForeground(false);
  await app.setForeground(true);
  await app.outwait(300_000);
  await app.open('/settings/sync');
  await expect(app.text('Off')).toBeVisible();
  expect(requests).toEqual([]);

  await app.button('Turn on sync').click();
  await expect.poll(() => requests).toContain(`${serverUrl}/sync/push`);
});

test('a copied key joins, and erasing turns sync off on both devices', async ({
  app,
  other,
  page,
  serverUrl,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/settings/sync', { rows });
  await turnOn(app, serverUrl);
  await app.button('Copy key').click();
  await expect(app.text('Key copied')).toBeVisible();
  const key = await page.evaluate(() => navigator.clipboard.readText());
  const hash = createHash('sha256').update(key.replaceAll('-', '')).digest('hex');
  await expect(app.text(new RegExp(`^Fingerprint ${hash.slice(0, 8)}\\.`))).toBeVisible();
  await other.open('/settings/sync?form=join');
  await join(other, serverUrl, key);
  await expect(other.text('Last synced 10:00')).toBeVisible();

  await app.button('Erase the server’s copy').click();
  await app.button('Erase').click();
  await expect(app.text('Off')).toBeVisible();
  await other.setForeground(false);
  await other.setForeground(true);
  await expect(other.text('Off – the server’s copy was erased')).toBeVisible();
  await other.button('Back').click();
  await expect(other.button('Start Deep work')).toBeVisible();
});
