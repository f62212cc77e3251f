import { act, screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Linking, Platform } from 'react-native';
import { reminders } from '@/phone/reminders';
import { system } from '@test/fakeNotifications';
import { press, renderApp, renderDevice } from '@test/renderApp';
import { aCategory, aPlanItem, at, iso } from '@test/rows';
import { settled } from '@test/settled';
import { discardSession, startSession } from '@test/timerSteps';

jest.mock('expo-notifications', () => jest.requireActual('@test/fakeNotifications'));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const study = aCategory('Study', 1);

const happen = (event) =>
  act(async () => {
    event();
    await settled();
  });

const start = ({ app }) =>
  happen(() => startSession(app, { categoryId: study.id, durationMin: 50 }));

const plannedEndOn = (device) => device.data().sessions.running?.plannedEnd;

async function openSettings() {
  const device = await renderApp('/settings', { rows: [study], services: { reminders } });
  jest.setSystemTime(at('10:00'));
  return device;
}

beforeEach(() => system.reset());

test('Dark reaches the status bar, the root background and the system’s pickers, also after a relaunch', async () => {
  const applyAppearance = jest.fn();
  const device = await renderApp('/settings', { services: { applyAppearance } });
  await press(/Appearance/);
  await press('Dark', 'radio');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#101A1C');
  expect(applyAppearance).toHaveBeenLastCalledWith('dark');

  screen.unmount();
  jest.clearAllMocks();
  await renderDevice(await device.relaunch());
  expect(setBackgroundColorAsync.mock.calls).toEqual([['#101A1C']]);
  expect(applyAppearance.mock.calls).toEqual([['dark']]);
});

test('the notice appears after a refusal, leads to the system’s settings, and goes once allowed', async () => {
  system.accepts = false;
  const device = await openSettings();
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  await start(device);
  expect(screen.getByText(/Notifications are off/)).toBeVisible();

  // Android lets an app ask a second time.
  if (Platform.OS === 'android') await press('Allow notifications');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await happen(() => device.foreground.set(false));
  system.isGranted = true;
  await happen(() => device.foreground.set(true));
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

describe('a reminder that has rung', () => {
  let device;
  let reminder;

  beforeEach(async () => {
    device = await openSettings();
    await start(device);
    device.setTime('10:51');
    reminder = system.deliver('remindAtEnd');
  });

  async function coldStart(whileClosed = () => {}) {
    screen.unmount();
    whileClosed();
    device = await renderDevice(await device.relaunch());
  }

  test('opens the timer when tapped, and not again at the next launch', async () => {
    await happen(() => system.tap(reminder));
    expect(screen).toHavePathname('/timer');
    await coldStart();
    expect(screen).toHavePathname('/');
  });

  test('extends once from a cold start, though the press is reported twice', async () => {
    await coldStart(() => system.tap(reminder, 'extend'));
    expect(screen).toHavePathname('/timer');
    expect(plannedEndOn(device)).toBe(iso('11:05'));

    await happen(() => system.tap(reminder, 'extend'));
    expect(plannedEndOn(device)).toBe(iso('11:05'));
    await press('Hide timer');
    expect(screen).toHavePathname('/');
  });

  test('stops from a cold start, and says what was recorded', async () => {
    await coldStart(() => system.tap(reminder, 'stop'));
    expect(screen.getByText('Recorded 51 m of Study')).toBeOnTheScreen();
    expect(device.data().sessions.finished.all).toMatchObject([{ actualEnd: iso('10:51') }]);
  });

  test('leaves a later session alone', async () => {
    await happen(() => discardSession(device.app));
    await start(device);
    await happen(() => system.tap(reminder, 'extend'));
    await happen(() => system.tap(reminder, 'stop'));
    expect(plannedEndOn(device)).toBe(iso('11:41'));
  });

  test('loses no session to a clock that was set back', async () => {
    device.setTime('09:00');
    await happen(() => system.tap(reminder, 'stop'));
    expect(screen).toHavePathname('/timer');
    expect(plannedEndOn(device)).toBe(iso('10:50'));
    expect(screen.getByText('How long did it last?')).toBeOnTheScreen();
  });

  test('pressed days later, from a cold start, asks which end is meant', async () => {
    device.setTime('2027-01-11T09:00Z');
    await coldStart(() => system.tap(reminder, 'stop'));
    await press('Record all 95 hours');
    expect(screen.getByText('Recorded 95 h of Study')).toBeOnTheScreen();
  });
});

test('a tap on a quiet notification opens the timer, if one runs, and changes nothing', async () => {
  const quiet = { content: { data: { quiet: true } } };
  const device = await openSettings();
  await happen(() => system.tap(quiet));
  expect(screen).toHavePathname('/settings');

  await start(device);
  await happen(() => system.tap(quiet));
  expect(screen).toHavePathname('/timer');
  expect(plannedEndOn(device)).toBe(iso('10:50'));
});

describe('before any session, asking for the plan’s reminders prompts for permission', () => {
  test('by turning their switch on', async () => {
    await openSettings();
    await press('When a plan item starts', 'switch');
    expect(system.isGranted).toBe(false);
    await press('When a plan item starts', 'switch');
    await act(settled);
    expect(system.isGranted).toBe(true);
  });

  test('by the notice that shows once something is planned', async () => {
    const rows = [study, aPlanItem(study, '14:00', 60)];
    await renderApp('/settings', { rows, services: { reminders } });
    await screen.findByText('To be reminded of your plan, allow notifications.');
    expect(system.isGranted).toBe(false);
    await press('Allow notifications');
    await act(settled);
    expect(system.isGranted).toBe(true);
    expect(screen.queryByText(/allow notifications/i)).toBeNull();
  });
});
