import { aCategory } from '../rows';
import { SAMPLE_TABLES, UNKNOWN_TABLE } from '../sampleTables';
import { chooseFile } from './files';
import { expect, test } from './fixtures';
import { storedRows } from './store';

test.use({ timezoneId: 'Europe/Berlin' });

const storedRecords = async ({ page }) =>
  (await storedRows(page)).filter(({ kind }) => kind === 'session');

test('a first launch imports another tracker’s export, and its categories are on the dial', async ({
  app,
}) => {
  const text = SAMPLE_TABLES.toggl.join('\r\n');
  await app.open('/', { rows: [] });
  await app.button('Import a file').click();
  await chooseFile(app, text);
  await expect(app.text('An export from Toggl Track')).toBeVisible();
  await expect(app.text(/^2 records, 2 categories\s23 November 2026$/)).toBeVisible();
  await expect(app.text(/this device’s: Europe\/Berlin$/)).toBeVisible();
  expect(await storedRows(app.page)).toEqual([]);
  await app.button('Import').click();
  await expect(app.text('Imported 2 records')).toBeVisible();

  await chooseFile(app, text);
  await expect(app.text('Already here')).toBeVisible();
  await expect(app.button('Import')).toBeHidden();
  await app.button('Cancel').click();
  await app.button('Back').click();
  await expect(app.button('Start Sleep')).toBeVisible();
});

test('an unknown table asks for its columns, its person and its dates, and an answer can be changed', async ({
  app,
}) => {
  await app.open('/settings/export', { rows: [aCategory('Work', 1)] });
  await chooseFile(app, UNKNOWN_TABLE);
  const column = (field, name) =>
    app.page.getByRole('radiogroup', { name: field, exact: true }).getByRole('radio', { name });
  await column('End', 'In').click();
  await expect(app.text('Choose a column.')).toBeVisible();
  await expect(app.button('Continue')).toBeDisabled();
  await column('Start', 'In').click();
  await column('End', 'Out').click();
  await column('Category', 'Job').click();
  await column('Note', 'Remarks').click();
  await app.button('Continue').click();

  await app.choice(/^Owner/).click();
  await app.button('Continue').click();
  await app.choice(/^4 Mar 2026/).click();
  // The second tap falls on Import.
  await app.button('Continue').dblclick();
  await app.button(/^Dates.*month comes first/).click();
  await app.choice(/^3 Apr 2026/).click();
  await app.button('Continue').click();

  await expect(app.text('Under 3 minutes')).toBeVisible();
  expect(await storedRecords(app)).toEqual([]);
  await app.button('Import').click();
  await expect(app.text('Imported 3 records')).toBeVisible();
  await expect
    .poll(() => storedRecords(app))
    .toContainEqual(
      expect.objectContaining({
        actualStart: '2026-04-03T20:00:00.000Z',
        actualEnd: '2026-04-04T04:00:00.000Z',
        note: 'Night shift',
      }),
    );
});

test('the preview of several years names the first and the last', async ({ app }) => {
  const [header, sleep, study] = SAMPLE_TABLES.toggl;
  await app.open('/settings/export');
  await chooseFile(app, [header, sleep, study.replaceAll('2026', '2023')].join('\n'));
  await expect(app.text(/23 Nov 2023–23 Nov 2026$/)).toBeVisible();
});

test('a timesheet of hours is refused, with the way forward', async ({ app }) => {
  await app.open('/settings/export');
  await chooseFile(app, 'Date,Project,Hours\n2026-11-23,Study,1.5');
  await expect(app.text(/no start times.*Export a detailed report/)).toBeVisible();
  await expect(app.button('Import')).toBeHidden();
});
