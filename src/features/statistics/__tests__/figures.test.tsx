import { screen } from 'expo-router/testing-library';
import { goToTab, press, renderApp, renderDevice } from '@test/renderApp';
import { aCategory, aRecord, aRunningSession, iso } from '@test/rows';

const work = aCategory('Work', 1);
const sleep = aCategory('Sleep', 3);
const actualTotal = () => screen.getByTestId('actual-total');
const on = (day, from, to, more?) => aRecord(work, `${day}T${from}Z`, `${day}T${to}Z`, more);

test('an overrun past midnight is over, and not unplanned, on the second day', async () => {
  const record = aRecord(work, '2027-01-06T22:30Z', '00:40', {
    plannedEnd: iso('2027-01-06T23:30Z'),
  });
  await renderApp('/statistics?range=day', { rows: [work, record] });
  expect(screen.getByLabelText('Actual 40 minutes · 40 minutes over')).toBeVisible();
  expect(screen.getByLabelText(/^Work, 40 minutes, 40 minutes over/)).toBeVisible();
  expect(screen.queryByText(/not planned/)).toBeNull();
});

test('the days of a chart that runs over several months are told apart by month', async () => {
  const rows = [work, on('2026-11-16', '09:00', '10:00'), on('2027-01-04', '09:00', '10:00')];
  await renderApp('/statistics?range=all', { rows });
  const labels = screen.getAllByText(/^(\d\d?|Dec|Jan)$/, { includeHiddenElements: true });
  expect(labels.slice(0, 5).map(({ children }) => children[0])).toEqual([
    '20',
    'Dec',
    '10',
    '20',
    'Jan',
  ]);
});

test('last week is still chosen after a visit to Plan', async () => {
  await renderApp('/statistics');
  await press('Previous week');
  await goToTab('Plan');
  await goToTab('Statistics');
  expect(screen.getByText('28 December–3 January')).toBeVisible();
});

test('a category’s hours for last year are four taps from the dial', async () => {
  await renderApp('/', {
    rows: [work, on('2026-03-02', '09:00', '11:15'), on('2027-01-04', '09:00', '10:00')],
  });
  await goToTab('Statistics');
  await press('Year', 'radio');
  await press('Previous year');
  await press(/^Work, 2 hours 15 minutes/);
  expect(screen).toHavePathname(`/category/${work.id}`);
  expect(screen.getByLabelText('2 hours 15 minutes · 2.25 hours · 1 record')).toBeVisible();
});

test('a year’s average and target count from the category’s first record', async () => {
  const weeklyTarget = { bound: 'atLeast', minutes: 7 * 60 };
  await renderApp(`/category/${sleep.id}?range=year&date=2026-12-31`, {
    rows: [
      work,
      { ...sleep, weeklyTarget },
      on('2026-03-02', '09:00', '11:15'),
      aRecord(sleep, '2026-12-22T09:00Z', '2026-12-22T16:00Z'),
      aRecord(sleep, '2026-12-29T09:00Z', '2026-12-29T12:00Z'),
    ],
  });
  expect(screen.getByText('1 h a day on average')).toBeVisible();
  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('this week is measured against last week up to the start of the running timer', async () => {
  await renderApp('/statistics', {
    rows: [
      work,
      on('2026-12-28', '09:00', '10:00'),
      on('2026-12-31', '08:00', '12:00'),
      on('2027-01-04', '09:00', '10:30'),
      aRunningSession(work, '08:00', '12:00'),
    ],
  });
  expect(screen.getByText('30 m more than by now last week')).toBeVisible();
});

test('yesterday is measured against the whole day before, though its last timer still runs', async () => {
  await renderApp('/statistics?range=day&date=2027-01-06', {
    rows: [
      work,
      on('2027-01-05', '22:00', '23:30'),
      on('2027-01-06', '09:00', '10:00'),
      aRunningSession(sleep, '2027-01-06T22:30Z', '06:30'),
    ],
  });
  expect(screen.getByText('30 m less than the day before')).toBeVisible();
});

test('a category that is left out stays so after a relaunch, and the screen says it', async () => {
  const device = await renderApp('/statistics', {
    rows: [work, sleep, aRecord(sleep, '00:00', '07:00'), aRecord(work, '08:00', '09:00')],
  });
  await press('Leave out…');
  await press('Sleep', 'switch');
  await press('Done');
  expect(actualTotal()).toHaveTextContent('1 h');

  screen.unmount();
  await renderDevice(await device.relaunch(), '/statistics');
  expect(actualTotal()).toHaveTextContent('1 h');
  await press('Sleep is left out, Change');
  await press('Sleep', 'switch');
  await press('Done');
  expect(actualTotal()).toHaveTextContent('8 h');
  expect(screen.queryByText(/left out/)).toBeNull();
});
