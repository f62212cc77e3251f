import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { commit } from '@/state/commit';
import { goToTab, press, renderApp, waitUntil } from '@test/renderApp';
import { aCategory, aRecord, iso } from '@test/rows';
import { ribbonLayout } from '../ribbon/ribbonLayout';

const study = aCategory('Study', 2);
const record = aRecord(study, '08:00', '09:00');
const rows = [study, record];
const actualTotal = () => screen.getByTestId('actual-total', { includeHiddenElements: true });

async function tapThursday(hour, state) {
  const ribbon = screen.getByLabelText(/^Recorded time by day/);
  await act(async () => fireEvent(ribbon, 'layout', { nativeEvent: { layout: { width: 240 } } }));
  await act(() => jest.advanceTimersByTimeAsync(0));
  const touch = { x: hour * 10, y: 3.5 * ribbonLayout(false).rowHeight };
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('ribbon-tap'),
      [State.BEGAN, State.ACTIVE, state].map((step) => ({ state: step, ...touch })),
    ),
  );
}

test('a tap on the ribbon opens the record, and a cancelled one does not', async () => {
  await renderApp('/statistics', { rows });
  await tapThursday(8.5, State.CANCELLED);
  expect(screen).toHavePathname('/statistics');
  await tapThursday(8.5, State.END);
  expect(screen).toHavePathname(`/session/${record.id}`);
});

test('a tap on the seeming gap of a category that is left out opens its record', async () => {
  // At the instant of the test before, this would be the second half of a double tap.
  const { app } = await renderApp('/statistics', { rows, time: '11:00' });
  await act(async () => app.hints.setState({ leftOutIds: [study.id] }));
  await tapThursday(8.5, State.END);
  expect(screen).toHavePathname(`/session/${record.id}`);
});

test('a tap on a gap in the ribbon opens the form for that hour, which closes to the same range', async () => {
  const later = aRecord(study, '13:00', '14:00');
  await renderApp('/statistics?range=month', { rows: [...rows, later], time: '15:00' });
  await tapThursday(11, State.END);
  expect(screen).toHavePathname('/session/new');
  expect(screen).toHaveSearchParams({ start: iso('10:30'), end: iso('11:30') });
  await press('Close');
  expect(screen).toHavePathnameWithParams('/statistics?range=month');
});

test('the shown range goes to the share sheet as a file', async () => {
  const { files } = await renderApp('/statistics?range=day', { rows });
  await press('Share as CSV');
  expect(files.shared).toEqual([
    {
      name: 'sweephand-2027-01-07.csv',
      text: expect.stringContaining('"Study","2027-01-07T08:00:00+00:00"'),
    },
  ]);
});

test('steps made in quick succession all count, also if the tab is left at once', async () => {
  await renderApp('/statistics', { rows });
  await fireEvent.press(screen.getByRole('radio', { name: 'Month' }));
  await fireEvent.press(screen.getByLabelText('Previous month'));
  await fireEvent.press(screen.getByLabelText('Previous month'));
  expect(screen.getByLabelText(/^November 2026/)).toBeOnTheScreen();
  await goToTab('Dial');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen).toHavePathnameWithParams('/');
  await goToTab('Statistics');
  expect(screen).toHaveSearchParams({ range: 'month', date: '2026-11-07' });
});

test.each([
  ['2026-12-14', '2026-12-18', 'Week', /^14–20 December/],
  ['2026-10-01', '2026-10-31', 'Month', /^October 2026/],
  ['2026-12-20', '2027-01-08', 'Week', /^4–10 January/],
])('from %s to %s, %s stays with those days', async (from, to, unit, title) => {
  await renderApp(`/statistics?range=custom&from=${from}&to=${to}&date=2026-11-07`, { rows });
  await press(unit, 'radio');
  expect(screen.getByLabelText(title)).toBeOnTheScreen();
});

test('a range that is chosen as a category’s page opens or closes stays with its own page', async () => {
  await renderApp('/statistics', { rows });
  await press('Month', 'radio');
  await press(/^Study/);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen).toHaveSearchParams({ id: study.id, range: 'month' });

  await press('Year', 'radio');
  await act(async () => router.back());
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen).toHavePathname('/statistics');
  expect(screen).toHaveSearchParams({ range: 'month' });
});

test('a list under the charts is still open on return from a tab that added a record', async () => {
  const device = await renderApp('/statistics?range=month', { rows });
  await press('Show as list');
  await goToTab('Dial');
  await waitUntil(device, '10:00:01');
  await act(async () => commit(device.app, [aRecord(study, '09:00', '09:30')]));
  await goToTab('Statistics');
  expect(screen.getByText('Hide list')).toBeOnTheScreen();
});

test('the figures rest while out of view, catch up on return, and move on at midnight', async () => {
  const device = await renderApp('/statistics', { rows });
  await goToTab('Dial');
  await waitUntil(device, '10:00:01');
  await act(async () => commit(device.app, [aRecord(study, '09:00', '09:30')]));
  expect(actualTotal()).toHaveTextContent('1 h');
  await goToTab('Statistics');
  expect(actualTotal()).toHaveTextContent('1 h 30 m');

  await waitUntil(device, '2027-01-11T00:00Z');
  expect(screen.getByText('11–17 January')).toBeVisible();
  expect(screen.getByText('Nothing recorded in this range.')).toBeVisible();
});
