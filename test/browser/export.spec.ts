import { parse } from 'papaparse';
import { aCategory, aRecord } from '../rows';
import { sharedFile } from './files';
import { expect, test } from './fixtures';

const formula = aCategory('=1+1', 1);
const note = 'Read "Dune",\nch. 2 📚';
const rows = [
  formula,
  aRecord(formula, '2026-12-30T09:00Z', '2026-12-30T09:45Z'),
  aRecord(formula, '08:00', '09:00', { note }),
];

async function share(app) {
  const { name, text } = await sharedFile(app, () => app.button('Share as CSV').click());
  expect(text).toMatch(/^\uFEFF"category"/);
  return { name, data: parse(text, { header: true }).data };
}

test('Statistics shares the range that it shows', async ({ app }) => {
  await app.open('/statistics', { rows });
  expect(await share(app)).toMatchObject({
    name: 'sweephand-2027-01-04-to-2027-01-10.csv',
    data: [{ category: "'=1+1", actual_minutes: '60', note }],
  });
});

test('Settings exports a chosen month, unless it is empty', async ({ app }) => {
  await app.open('/settings', { rows });
  await app.button(/^Import and export/).click();
  await app.choice('Month').click();
  await app.button('Previous month').click();
  await expect(app.text('December 2026')).toBeVisible();
  await expect(app.text('1 record')).toBeVisible();
  expect(await share(app)).toMatchObject({
    name: 'sweephand-2026-12.csv',
    data: [{ actual_minutes: '45' }],
  });

  await app.button('Previous month').click();
  await expect(app.text('No record starts in this range.')).toBeVisible();
  await expect(app.button('Share as CSV')).toBeDisabled();
});

test('Settings exports everything, or the days between two dates', async ({ app }) => {
  await app.open('/settings/export', { rows });
  expect(await share(app)).toMatchObject({
    name: 'sweephand-2026-12-30-to-2027-01-07.csv',
    data: [{ actual_minutes: '45' }, { actual_minutes: '60' }],
  });

  await app.choice('Dates').click();
  await app.button(/^To /).click();
  await app.button('Previous month').click();
  await app.button(/31 December/).click();
  await app.button('From 31 Dec 2026').click();
  await app.button(/29 December/).click();
  expect(await share(app)).toMatchObject({
    name: 'sweephand-2026-12-29-to-2026-12-31.csv',
    data: [{ actual_minutes: '45' }],
  });
});
