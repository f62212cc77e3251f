import { aCategory, aRecord } from '../rows';
import { expect, test } from './fixtures';

const work = aCategory('Work', 1);
const on = (day) => aRecord(work, `${day}T09:00Z`, `${day}T10:00Z`);
const rows = [work, ...['2024-02-27', '2024-02-29', '2024-03-01', '2027-01-07'].map(on)];

const firstDay = (page) => page.getByRole('heading', { name: /day/ }).first();

async function jumpToFebruary2024(app, day) {
  await app.open('/history', { rows });
  await app.button('Jump to a date').click();
  await expect(app.button('Friday 8 January')).toBeDisabled();
  await app.button('January 2027').click();
  await app.button('Previous year').click({ clickCount: 3 });
  await app.button('Feb, February 2024').click();
  await app.button(day).click();
}

test('a jump puts a day from years ago at the top, with ways on and back', async ({
  app,
  page,
}) => {
  await jumpToFebruary2024(app, 'Thursday 29 February 2024, has records');
  await expect(firstDay(page)).toHaveText('Thursday 29 February 2024');
  await expect(app.text('Tuesday 27 February 2024')).toBeVisible();

  await app.button('Next day').click();
  await expect(firstDay(page)).toHaveText('Friday 1 March 2024');
  await app.button('Back to today').click();
  await expect(firstDay(page)).toHaveText('Today');
});

test('a jump to an empty day says so, and + adds a session to that day', async ({ app, page }) => {
  await jumpToFebruary2024(app, 'Wednesday 28 February 2024');
  await expect(app.text('Nothing recorded on this day.')).toBeVisible();
  await app.button('Add a past session').click();
  await app.button('Save').click();
  await expect(firstDay(page)).toHaveText('Wednesday 28 February 2024');
});
