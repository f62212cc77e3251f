import { act, fireEvent, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DIAL, pointAt, ringRadius } from '@/domain/dial/geometry';
import { mergeRows } from '@/state/mergeRows';
import { press, renderApp, renderDevice, waitUntil } from '@test/renderApp';
import { aCategory, aRunningSession, iso } from '@test/rows';

const rows = [aCategory('Deep work', 1), aCategory('Study', 2)];

function touch(slot, degrees) {
  const size = screen.getByTestId('dial').props.style.width;
  const { x, y } = pointAt((ringRadius(slot) * size) / DIAL.size, degrees);
  return { x: x + size / 2, y: y + size / 2 };
}

const drag = (from, to, state = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('sweep'), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      to,
      { state, ...to },
    ]),
  );

test('a newcomer confirms the starters, drags, overruns, relaunches and stops', async () => {
  const first = await renderApp();
  expect(screen.UNSAFE_getAllByType(GestureHandlerRootView)).not.toHaveLength(0);
  expect(first.storage.writes).toEqual([]);

  await press('Use these');
  await drag(touch(2, 300), touch(2, 305));
  expect(screen.getByText('10 m left')).toBeVisible();

  screen.unmount();
  const device = await renderDevice(await first.relaunch());
  await waitUntil(device, '10:12');
  expect(screen.getByText('+2 m over')).toBeVisible();

  await press('Stop');
  expect(screen.getByText('Recorded 12 m of Study')).toBeVisible();
  expect(device.data().sessions.finished.all).toMatchObject([
    { plannedEnd: iso('10:10'), actualEnd: iso('10:12') },
  ]);
});

test('crossing to another ring ticks once and starts that ring’s category', async () => {
  const device = await renderApp('/', { rows });
  await drag(touch(1, 0), touch(2, 45));
  expect(device.haptics).toEqual(['tick', 'success']);
  expect(device.data().sessions.running).toMatchObject({
    categoryId: rows[1].id,
    plannedEnd: iso('11:30'),
  });
});

test('a cancelled touch starts nothing', async () => {
  const device = await renderApp('/', { rows });
  await drag(touch(1, 0), touch(1, 45), State.CANCELLED);
  expect(device.data().sessions.running).toBeNull();
  expect(screen.queryByText('Release to start')).toBeNull();
});

test('a double tap on Start, and then on Stop, acts once', async () => {
  const device = await renderApp('/', { rows });
  await press('Start Study');
  await press('Start', 'button', { times: 2 });
  await waitUntil(device, '10:20');
  await press('Stop', 'button', { times: 2 });

  expect(device.app.archive.rows().filter(({ kind }) => kind === 'session')).toHaveLength(1);
  expect(screen.getByText('Recorded 20 m of Study')).toBeVisible();
  expect(screen).toHavePathname('/');
});

test('a screen reader changes a ring’s category by an action of its chip', async () => {
  const email = aCategory('Email', 1, { isActiveInSlot: false });
  await renderApp('/', { rows: [...rows, email] });
  const chip = screen.getByRole('button', { name: 'Start Deep work' });
  const [{ name: actionName, label }] = chip.props.accessibilityActions;
  expect(label).toBe('Change this ring’s category');

  await act(async () => fireEvent(chip, 'accessibilityAction', { nativeEvent: { actionName } }));
  await press('Email', 'radio');
  expect(screen.getByRole('button', { name: 'Start Email' })).toBeVisible();
});

test('a timer from another device closes the start sheet, and Stop shows the dial as it now is', async () => {
  const device = await renderApp('/', { rows });
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  await press('Start Study');

  const errands = aCategory('Errands', 3);
  await act(async () =>
    mergeRows(device.app, [errands, aRunningSession(errands, '09:50', '10:20')], {
      isFromServer: true,
    }),
  );
  expect(screen.getByText('20 m left')).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /^Start/ })).toEqual([]);

  await press('Stop');
  expect(screen.getByRole('button', { name: 'Start Errands' })).toBeVisible();
  expect(screen.getByLabelText(/Errands.* 09:50 .*10:00/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  await drag(touch(2, 300), touch(2, 305));
  expect(screen.getByText('10 m left')).toBeVisible();
});
