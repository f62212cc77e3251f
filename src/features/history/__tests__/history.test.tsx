import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DateTimeField } from '@/phone/DateTimeField';
import { storeRows } from '@/state/commit';
import { press, renderApp, renderDevice } from '@test/renderApp';
import { aCategory, aRecord, at, iso } from '@test/rows';
import { justLaunched, testDevice } from '@test/testDevice';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
/** 09:00–10:00 in Berlin. */
const record = aRecord(work, '08:00:17', '09:00:42');

const openHistory = () =>
  renderApp('/history', {
    rows: [work, study, record],
    zone: 'Europe/Berlin',
    services: { DateTimeField },
  });

async function openEditor() {
  const device = await openHistory();
  await press(/09:00–10:00/);
  return () => device.data().sessions.finished.all;
}

const androidDialog = (kind: 'Date' | 'Time') =>
  jest.requireMock(`@react-native-community/datetimepicker/src/specs/NativeModule${kind}Picker`)
    .open;

/** Answers as the platform's native picker does, whose face shows `reading`. */
async function pick(label: string, reading: string) {
  const answer = { timestamp: at(reading), utcOffset: 0 };
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: answer });
  const kind = label.endsWith('date') ? 'Date' : 'Time';
  androidDialog(kind).mockResolvedValueOnce({
    action: `${kind.toLowerCase()}SetAction`,
    ...answer,
  });
  await press(label);
}

test('the picker changes only its own half of a field, and an untouched field keeps its seconds', async () => {
  const stored = await openEditor();
  await pick('Start date', '2027-01-06T00:00Z');
  await pick('Start time', '2027-01-09T23:30:45Z');
  await press('Save');
  expect(screen).toHavePathname('/history');
  expect(stored()).toMatchObject([
    { actualStart: iso('2027-01-06T22:30:42Z'), actualEnd: record.actualEnd },
  ]);
});

if (Platform.OS === 'ios') {
  test('the inline picker shows the time on the device’s clock', async () => {
    await openEditor();
    expect(screen.getByLabelText('Finish time').props).toMatchObject({
      mode: 'time',
      date: at('10:00'),
      timeZoneName: 'UTC',
    });
  });

  test('the back swipe is held while there are changes, and asks', async () => {
    await openEditor();
    const held = () => screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true });
    expect(held()).toEqual([]);
    await press('Study', 'radio');
    await act(async () =>
      fireEvent(held().at(-1), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
    );
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
} else {
  test('the dialog opens once a press, and neither cancelling nor a failure changes the field', async () => {
    await openEditor();
    const open = androidDialog('Time').mockReset();
    open.mockResolvedValueOnce({ action: 'dismissedAction' });
    await press('Finish time');
    await press('Study', 'radio');
    expect(open.mock.calls).toMatchObject([
      [{ value: at('10:00'), timeZoneName: 'UTC', is24Hour: true }],
    ]);

    open.mockRejectedValueOnce(new Error('No activity'));
    await press('Finish time');
    expect(screen.getByText('The picker didn’t open. Try again.')).toBeVisible();
    expect(screen.getByLabelText('Finish time')).toHaveTextContent('10:00');
  });
}

test('going back asks while something is changed, and not once it is put back', async () => {
  await openEditor();
  await pick('Finish time', '10:30');
  await act(async () => router.back());
  await press('Keep editing');
  expect(screen).toHavePathname(`/session/${record.id}`);

  await pick('Finish time', '10:00');
  await act(async () => router.back());
  expect(screen).toHavePathname('/history');
});

test('saving keeps what sync changed meanwhile, and a double tap saves once', async () => {
  const { app, data } = await openHistory();
  await press(/09:00–10:00/);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Budget');
  const synced = { categoryId: study.id, actualEnd: iso('09:20') };
  await act(async () => storeRows(app, [{ ...record, ...synced }], { isPending: false }));
  await press('Save', 'button', { times: 2 });
  expect(data().sessions.finished.all).toMatchObject([{ ...synced, note: 'Budget' }]);
  expect(screen).toHavePathname('/history');

  await press('Undo');
  expect(screen.queryByText('Budget')).toBeNull();
});

const SWIPE_Y = 200;

const touch = (element, pageY = SWIPE_Y) =>
  fireEvent(element, 'startShouldSetResponderCapture', { nativeEvent: { pageY } });

const swipe = () =>
  act(async () => {
    fireGestureHandler(getByGestureTestId('history-swipe'), [
      { state: State.BEGAN, absoluteY: SWIPE_Y },
      { state: State.ACTIVE, translationX: -20 },
      { state: State.END, translationX: -150 },
    ]);
    await jest.advanceTimersByTimeAsync(200);
  });

test('a swipe on a heading leaves the row that was touched before', async () => {
  const { data } = await openHistory();
  touch(screen.getByRole('button', { name: /09:00–10:00/ }));
  touch(screen.getByText('Today'));
  await swipe();
  expect(data().sessions.finished.all).toHaveLength(1);
});

test('a swipe that a busy phone reports after the next touch leaves that touch’s row', async () => {
  await renderApp('/history', { rows: [work, study, record, aRecord(study, '07:00', '08:00')] });
  touch(screen.getByRole('button', { name: /^Work/ }));
  touch(screen.getByRole('button', { name: /^Study/ }), SWIPE_Y + 70);
  await swipe();
  expect(screen.getByRole('button', { name: /^Study/ })).toBeVisible();
});

test('a swipe deletes, and so does a screen reader’s action', async () => {
  await openHistory();
  touch(screen.getByRole('button', { name: /09:00–10:00/ }));
  await swipe();
  expect(screen.getByText('No records yet – start one from the dial.')).toBeVisible();

  await press('Undo');
  fireEvent(screen.getByRole('button', { name: /09:00–10:00/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(screen.getByText('No records yet – start one from the dial.')).toBeVisible();
});

test('just after a launch the last days show, and a search gives no total until all is read', async () => {
  jest.useFakeTimers();
  const old = aRecord(work, '2025-03-03T08:00Z', '2025-03-03T10:00Z');
  const device = await testDevice({ rows: [work, old, record] });
  const app = await justLaunched(device.storage);
  await renderDevice({ ...device, app }, '/history');
  expect(screen.getAllByRole('button', { name: /planned/ })).toHaveLength(1);

  await press('Search and filter');
  await press('Work', 'radio');
  expect(screen.queryByText(/in all$/)).toBeNull();
  await act(() => app.load());
  expect(screen.getByText('3 h in all')).toBeVisible();
});
