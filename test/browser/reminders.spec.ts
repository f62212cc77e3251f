import { aCategory, aRunningSession } from '../rows';
import { expect, test } from './fixtures';
import { listenTo } from './loudspeaker';

const deepWork = aCategory('Deep work', 1);
const rows = [deepWork];

const PERMISSIONS = {
  allowed: (page) => page.context().grantPermissions(['notifications']),
  denied: (page) => page.context().grantPermissions([]),
  'still being asked for': (page) =>
    page.addInitScript('Notification.requestPermission = () => new Promise(() => {})'),
};

async function reach(app, time, reading) {
  await app.setTime(time);
  await expect(app.text(reading)).toBeVisible();
}

for (const [permission, arrange] of Object.entries(PERMISSIONS)) {
  test.describe(`with notifications ${permission}`, () => {
    let heard;

    test.beforeEach(async ({ app, page }) => {
      heard = await listenTo(page);
      await arrange(page);
      await app.open('/', { rows });
      // Setting a reminder fetches its sound. The clock must not jump past one that is still unset.
      const reminderSet = page.waitForRequest(/chime/);
      await app.sweep({ by: 5 });
      await reminderSet;
      await reach(app, '10:09:59', '1 s left');
    });

    test('a 10-minute plan sounds once, at 10 minutes, and runs on to 12', async ({
      app,
      page,
    }) => {
      await reach(app, '10:10', 'Time’s up');
      await expect.poll(() => heard).toHaveLength(1);
      await reach(app, '10:11', '+1 m over');
      await app.reload();
      await reach(app, '10:12', '+2 m over');
      await app.button('Stop').click();

      await app.goToTab('History');
      await expect(app.button(/^Deep work/)).toContainText(/12\sm.*planned 10\sm/);
      expect(heard).toEqual(['chime at 10:10:00']);
    });

    test('a hidden tab sounds, and not again when it is back in view', async ({ app }) => {
      await app.setForeground(false);
      await app.setTime('10:10');
      await expect.poll(() => heard).toHaveLength(1);
      await app.setForeground(true);
      await reach(app, '10:11', '+1 m over');
      await reach(app, '10:12', '+2 m over');
      expect(heard).toEqual(['chime at 10:10:00']);
    });
  });
}

test('with notifications denied, the session runs and Settings says so', async ({ app, page }) => {
  // Chromium refuses the prompt by itself in a private window, which each test has.
  await app.open('/settings', { rows });
  await expect(page.getByRole('alert')).toBeHidden();
  await app.button('Close').click();
  await app.sweep({ by: 45 });
  await app.button('Settings').click();

  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  await app.button('Open system settings').click();
  await expect(page.getByRole('status')).toContainText('this site’s settings');
  await app.button('Close').click();
  await reach(app, '10:30', '1 h left');
});

test('Extend moves the notification, which names the category and opens the timer', async ({
  app,
  page,
}) => {
  const heard = await listenTo(page);
  await PERMISSIONS.allowed(page);
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shown.push(this);
      }
    };
  });
  await app.open('/', { rows: [deepWork, aRunningSession(deepWork, '10:00', '10:10')] });
  await app.button('Extend +15 minutes').click();
  await reach(app, '10:10', '15 m left');
  await reach(app, '10:24', '1 m left');
  await app.button('Settings').click();
  await app.setTime('10:25');

  await expect.poll(() => heard).toEqual(['chime at 10:25:00']);
  expect(await page.evaluate(() => window.shown.map(({ title }) => title))).toEqual(['Deep work']);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page).toHaveURL(/\/timer$/);
});

for (const permission of ['allowed', 'denied']) {
  test(`a refusal to autoplay is no error, with notifications ${permission}`, async ({
    app,
    page,
  }) => {
    await PERMISSIONS[permission](page);
    await page.addInitScript(() => {
      HTMLMediaElement.prototype.play = () =>
        Promise.reject(new DOMException('The user has not interacted', 'NotAllowedError'));
    });
    await app.open('/', { rows: [deepWork, aRunningSession(deepWork, '10:00', '10:10')] });
    await reach(app, '10:09', '1 m left');
    const warning = page.waitForEvent('console', (line) => line.text().includes('not interacted'));
    await app.setTime('10:10');
    await warning;
    await reach(app, '10:12', '+2 m over');
  });
}
