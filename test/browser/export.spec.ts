import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';
import { aCategory, aRecord } from '../rows';
import { expect, test } from './fixtures';

const formula = aCategory('=1+1', 1);
const note = 'Read "Dune",\nch. 2 📚';
const rows = [
  formula,
  aRecord(formula, '2026-12-30T09:00Z', '2026-12-30T09:45Z'),
  aRecord(formula, '08:00', '09:00', { note }),
];

async function share(app) {
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button('Share as CSV').click(),
  ]);
  const { data } = parse(await readFile(await file.path(), 'utf8'), { header: true });
  return { name: file.suggestedFilename(), data };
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
  await app.button(/^Export/).click();
  await app.button('Previous month').click();
  await expect(app.text('December 2026')).toBeVisible();
  await expect(app.text('1 record')).toBeVisible();
  expect(await share(app)).toMatchObject({
    name: 'sweephand-2026-12.csv',
    data: [{ actual_minutes: '45' }],
  });

  await app.button('Previous month').click();
  await expect(app.text('No records in this month.')).toBeVisible();
  await expect(app.button('Share as CSV')).toBeDisabled();
});
