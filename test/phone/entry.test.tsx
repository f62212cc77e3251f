import { Platform } from 'react-native';
import { HOUR, toIso } from '@/core/time';
import { keyFrom } from '@/domain/sync/syncKey';
import { seedIfEmpty } from '../../dev/seedIfEmpty';
import { system } from '../fakeNotifications';
import { MemoryStorage } from '../memoryStorage';
import { aCategory, aPlanItem, aRunningSession, at } from '../rows';
import { android } from '../widgets/androidStandIn';
import { ios } from '../widgets/iosStandIn';
import { kill, launch } from './launch';
import { install, phone } from './nativeModules';

const IS_IOS = Platform.OS === 'ios';
const TAB = IS_IOS ? 'button' : 'tab';

const setTime = (time) => jest.setSystemTime(at(time));
const ringTimes = () => [...system.pending.values()].map(({ ringsAt }) => ringsAt);
const widgetText = () =>
  IS_IOS ? ios.timeline[0].props.title : android.tile.light.props.accessibilityLabel;

const warn = jest.spyOn(console, 'warn');

beforeEach(() => {
  jest.useFakeTimers({ now: at('09:59') });
  warn.mockClear();
  install();
});

afterEach(() => {
  kill();
  // A service's failure is only logged, so a test would otherwise miss it.
  expect(warn).not.toHaveBeenCalled();
});

/** From a first launch: Study, from 10:00 to 11:30. */
async function startStudy() {
  const app = await launch();
  await app.press('Use these');
  setTime('10:00');
  await app.drag(2, 45);
  await app.shows('1 h 30 m left');
  return app;
}

test('a first launch, a drag, a relaunch and Stop leave the record in History', async () => {
  await startStudy();
  expect(phone.isSplashShown).toBe(false);
  expect(ringTimes()).toContain(at('11:30'));
  expect(widgetText()).toContain('Study');

  setTime('10:40');
  const second = await launch();
  await second.shows('50 m left');
  await second.press('Stop');
  expect([...system.pending, ...system.shown, ...ios.activities]).toEqual([]);
  expect(widgetText()).toBe('No timer – tap to plan');

  const third = await launch();
  await third.press('History', TAB);
  await third.shows(/10:00–10:40/);
  await third.shows(/planned 1 h 30 m/);
});

test('a reinstall finds the sync key in the keychain, and offers to restore', async () => {
  phone.keychain.set('sync.key', keyFrom(new Uint8Array(26).fill(7)));
  await (await launch()).shows('Restore your records');
});

test('a link to a screen opens it', async () => {
  await (await launch('sweephand:///settings')).shows('Appearance');
});

describe(IS_IOS ? 'the Live Activity' : 'the ongoing notification', () => {
  /** A button as it is now. Its press goes to an open app, or else launches one. */
  function lockScreenButton(action) {
    const link = ios.activities[0]?.props[action].url;
    const notification = system.shown.get('running-timer');
    const buttons = system.categories.get(notification?.content.categoryIdentifier);
    const tap = () =>
      system.tap(notification, buttons.find(({ identifier }) => identifier === action).identifier);
    return {
      pressIn: (app) => (IS_IOS ? app.openLink(link) : app.happen(tap)),
      pressWhileClosed() {
        kill();
        if (!IS_IOS) tap();
        return launch(link);
      },
    };
  }

  test('extends once from a closed app, and again by its new button', async () => {
    await startStudy();
    const extend = lockScreenButton('extend');
    const app = await extend.pressWhileClosed();
    await app.shows('1 h 45 m left');
    await extend.pressIn(app);
    await app.shows('1 h 45 m left');
    expect(ringTimes()).toContain(at('11:45'));

    await lockScreenButton('extend').pressIn(app);
    await app.shows('2 h left');
  });

  test('stops from a closed app, and then does nothing to the next session', async () => {
    await startStudy();
    const [stop, extend] = ['stop', 'extend'].map(lockScreenButton);
    setTime('10:30');
    const app = await stop.pressWhileClosed();
    await app.shows('Recorded 30 m of Study');

    // The same planned end, so that only the session tells them apart.
    setTime('11:00');
    await app.drag(1, 15);
    await extend.pressIn(app);
    await stop.pressIn(app);
    await app.shows('30 m left');
  });
});

