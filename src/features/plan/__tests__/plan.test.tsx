import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { watchScreenReader } from '@/phone/screenReader';
import { goToTab, press, renderApp, waitUntil } from '@test/renderApp';
import { aCategory, aPlanItem, aRunningSession, iso } from '@test/rows';
import { GUTTER, HOUR_HEIGHT } from '../grid/geometry';

const work = aCategory('Work', 1);
const seminar = aCategory('Seminar', 1, { isActiveInSlot: false });
const item = aPlanItem(seminar, '10:00', 90);
const rows = [work, seminar, item, aPlanItem(work, '14:00', 60)];
const COLUMN = 50;

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

async function openPlan(options) {
  const device = await renderApp('/plan', { rows, ...options });
  const layout = { width: GUTTER + 7 * COLUMN, height: 600 };
  await act(async () =>
    fireEvent(screen.getByLabelText('Hours of the day'), 'layout', { nativeEvent: { layout } }),
  );
  return device;
}

/** Sends what the native recogniser would, one step at a time, so that a drag can be watched. */
async function pickUp(weekday, hour) {
  const { handlerTag } = getByGestureTestId('plan-carry');
  const touchAt = (column, row) => {
    const [x, y] = [(column + 0.5) * COLUMN, row * HOUR_HEIGHT];
    return { handlerTag, x, y, absoluteX: x + 45, absoluteY: y - 100 };
  };
  const send = (type, event) => act(async () => DeviceEventEmitter.emit(type, event));
  const change = (oldState, state) =>
    send('onGestureHandlerStateChange', { ...touchAt(weekday, hour), oldState, state });

  await change(State.UNDETERMINED, State.BEGAN);
  await change(State.BEGAN, State.ACTIVE);
  return {
    moveTo: (...place) =>
      send('onGestureHandlerEvent', { ...touchAt(...place), state: State.ACTIVE }),
    end: (state = State.END) => change(State.ACTIVE, state),
  };
}

test('a drag shows its times, ticks at each step, renders no other item, and can be undone', async () => {
  const device = await openPlan();
  const bystander = () => screen.getByRole('button', { name: /^Work, Thursday/ }).props;
  const before = bystander();

  const drag = await pickUp(3, 10.5);
  await drag.moveTo(4, 11.7);
  await drag.moveTo(4, 11.8);
  expect(screen.getByText(/Fri 11:15–12:45/)).toBeVisible();
  expect(device.haptics).toEqual(['press', 'tick']);
  expect(bystander()).toBe(before);
  expect(device.data().plan.all[0]).toEqual(item);

  await drag.end();
  expect(screen.getByText('Moved to Friday 11:15')).toBeVisible();
  expect(device.data().plan.all[1]).toMatchObject({
    id: item.id,
    start: iso('2027-01-08T11:15Z'),
  });
  await press('Undo');
  expect(device.data().plan.all[0]).toMatchObject({ id: item.id, start: item.start });
});

test('on return from another tab the grid has not scrolled, and still takes a drag', async () => {
  const device = await openPlan();
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await goToTab('Statistics');
  await waitUntil(device, '10:00:01');
  scrollTo.mockClear();
  await goToTab('Plan');
  expect(scrollTo).not.toHaveBeenCalled();

  const drag = await pickUp(3, 10.5);
  await drag.moveTo(4, 11.8);
  await drag.end();
  expect(screen.getByText('Moved to Friday 11:15')).toBeVisible();
});

test.each([
  ['10:00', '10:50', null],
  ['10:00', '14:00', 14],
  ['23:50', '2027-01-08T00:10Z', 0],
])('left at %s and opened at %s, the grid goes to hour %s', async (time, later, hour) => {
  const device = await openPlan({ time });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await goToTab('Statistics');
  await waitUntil(device, later);
  scrollTo.mockClear();
  await goToTab('Plan');
  const tops = hour === null ? [] : [Math.max(0, hour * HOUR_HEIGHT - 200)];
  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(tops);
});

test('the grid stays where it is while it is looked at across midnight', async () => {
  const device = await openPlan({ time: '23:59' });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  await waitUntil(device, '2027-01-08T00:00Z');
  expect(scrollTo).not.toHaveBeenCalled();
});

test('a cancelled drag moves nothing', async () => {
  const device = await openPlan();
  const drag = await pickUp(3, 10.5);
  await drag.moveTo(4, 12);
  await drag.end(State.CANCELLED);
  expect(device.data().plan.all[0]).toEqual(item);
  expect(screen.queryByText(/Fri 11:30/)).toBeNull();
});

test('Start now comes and goes by itself, at exactly 15 minutes either side', async () => {
  const device = await openPlan({ time: '09:00' });
  const shown = [];
  for (const time of ['09:44:59', '09:45:00', '10:15:00', '10:15:01']) {
    await waitUntil(device, time);
    shown.push(screen.queryByText('Start now') !== null);
  }
  expect(shown).toEqual([false, true, true, false]);
});

test('Start now stops a running timer only if told to, and leaves the dial as it is', async () => {
  const running = aRunningSession(work, '09:30', '10:30');
  const device = await openPlan({ rows: [...rows, running], time: '10:07' });
  await press('Start now');
  expect(screen.getByText('It has run for 37 minutes, which will be recorded.')).toBeVisible();
  await press('Keep going');
  expect(device.data().sessions.running).toEqual(running);

  await press('Start now');
  await press('Stop and start');
  const { sessions, categories } = device.data();
  expect(sessions.finished.all).toMatchObject([{ id: running.id, actualEnd: iso('10:07') }]);
  expect(sessions.running).toMatchObject({
    categoryId: seminar.id,
    sourcePlanItemId: item.id,
    plannedStart: iso('10:07'),
    plannedEnd: iso('11:37'),
  });
  expect(categories.active[1]).toEqual(work);
  expect(screen).toHavePathname('/timer');
});

test('Start now does not discard a session that began before the clock was set back', async () => {
  const running = aRunningSession(work, '10:40', '11:40');
  const device = await openPlan({ rows: [...rows, running] });
  await press('Start now');
  expect(screen.getByText('Stop this timer first')).toBeVisible();
  expect(device.data().sessions.running).toEqual(running);

  await press('Save');
  expect(device.data().sessions).toMatchObject({
    running: { sourcePlanItemId: item.id },
    finished: { all: [{ id: running.id, actualEnd: iso('11:40') }] },
  });
});

test('Start now under the dial turns the Dial into the timer', async () => {
  await renderApp('/', { rows });
  await press('Start now');
  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  expect(screen).toHavePathname('/');
});

test('a screen reader gets the week as a list', async () => {
  await renderApp('/plan', { rows, services: { watchScreenReader } });
  const setScreenReader = (isOn) =>
    act(async () => {
      for (const [event, listener] of AccessibilityInfo.addEventListener.mock.calls)
        if (event === 'screenReaderChanged') listener(isOn);
    });

  await setScreenReader(true);
  expect(screen.queryByTestId('plan-grid')).toBeNull();
  await press('Seminar, 10:00–11:30, Thursday, 1 hour 30 minutes');
  expect(screen.getByText('Edit plan item')).toBeVisible();
  await setScreenReader(false);
});
