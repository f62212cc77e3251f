import type { Locator } from '@playwright/test';
import { aCategory, aPlanItem, aRecord } from '../rows';
import { focusFault } from './everyone/focus';
import { expect, test } from './fixtures';
import { atRest } from './front';

const MOST_TABS = 60;
const PACE_MS = 500;

const work = aCategory('Work', 1);
const rows = [work, aCategory('Study', 2), aRecord(work, '08:00', '09:00')];

const field = (page, name) => page.getByRole('textbox', { name });

/** Gets there by the Tab key alone, and expects to see that it has. */
async function tabTo(control: Locator) {
  const page = control.page();
  await atRest(page);
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate((each) => each === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  expect.soft(await page.evaluate(focusFault)).toBeNull();
}

async function press(control: Locator, key = 'Enter') {
  const page = control.page();
  await tabTo(control);
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + PACE_MS);
  await page.keyboard.press(key);
}

async function type(control: Locator, text: string) {
  await press(control, 'ControlOrMeta+a');
  await control.page().keyboard.type(text);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('by keyboard alone', () => {
  test('the first categories are named, and a timer is started, extended and stopped', async ({
    app,
    page,
  }) => {
    await app.open('/');
    await type(field(page, 'Name for colour 1'), 'Piano');
    await press(app.button('Use these'));
    await press(app.button('Start Piano'));
    await type(field(page, 'Duration'), '40');
    await press(app.button('Start'));
    await press(app.button(/^Extend/), 'Space');
    await expect(app.text('55 m left')).toBeVisible();
    await app.setTime('10:20:30');
    await press(app.button('Stop'));
    await expect(app.text('Recorded 20 m of Piano')).toBeVisible();
  });

  test('a plan item is started, and its timer corrected and discarded', async ({ app, page }) => {
    await app.open('/', { rows: [...rows, aPlanItem(work, '10:00', 50)] });
    await press(app.button('Start now'));
    await press(app.button('Work, change category or start'));
    await press(app.choice('Study'), 'Space');
    await type(field(page, 'Start time'), '0930A');
    await press(app.button('Save'));
    await expect(app.button('Study, change category or start')).toBeFocused();
    await press(app.button('Discard'));
    await press(page.getByRole('dialog').getByRole('button', { name: 'Discard' }));
    await expect(app.button('Start Work')).toBeVisible();
  });

  test('a record is added, edited, found, deleted and brought back', async ({ app, page }) => {
    await app.open('/', { rows });
    await press(page.getByRole('tab', { name: 'History' }));
    await press(app.button('Add a past session'));
    await press(app.button('Save'));
    await press(app.button(/08:00–09:00/));
    await type(field(page, 'Start time'), '0715A');
    await type(field(page, 'Note'), 'Budget');
    await press(app.button('Save'));
    await expect(app.button(/planned/)).toHaveCount(2);

    await press(app.button('Search and filter'));
    await type(field(page, 'Search notes'), 'budget');
    await expect(app.button(/planned/)).toHaveCount(1);
    await press(app.button(/07:15–09:00/));
    await press(app.button('Delete'));
    await expect(app.text('No records match.')).toBeVisible();
    await press(app.button('Undo'));
    await expect(app.button(/07:15–09:00/)).toBeVisible();
  });

  test('a plan item is added, repeated, moved, deleted and copied', async ({ app, page }) => {
    await app.open('/plan', { rows });
    await press(app.button('Add to plan'));
    await press(page.getByRole('checkbox', { name: 'Friday' }), 'Space');
    await press(app.button('Save'));
    await press(app.button(/^Work, Friday/));
    await type(field(page, 'Start time'), '0615A');
    await press(app.button('Save'));

    await press(app.button('Show as a list'));
    await press(app.button(/^Work, .*Thursday/));
    await press(app.button('Delete'));
    await press(app.button('Next week'));
    await press(app.button('Copy last week'));
    await expect(app.button(/^Work, /)).toHaveAccessibleName('Work, 06:15–07:15, Friday, 1 hour');
  });

  test('a range of Statistics is chosen and shared', async ({ app, page }) => {
    await app.open('/statistics', { rows, time: '2027-01-08T10:00Z' });
    await press(app.choice('Day'), 'Space');
    await press(app.button('Previous day'));
    await expect(page.getByTestId('actual-total')).toHaveText('1 h');
    const download = page.waitForEvent('download');
    await press(app.button('Share as CSV'));
    expect((await download).suggestedFilename()).toMatch(/\.csv$/);
  });

  test('a category is added, put on its ring, archived and brought back', async ({ app, page }) => {
    await app.open('/', { rows });
    await press(app.button('Categories'));
    await press(app.button('Add category to colour 3'));
    await type(field(page, 'Name'), 'Email');
    await press(app.choice('Colour 1'), 'Space');
    await press(app.button('Save'));
    await press(app.choice('Email'), 'Space');
    await press(app.button('Edit Study'));
    await press(app.button('Archive'));
    await press(app.button('Bring back Study'));
    await press(app.button('Close'));
    const ringChips = app.button(/^(Start .|Add a category)/);
    await expect(ringChips).toHaveText(['Email', 'Study', 'Add', 'Add', 'Add']);
  });

  test('the appearance and the sound are chosen', async ({ app }) => {
    await app.open('/', { rows });
    await press(app.button('Settings'));
    for (const [setting, choice] of [
      ['Appearance', 'Dark'],
      ['Sound', 'Harp'],
    ]) {
      await press(app.button(new RegExp(`^${setting}`)));
      await press(app.choice(new RegExp(`^${choice}`)), 'Space');
      await press(app.button('Back'));
      await expect(app.button(`${setting} ${choice}`)).toBeVisible();
    }
  });

  test('sync is turned on, its key shown, and turned off', async ({ app, page, siteUrl }) => {
    await app.open('/settings', { rows });
    await press(app.button(/^Sync/));
    await press(app.button('Turn on sync'));
    await type(field(page, 'Server address'), `${siteUrl}\n`);
    await press(app.button('Show key'));
    await expect(app.button('Hide key')).toBeFocused();
    await press(app.button('Turn off sync'));
    await expect(app.button('Turn on sync')).toBeVisible();
  });

  for (const key of ['Enter', 'Space']) {
    test(`a slow press of ${key} on a plan item opens that item`, async ({ app }) => {
      await app.open('/plan', { rows: [work, aPlanItem(work, '11:00', 60)] });
      await app.button(/Thursday 11:00/).press(key, { delay: PACE_MS });
      await expect(app.text('Edit plan item')).toBeVisible();
    });
  }

  test('two quick presses are not taken for a double tap', async ({ app }) => {
    await app.open('/', { rows: [work] });
    for (const name of ['Start Work', 'Start', /^Extend/]) await app.button(name).press('Enter');
    await expect(app.text('45 m left')).toBeVisible();
  });

  for (const [path, opener] of [
    ['/', 'Start Work'],
    ['/categories', 'Add category to colour 3'],
  ]) {
    test(`Escape closes the sheet of “${opener}”, and the focus returns`, async ({ app, page }) => {
      await app.open(path, { rows });
      await press(app.button(opener));
      await expect(page.getByRole('dialog')).toBeVisible();
      await page.keyboard.press('Escape');
      await expect(app.button(opener)).toBeFocused();
    });
  }
});
