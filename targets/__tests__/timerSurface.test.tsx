import fc from 'fast-check';
import { Platform } from 'react-native';
import { MINUTE } from '@/core/time';
import { endedAt } from '@/domain/sessions/session';
import { saveCategory } from '@/state/actions/categoryActions';
import { runningSession } from '@/state/actions/timerActions';
import { storeRows } from '@/state/commit';
import { aRunningSession, at } from '@test/rows';
import { settled } from '@test/settled';
import { discardSession, extendSession, stopSession } from '@test/timerSteps';
import { android } from '@test/widgets/androidStandIn';
import { ios } from '@test/widgets/iosStandIn';
import { openPhone, reopen, start, STUDY, withTimer } from '@test/widgets/phone';

const lineOf = ({ props }) => props.words?.[props.phase].nameFirst ?? props.title;

/** The widget, and the Live Activities or ongoing notifications. */
const shown = () =>
  Platform.OS === 'ios'
    ? { widget: lineOf(ios.timeline[0]), cards: [...ios.activities, ...ios.lingering].map(lineOf) }
    : {
        widget: android.tile.light.props.accessibilityLabel,
        cards: [...android.notifications.values()].map(({ content }) => content.title),
      };

async function expectShown(line) {
  await settled();
  expect(shown()).toEqual({ widget: line ?? 'No timer – tap to plan', cards: line ? [line] : [] });
}

const warn = jest.spyOn(console, 'warn');
beforeEach(() => warn.mockClear());
// A display's failure is only logged, so a test would otherwise miss it.
afterEach(() => expect(warn).not.toHaveBeenCalled());

it('is idle from the first launch', async () => {
  await openPhone();
  await expectShown(null);
});

it('follows a start, an Extend and a new name', async () => {
  const { app } = await withTimer();
  await expectShown('Study · ends 10:50');
  extendSession(app);
  await expectShown('Study · ends 11:05');
  saveCategory(app, { name: 'Thesis', slot: 2 }, STUDY);
  await expectShown('Thesis · ends 11:05');
});

it.each([
  ['Stop', stopSession],
  ['Discard', discardSession],
  [
    'a Stop that arrives by sync',
    (app) => {
      storeRows(app, [endedAt(runningSession(app), at('10:20'))], {
        isPending: false,
      });
    },
  ],
])('is idle at once after %s', async (_, end) => {
  const phone = await withTimer();
  phone.setTime('10:30');
  end(phone.app);
  await expectShown(null);
});

it('shows one timer after a relaunch, and can still clear it', async () => {
  const phone = await withTimer();
  phone.setTime('11:00');
  const { app } = await phone.relaunch();
  await expectShown('Study · over since 10:50');
  stopSession(app);
  await expectShown(null);
});

it('shows the end in the new zone after a journey', async () => {
  const phone = await withTimer();
  phone.clock.zone = 'Europe/Berlin';
  await reopen(phone);
  await expectShown('Study · ends 11:50');
});

it('never hands over a note', async () => {
  await openPhone({ rows: [aRunningSession(STUDY, '09:50', '10:50', { note: 'Private' })] });
  await expectShown('Study · ends 10:50');
  expect(JSON.stringify([ios, android.tile, [...android.notifications]])).not.toContain('Private');
});

it('skips the widgets silently in a build without them, such as Expo Go', async () => {
  const { app } = await withTimer({ hasWidgets: false });
  expect(runningSession(app)).not.toBeNull();
  expect([ios.timeline, ios.activities, android.tile]).toEqual([[], [], null]);
});

it('shows exactly the running session after any run of actions, however quick', async () => {
  const actions = [start, extendSession, stopSession, discardSession, 'relaunch', 'wait'];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...actions)), async (steps) => {
      let phone = await openPhone();
      for (const step of steps) {
        if (typeof step === 'function') step(phone.app);
        else await settled();
        if (step === 'relaunch') phone = await phone.relaunch();
        if (step === 'wait') {
          phone.clock.time += 130 * MINUTE;
          await reopen(phone);
        }
      }
      const end = runningSession(phone.app)?.plannedEnd;
      const verb = Date.parse(end) > phone.clock.time ? 'ends' : 'over since';
      await expectShown(end && `Study · ${verb} ${end.slice(11, 16)}`);
    }),
  );
});