describe('a quick action', () => {
  /** Study planned for 90 minutes, then Rest for 30. */
  async function recordTwo() {
    const app = await startStudy();
    setTime('11:00');
    await app.press('Stop');
    await app.drag(3, 15);
    setTime('11:20');
    await app.press('Stop');
    setTime('12:00');
    return app;
  }

  test('is offered for each category that was used, the last first, with its length', async () => {
    await recordTwo();
    expect(phone.quickActions).toMatchObject(
      IS_IOS
        ? [
            { title: 'Rest', subtitle: '30 minutes' },
            { title: 'Study', subtitle: '1 hour 30 minutes' },
          ]
        : [{ title: 'Rest · 30\u00a0m' }, { title: 'Study · 1\u00a0h\u00a030\u00a0m' }],
    );
  });

  test('starts its timer from a closed app, and not again when the screens are remade', async () => {
    await recordTwo();
    const app = await launch(phone.quickActions[1].id);
    await app.shows('1 h 30 m left');
    setTime('12:10');
    await app.press('Stop');
    await app.remakeScreens();
    await app.press('History', TAB);
    await app.shows(/12:00–12:10/);
    expect(ringTimes()).toEqual([]);
  });

  test('asks before it ends a timer that runs', async () => {
    const app = await recordTwo();
    const [rest, study] = phone.quickActions;
    await app.openLink(study.id);
    setTime('12:20');
    await app.openLink(rest.id);
    expect(widgetText()).toContain('Study');
    await app.press('Stop and start');
    await app.shows('30 m left');
    expect(widgetText()).toContain('Rest');
  });
});

describe('a plan item’s reminder', () => {
  const [work, study] = [aCategory('Work', 1), aCategory('Study', 2)];
  const timer = aRunningSession(work, '09:30', '10:50');
  const items = Array.from({ length: 200 }, (_, index) =>
    aPlanItem(study, toIso(at('11:00') + index * 6 * HOUR), 90, { label: 'Algebra' }),
  );

  async function launchWith(...rows) {
    const storage = new MemoryStorage();
    await seedIfEmpty(storage, [work, study, ...items, ...rows]);
    phone.storage = new Map(storage.values);
    await (await launch()).until(() => expect(ringTimes()).toContain(at('11:00')));
  }

  /** The first item's rings at 11:00 with the app closed. Returns a press on its Start now. */
  function ringWhileClosed() {
    kill();
    setTime('11:00');
    const [id] = [...system.pending].find(([, { ringsAt }]) => ringsAt === at('11:00'));
    const notification = system.deliver(id);
    const [button] = system.categories.get(notification.content.categoryIdentifier);
    expect(button).toMatchObject({
      buttonTitle: 'Start now',
      options: { opensAppToForeground: true },
    });
    return () => system.tap(notification, button.identifier);
  }

  test('with 200 items and a timer, the system holds no more than it can, the timer’s too', async () => {
    await launchWith(timer);
    expect(system.pending.size).toBe(IS_IOS ? 63 : 399);
    expect(ringTimes()).toEqual(
      expect.arrayContaining(['10:50', '11:20', '11:00', '11:10'].map(at)),
    );
  });

  test('starts the item from a closed app, with its label as the note, and only once', async () => {
    await launchWith();
    const press = ringWhileClosed();
    press();
    const app = await launch();
    await app.shows('1 h 30 m left');
    await app.shows('Algebra');
    await app.until(() => expect(ringTimes()).not.toContain(at('11:10')));

    setTime('11:05:30');
    await app.happen(press);
    await app.press('Stop');
    await app.shows('Recorded 5 m of Study');
    await app.happen(press);
    await app.shows('You have begun that one already');
    expect(widgetText()).toBe('No timer – tap to plan');
  });

  test('asks before it ends a timer that runs', async () => {
    await launchWith(timer);
    ringWhileClosed()();
    const app = await launch();
    await app.shows('Stop and start');
    expect(widgetText()).toContain('Work');
    await app.press('Stop and start');
    await app.shows('1 h 30 m left');
    expect(widgetText()).toContain('Study');
  });
});
