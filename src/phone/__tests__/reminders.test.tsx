import { Platform } from 'react-native';
import { addDays } from '@/core/days';
import { changeSettings } from '@/state/actions/settingsActions';
import { chooseLanguage } from '@/state/following/followLanguage';
import * as library from '@test/fakeNotifications';
import { MADE_UP, offerLanguages } from '@test/madeUpLanguage';
import { aCategory, aPlanItem, aSettingsRow, at } from '@test/rows';
import { settled } from '@test/settled';
import { testDevice } from '@test/testDevice';
import { extendSession, startSession, stopSession } from '@test/timerSteps';
import { clock } from '../clock';
import { renameChannels } from '../reminderChannels';
import { reminders } from '../reminders';

jest.mock('expo-notifications', () => jest.requireActual('@test/fakeNotifications'));

const { system, AndroidImportance } = library;
const IS_IOS = Platform.OS === 'ios';
const study = aCategory('Study', 1);
const message = { title: 'Study', body: 'Time’s up', buttons: [], sessionId: 'one' };

const ringTimes = () => [...system.pending.values()].map(({ ringsAt }) => ringsAt).sort();

async function startFiftyMinutes() {
  const device = await testDevice({
    rows: [study, aSettingsRow({ remindBefore5: true, remindOver30: false })],
    services: { reminders, clock: { now: clock.now, local: () => ({ zone: 'UTC' }) } },
  });
  startSession(device.app, { categoryId: study.id, durationMin: 50 });
  await settled();
  return device;
}

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00') });
  jest
    .spyOn(console, 'warn')
    .mockClear()
    .mockImplementation(() => {});
  system.reset();
});

test('a first start prompts, and sets two time-sensitive reminders whose buttons open the app', async () => {
  await startFiftyMinutes();
  expect(system.isGranted).toBe(true);
  expect(ringTimes()).toEqual([at('10:45'), at('10:50')]);
  expect(system.shown.size).toBe(0);

  const { content } = system.pending.get('remindAtEnd');
  expect(content).toMatchObject({ title: 'Study', interruptionLevel: 'timeSensitive' });
  expect(system.categories.get(content.categoryIdentifier)).toMatchObject([
    { buttonTitle: 'Stop', options: { opensAppToForeground: true } },
    { buttonTitle: 'Extend +15 m', options: { opensAppToForeground: true } },
  ]);
});

test('a year’s plan fills the system’s room but for the timer’s, and names its button sparingly', async () => {
  const days = Array.from({ length: 365 }, (_, index) => addDays('2027-01-08', index));
  const named = jest.spyOn(system.categories, 'set');
  const { app } = await testDevice({
    rows: [study, ...days.map((day) => aPlanItem(study, `${day}T09:00Z`, 60))],
    services: { reminders, clock: { now: clock.now, local: () => ({ zone: 'UTC' }) } },
  });
  changeSettings(app, { remindOfPlan: true, remindBefore5: true, remindOver30: true });
  startSession(app, { categoryId: study.id, durationMin: 50 });
  await settled();

  expect(system.pending.size).toBe(IS_IOS ? 64 : 400);
  expect(ringTimes().slice(0, 4)).toEqual(
    ['10:45', '10:50', '11:20', '2027-01-08T09:00Z'].map((time) => at(time)),
  );
  expect(system.categories.get('startItem')).toMatchObject([{ buttonTitle: 'Start now' }]);
  expect(named.mock.calls.length).toBeLessThan(20);
});

test.each([
  ['harp', 'harp.wav', 'harp.wav'],
  ['silent', false, null],
])(
  'a change to %s moves the pending ones to that sound and its channel',
  async (soundId, file, channelSound) => {
    const { app } = await startFiftyMinutes();
    changeSettings(app, { soundId });
    await settled();

    const channel = expect.objectContaining({
      sound: channelSound,
      importance: AndroidImportance.HIGH,
    });
    const heard = [...system.pending.values()].map(({ content, trigger }) => [
      content.sound,
      system.channels.get(trigger.channelId),
    ]);
    expect(heard).toEqual(Array(2).fill([file, IS_IOS ? undefined : channel]));
  },
);

test('Stop takes away the reminder that is shown and the one that is pending', async () => {
  const { app } = await startFiftyMinutes();
  system.deliver('remindBefore5');
  stopSession(app);
  await settled();
  expect([...system.pending, ...system.shown]).toEqual([]);
});

describe.each([
  ['a relaunch', (device) => device.relaunch()],
  ['a return to the app', ({ foreground }) => [false, true].forEach(foreground.set)],
])('%s', (_, comeBack) => {
  test('keeps a ring that is due, which the system has yet to deliver', async () => {
    jest.setSystemTime(at('10:00:00.200'));
    const device = await startFiftyMinutes();
    jest.setSystemTime(at('10:50:00.500'));
    await comeBack(device);
    await settled();
    expect(ringTimes()).toEqual([at('10:50:01')]);
  });

  test('leaves “Time’s up” on show, and takes “5 minutes left” away', async () => {
    const device = await startFiftyMinutes();
    ['remindBefore5', 'remindAtEnd'].forEach(system.deliver);
    jest.setSystemTime(at('10:55'));
    await comeBack(device);
    await settled();
    expect([...system.pending.keys(), ...system.shown.keys()]).toEqual(['remindAtEnd']);
  });

  test('removes what another version left, but not the running timer’s own notification', async () => {
    const device = await startFiftyMinutes();
    const leave = (identifier, data, trigger) =>
      library.scheduleNotificationAsync({ identifier, content: { data }, trigger });
    await leave('pending', {}, { type: 'date', date: at('12:00') });
    await leave('shown', {}, {});
    await leave('ongoing', { quiet: true }, {});
    await comeBack(device);
    await settled();
    expect(ringTimes()).toEqual([at('10:45'), at('10:50')]);
    expect([...system.shown.keys()]).toEqual(['ongoing']);
  });
});

