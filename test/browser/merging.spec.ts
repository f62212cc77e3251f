import { aCategory, aRecord, aRunningSession } from '../rows';
import { join, readKey, turnOn } from '../sync/syncPage';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';
import { test as base } from './syncFixtures';

const work = aCategory('Work', 1);
const record = aRecord(work, '08:00', '09:00');

/** Brings the devices back online one after another, a minute apart from this hour on. */
type Meet = (hour: string, ...inTurn: AppDriver[]) => Promise<void>;

const test = base.extend<{ apart: (...rows: unknown[]) => Promise<Meet> }>({
  apart: ({ app, other, serverUrl }, provide) =>
    provide(async (...rows) => {
      const cutOff = ({ page }: AppDriver) => page.route(`${serverUrl}/**`, (call) => call.abort());
      await app.open('/settings/sync', { rows: [work, ...rows], time: '09:05' });
      await turnOn(app, serverUrl);
      await expect(app.text('Last synced 09:05')).toBeVisible();
      await other.open('/settings/sync?form=join', { time: '09:05' });
      await join(other, serverUrl, await readKey(app));
      await expect(other.text('Last synced 09:05')).toBeVisible();
      await Promise.all([app, other].map(cutOff));

      return async (hour, ...inTurn) => {
        for (const [turn, device] of inTurn.entries()) {
          await device.page.unrouteAll();
          await device.open('/settings/sync', { time: `${hour}:0${turn}` });
          await expect(device.text(`Last synced ${hour}:0${turn}`)).toBeVisible();
        }
      };
    }),
});

const noteField = ({ page }: AppDriver) => page.getByRole('textbox', { name: 'Note' });

async function save(device: AppDriver) {
  await device.button('Save').click();
  await expect(device.text('Changes saved')).toBeVisible();
}

async function typeNote(device: AppDriver, { id }: { id: string }, note: string, time: string) {
  await device.open(`/session/${id}`, { time });
  await noteField(device).fill(note);
  await save(device);
}

async function stop(device: AppDriver, time: string) {
  await device.open('/', { time });
  await device.button('Stop').click();
  await expect(device.button('View')).toBeVisible();
}

test('a note typed on one device and a finish changed on another both stand', async ({
  app,
  other,
  apart,
}) => {
  const meet = await apart(record);
  await typeNote(app, record, 'Budget', '10:00');
  await other.open(`/session/${record.id}`, { time: '10:05' });
  await other.page.getByLabel('Finish time').fill('09:15');
  await save(other);

  await meet('11', app, other, app);
  for (const device of [app, other]) {
    await device.open('/history', { time: '11:05' });
    await expect(device.button(/^Work · .* · 08:00–09:15.*Budget$/)).toBeVisible();
  }
});

test('a Stop on a device that still shows the timer leaves the record and its note', async ({
  app,
  other,
  apart,
}) => {
  const timer = aRunningSession(work, '09:00', '11:00');
  const meet = await apart(timer);
  await stop(app, '09:40');
  await typeNote(app, timer, 'Budget', '09:41');
  await stop(other, '11:00');

  await meet('12', other, app, other);
  for (const device of [app, other]) {
    await device.open('/history', { time: '12:05' });
    await expect(device.button(/^Work · .* · 09:00–09:40.*Budget$/)).toBeVisible();
  }
});

test('a note that sync replaced is offered back until it is used or dismissed', async ({
  app,
  other,
  apart,
}) => {
  const meet = await apart(record);
  await typeNote(app, record, 'Budget', '10:00');
  await typeNote(other, record, 'Slides', '10:05');
  await meet('11', app, other, app);

  await app.open(`/session/${record.id}`, { time: '11:05' });
  await expect(noteField(app)).toHaveValue('Slides');
  await app.resize({ width: 320, height: 568 });
  await app.button('Add it back').click();
  await expect(noteField(app)).toBeInViewport();
  await expect(noteField(app)).toHaveValue('Slides\nBudget');
  await noteField(app).fill('Budget');
  await save(app);
  await meet('12', app, other);

  await other.open(`/session/${record.id}`, { time: '12:05' });
  await expect(other.text(/replaced the note.*“Slides”/)).toBeVisible();
  await other.button('Dismiss').click();
  for (const device of [app, other]) {
    await device.open(`/session/${record.id}`, { time: '12:10' });
    await expect(noteField(device)).toHaveValue('Budget');
    await expect(device.button('Add it back')).toBeHidden();
  }
});

test('the device whose timer a later one ended says so, and leads to the record', async ({
  app,
  other,
  apart,
}) => {
  const meet = await apart(aCategory('Study', 2));
  for (const [device, slot, time] of [
    [app, 1, '09:10'],
    [other, 2, '09:50'],
  ] as const) {
    await device.open('/', { time });
    await device.sweep({ slot, by: 45 });
    await device.button('Stop').waitFor();
  }

  await meet('10', app, other, app);
  await app.open('/', { time: '10:05' });
  const notice = app.text('Another device started a timer, so Work was stopped at 09:50.');
  await expect(notice).toBeVisible();
  await app.button('View the record').click();
  await expect(app.page.getByLabel('Finish time')).toHaveValue('09:50');
  await expect(notice).toBeHidden();
});
