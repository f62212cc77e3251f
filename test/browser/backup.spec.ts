import { aCategory, aRecord } from '../rows';
import { backupWith, chooseFile, sharedFile } from './files';
import { expect, test } from './fixtures';
import { storedRows } from './store';

const work = aCategory('Übung 勉強', 1);
const rows = [work, aRecord(work, '07:00', '07:30'), aRecord(work, '08:00', '09:00')];
const liveRows = async ({ page }) => (await storedRows(page)).filter(({ deleted }) => !deleted);

test('a first launch restores a backup, and can undo that after a look around', async ({ app }) => {
  await app.open();
  await app.button('Import a file').click();
  await chooseFile(app, backupWith(rows));
  await expect(app.text('Made on 6 January at 18:30')).toBeVisible();
  await app.button('Cancel').click();
  expect(await storedRows(app.page)).toEqual([]);

  await chooseFile(app, backupWith(rows));
  await app.button('Import').click();
  await expect(app.text('Imported 2 records')).toBeVisible();
  await expect.poll(() => liveRows(app)).toEqual(rows);

  await app.button('Back').click();
  await expect(app.button('Start Übung 勉強')).toBeVisible();
  await app.outwait(60_000);
  await app.button('Settings').click();
  await app.button(/^Import and export/).click();
  await app.button('Undo the import').click();
  await expect(app.text('The import is undone.')).toBeVisible();
  await expect.poll(() => liveRows(app)).toEqual([]);
});

test('a backup says when it was made, and a restore asks about a deleted record', async ({
  app,
}) => {
  await app.open('/', { rows });
  const openPage = async () => {
    await app.button('Settings').click();
    await app.button(/^Import and export/).click();
  };
  await openPage();
  await expect(app.text('No backup made on this device yet')).toBeVisible();
  const { text } = await sharedFile(app, () => app.button('Back up everything').click());
  await expect(app.text('Last made today at 10:00')).toBeVisible();

  await app.open('/history');
  await app.button(/^Übung 勉強.*08:00/).click();
  await app.button('Delete').click();
  await app.goToTab('Dial');
  await app.outwait(60_000);
  await openPage();
  await chooseFile(app, text);
  await expect(app.choice('Leave deleted')).toBeChecked();
  await expect(app.button('Import')).toBeHidden();
  await app.choice('Bring back').click();
  await app.button('Import').click();
  await expect(app.text('Imported 1 record')).toBeVisible();
  await expect.poll(() => liveRows(app)).toHaveLength(3);
});

test('a file that cannot be used says why, and what to do', async ({ app }) => {
  await app.open('/settings/export');
  await chooseFile(app, Buffer.from('\uFEFFstart,end', 'utf16le'));
  await expect(app.text(/isn’t UTF-8.*“CSV UTF-8”/)).toBeVisible();
  await chooseFile(app, '{"sweephandBackup":2}');
  await expect(app.text(/^A newer version.*Update the app/)).toBeVisible();
  await expect(app.button('Import')).toBeHidden();
});