test('an Extend that still ends in the past schedules nothing', async () => {
  const { app } = await startFiftyMinutes();
  jest.setSystemTime(at('12:00'));
  extendSession(app);
  await settled();
  expect([...system.pending, ...system.shown]).toEqual([]);
  expect(console.warn).not.toHaveBeenCalled();
});

test('a past date shows nothing, and leaves no older reminder in its place', async () => {
  await reminders.schedule('remindAtEnd', at('10:30'), 'chime', message);
  await reminders.schedule('remindAtEnd', at('09:59'), 'chime', message);
  expect([...system.pending, ...system.shown]).toEqual([]);
});

test.each([
  ['10:00:00.400', '10:00:02'],
  ['10:30:00.900', '10:30:01'],
])('a reminder for %s is neither lost nor early: it rings at %s', async (due, rings) => {
  await reminders.schedule('remindAtEnd', at(due), 'chime', message);
  expect(ringTimes()).toEqual([at(rings)]);
});

describe('when one call fails', () => {
  async function extendWhileFailing(call) {
    const { app } = await startFiftyMinutes();
    library[call].mockRejectedValueOnce(new Error('Refused'));
    extendSession(app);
    await settled();
    expect(console.warn).toHaveBeenCalledTimes(1);
  }

  test.each([
    'getPermissionsAsync',
    'cancelScheduledNotificationAsync',
    'dismissNotificationAsync',
    'setNotificationCategoryAsync',
    ...(IS_IOS ? [] : ['getNotificationChannelAsync', 'setNotificationChannelAsync']),
  ])('both reminders move in spite of %s', async (call) => {
    await extendWhileFailing(call);
    expect(ringTimes()).toEqual([at('11:00'), at('11:05')]);
  });

  test('a refused reminder does not ring at its old time, and the other is set', async () => {
    await extendWhileFailing('scheduleNotificationAsync');
    expect(ringTimes()).toEqual([at('11:00')]);
  });
});

describe('permission', () => {
  test('can be asked for on a new phone, although Android calls that denied', async () => {
    expect(await reminders.permission('chime')).toBe('askable');
  });

  test('is blocked after one refusal on iOS, and after two on Android', async () => {
    system.accepts = false;
    await reminders.prompt('chime');
    expect(await reminders.permission('chime')).toBe(IS_IOS ? 'blocked' : 'askable');
    await reminders.prompt('chime');
    expect(await reminders.permission('chime')).toBe('blocked');
  });

  const changeChannel = (change) => () => Object.assign([...system.channels.values()][0], change);
  test.each(
    IS_IOS
      ? [['muted', 'sounds are off', () => (system.allowsSound = false)]]
      : [
          ['muted', 'the channel has no sound', changeChannel({ sound: null })],
          ['muted', 'the channel is silent', changeChannel({ importance: AndroidImportance.LOW })],
          ['blocked', 'the channel is off', changeChannel({ importance: AndroidImportance.NONE })],
        ],
  )('is %s once %s in the system’s settings', async (permission, _, change) => {
    await reminders.prompt('chime');
    expect(await reminders.permission('chime')).toBe('allowed');
    change();
    expect(await reminders.permission('chime')).toBe(permission);
  });
});

test.each([
  ['a reminder shows and sounds', { sessionId: 'one' }, true],
  ['a quiet notification is only listed', { quiet: true }, false],
])('while the app is open, %s', async (_, data, isAlert) => {
  expect(await system.handler.handleNotification({ request: { content: { data } } })).toEqual({
    shouldShowBanner: isAlert,
    shouldPlaySound: isAlert,
    shouldShowList: true,
    shouldSetBadge: false,
  });
});

describe('after a change of language', () => {
  offerLanguages(MADE_UP);

  test('pending reminders, their buttons and every channel are reworded', async () => {
    const { app } = await startFiftyMinutes();
    changeSettings(app, { soundId: 'harp' });
    await settled();
    const times = ringTimes();

    chooseLanguage(app, MADE_UP.code);
    await renameChannels();
    await settled();
    const words = [
      ...[...system.pending.values()].map(({ content }) => content.body),
      ...[...system.categories.values()].flat().map(({ buttonTitle }) => buttonTitle),
      ...[...system.channels.values()].map(({ name }) => name),
    ];
    expect(words.filter((each) => /[a-z]/i.test(each))).toEqual([]);
    expect(system.channels.size).toBe(IS_IOS ? 0 : 2);
    expect(ringTimes()).toEqual(times);
  });
});
