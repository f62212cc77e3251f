import { aCategory, aRecord } from '../rows';
import { expect, test } from './fixtures';

const rows = [aCategory('Work', 1)];
const ringChips = (app) => app.button(/^(Start .|Add a category)/);

test('a category is added, put on its ring, renamed and moved', async ({ app, page }) => {
  const name = page.getByRole('textbox', { name: 'Name' });
  await app.open('/categories', { rows });
  await app.button('Add category to colour 1').click();
  await name.fill('work');
  await name.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('You already have a category with this name.');
  await name.fill('Email');
  await app.button('Save').click();
  await app.choice('Email').click();
  await expect(app.choice('Work')).not.toBeChecked();

  await app.button('Edit Work').click();
  await name.fill('<b>Job</b>');
  await app.choice('Colour 4').click();
  await app.button('Save').click();
  await app.button('Close').click();
  await expect(ringChips(app)).toHaveText(['Email', 'Add', 'Add', '<b>Job</b>', 'Add']);
});

test('an archived category can be brought back', async ({ app }) => {
  await app.open('/categories', { rows });
  await app.button('Edit Work').click();
  await app.button('Archive').click();
  await expect(app.choice('Work')).toBeHidden();
  await app.outwait(60_000);
  await app.button('Bring back Work').click();
  await expect(app.choice('Work')).toBeChecked();
});

test('a typed name is not lost without a question', async ({ app, page }) => {
  const name = page.getByRole('textbox', { name: 'Name' });
  await app.open('/categories?slot=3', { rows });
  await name.fill('Piano');
  await page.mouse.click(195, 100);
  await app.button('Keep editing').click();
  await expect(name).toHaveValue('Piano');

  await page.keyboard.press('Escape');
  await app.button('Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a ticked category that moves to a taken colour says that it left the dial, with Undo', async ({
  app,
}) => {
  await app.open('/categories', { rows: [...rows, aCategory('Study', 2)] });
  await app.button('Edit Work').click();
  await app.choice('Colour 2').click();
  await app.button('Save').click();
  await expect(app.text('Work left the dial, since its new ring is taken.')).toBeVisible();
  await app.button('Undo').click();
  await app.button('Close').click();
  await expect(ringChips(app)).toHaveText(['Work', 'Study', 'Add', 'Add', 'Add']);
});

test('Archive saves a typed name too, and waits for one that it cannot save', async ({
  app,
  page,
}) => {
  const name = page.getByRole('textbox', { name: 'Name' });
  await app.open('/categories', { rows });
  await app.button('Edit Work').click();
  await name.fill('');
  await app.button('Archive').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await name.fill('Old job');
  await app.button('Archive').click();
  await expect(app.button('Bring back Old job')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.choice('Old job')).toBeChecked();
});

test('with 12 categories a form shows the recent ones and the chosen one, and the rest under More', async ({
  app,
}) => {
  const clients = [...'ABCDEFGHIJK'].map((letter) =>
    aCategory(`Client ${letter}`, 2, { isActiveInSlot: false }),
  );
  const records = [0, 10, 8, 6, 4, 2].map((client, hour) =>
    aRecord(clients[client], `0${hour}:00`, `0${hour}:30`),
  );
  const choices = app.choice(/^(Work|Client .)$/);
  await app.open('/', { rows: [...rows, ...clients, ...records] });
  await app.button('Start Work').click();
  await expect(choices).toHaveText([/Work$/, /C$/, /E$/, /G$/, /I$/, /K$/]);

  await app.button('More').click();
  await expect(choices).toHaveCount(12);
  await app.choice('Client B').click();
  await app.button('Fewer').click();
  await expect(choices).toHaveCount(7);
  await expect(app.choice('Client B')).toBeChecked();
});

test('a category with records is merged, one without is deleted, and each can be undone', async ({
  app,
  page,
}) => {
  const job = aCategory('Job', 2);
  await app.open('/categories', { rows: [...rows, job, aRecord(job, '08:00', '09:00')] });
  await app.button('Edit Work').click();
  await app.button('Delete').click();
  await expect(app.choice('Work')).toBeHidden();
  await app.button('Undo').click();
  await expect(app.choice('Work')).toBeChecked();

  async function mergeJob() {
    await app.button('Edit Job').click();
    await expect(app.button('Merge into…')).toBeVisible();
    await expect(app.button('Delete')).toBeHidden();
    await app.button('Merge into…').click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Work' }).click();
    await app.button('Merge').click();
    await expect(app.button('Edit Job')).toBeHidden();
  }
  await mergeJob();
  await app.button('Undo').click();
  await mergeJob();
  await app.button('Close').click();
  await app.goToTab('Statistics');
  await expect(app.button(/^Work, 1 hour/)).toBeVisible();
});
