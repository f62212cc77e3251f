import { aCategory, aRunningSession } from '../rows';
import { expect, test } from './fixtures';
import { finger } from './pointers';

const work = aCategory('Deep work', 1);
const NO_RECORDS = 'No records yet – start one from the dial.';

test('stopping after two minutes records nothing, and says so', async ({ app }) => {
  await app.open('/', { rows: [work] });
  await app.sweep({ by: 45 });
  await app.setTime('10:02');
  await app.button('Stop').click();
  await expect(app.text('Under 3 minutes – not recorded')).toBeVisible();
  await app.goToTab('History');
  await expect(app.text(NO_RECORDS)).toBeVisible();
});

test('a ten-minute plan overruns, survives a reload, and is recorded beside its plan', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [work] });
  await app.sweep({ by: 5, pointer: await finger(page) });
  await expect(app.text('10 m left')).toBeVisible();
  await app.setTime('10:12');
  await expect(app.text('+2 m over')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('timer')).toHaveAccessibleName('+2 minutes over, 12 minutes so far');

  await app.button('Stop').dblclick();
  await app.goToTab('History');
  await expect(app.text('10:00–10:12')).toBeVisible();
  await expect(app.text('planned 10 m')).toBeVisible();
  await expect(app.text('12 m').last()).toBeVisible();
});

test('the Dial shows a running session in its place, and other tabs lead back to it', async ({
  app,
  page,
}) => {
  await app.open('/', { rows: [work, aRunningSession(work, '09:50', '10:20')] });
  await expect(page.getByTestId('dial')).toHaveCount(0);
  await app.button(/^Extend/).click();
  await expect(app.text('35 m left')).toBeVisible();
  await expect(app.text('Planned (first 30 m)')).toBeVisible();

  await app.goToTab('History');
  await app.button('Deep work · 35 minutes left').click();
  await expect(page).toHaveURL(/\/timer$/);
});

test('from three minutes on, Discard asks first', async ({ app, page }) => {
  await app.open('/timer', { rows: [work, aRunningSession(work, '09:57', '10:20')] });
  await app.button('Discard').click();
  await app.button('Keep going').click();
  await expect(app.text('20 m left')).toBeVisible();

  await app.button('Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await app.goToTab('History');
  await expect(app.text(NO_RECORDS)).toBeVisible();
});

test('a timer forgotten over the weekend can be finished at its planned end', async ({ app }) => {
  const friday = aRunningSession(work, '2027-01-08T17:00Z', '2027-01-08T18:00Z');
  await app.open('/', { rows: [work, friday], time: '2027-01-11T09:00Z' });
  await expect(app.text('+63 h over')).toBeVisible();
  await expect(app.text('Fri 18:00')).toBeVisible();
  await app.button('Finished at planned end').click();
  await app.goToTab('History');
  await expect(app.text('17:00–18:00')).toBeVisible();
});

test('if the clock was set back, Stop asks for the length', async ({ app }) => {
  await app.open('/', { rows: [work, aRunningSession(work, '11:00', '11:30')] });
  await app.button('Stop').click();
  await app.choice('45 minutes').click();
  await app.button('Save').click();
  await expect(app.text('Recorded 45 m of Deep work')).toBeVisible();
});

for (const path of ['/timer', '/no/such/page']) {
  test(`with nothing running, ${path} leads to the Dial`, async ({ app, page }) => {
    await app.open(path);
    await expect(page.getByTestId('dial')).toBeVisible();
  });
}
