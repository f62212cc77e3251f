import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { commit } from '@/state/commit';
import { goToTab, press, renderApp, waitUntil } from '@test/renderApp';
import { aCategory, aRecord } from '@test/rows';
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
