import { act, screen } from 'expo-router/testing-library';
import { actFromOutside } from '@/flows/timerFlow';
import { goToTab, press, renderApp, waitUntil } from '@test/renderApp';
import { aCategory, aPlanItem, aRecord, aRunningSession, iso, nextId } from '@test/rows';

const [work, study, rest] = [aCategory('Work', 1), aCategory('Study', 2), aCategory('Rest', 3)];
const morning = [
  aPlanItem(work, '09:00', 60),
  aPlanItem(study, '10:00', 60, { label: 'Algebra' }),
  aPlanItem(rest, '11:00', 30),
];
const overrunning = aRunningSession(work, '09:00', '10:00');
const open = (route, time, rows) => renderApp(route, { time, rows: [work, study, rest, ...rows] });
const startsOn = (device) => device.data().plan.all.map(({ start }) => start.slice(11, 16));
const offerOf = (length) => screen.queryByText(`Move the rest of today ${length} later?`);

test('a late item stays on the dial, starts with its whole length, and offers to move the rest', async () => {
  const late = aPlanItem(study, '11:00', 120, { label: 'Algebra' });
  const device = await open('/', '11:15', [late, aPlanItem(work, '14:00', 60)]);
  expect(screen.getByRole('button', { name: 'Start now' })).toBeTruthy();

  await waitUntil(device, '11:25');
  expect(screen.getAllByTestId('plan-outline', { includeHiddenElements: true })).toHaveLength(2);
  expect(screen.getByRole('button', { name: '11:00 · 2 h' })).toHaveTextContent(/Algebra/);
  await press('Start late');
  expect(device.data().sessions.running).toMatchObject({
    plannedEnd: iso('13:25'),
    note: 'Algebra',
  });

  expect(offerOf('25 m')).toBeTruthy();
  await press('Move later', 'button', { times: 2 });
  expect([startsOn(device), offerOf('25 m')]).toEqual([['11:00', '14:25'], null]);
  await press('Undo');
  expect(startsOn(device)).toEqual(['11:00', '14:00']);
  expect(offerOf('25 m')).toBeTruthy();
});

test.each([
  ['left on time', '10:30', /plan ends 10:30$/],
  ['sat through whole', '10:50', /plan ends 10:30, probably 10:50$/],
])('the forecast for a lecture that is always joined late, and %s', async (_, end, forecast) => {
  const id = nextId();
  const rows = [2, 3, 4, 5, 6, 7].flatMap((date) => {
    const day = `2027-01-0${date}`;
    const on = (time) => `${day}T${time}Z`;
    const series = { id, day, weekdays: [0, 1, 2, 3, 4, 5, 6] };
    const record = aRecord(study, on('09:20'), on(end), { plannedEnd: iso(on('10:50')) });
    return [aPlanItem(study, on('09:00'), 90, { series }), ...(date < 7 ? [record] : [])];
  });
  const device = await open('/', '08:00', rows);
  await act(async () => device.app.hints.setState({ hasSwept: true }));
  expect(screen.getByText(forecast)).toBeVisible();
});

test('a plan that ends after midnight says that it is tomorrow', async () => {
  const device = await open('/', '15:30', [aPlanItem(work, '19:30', 720)]);
  await act(async () => device.app.hints.setState({ hasSwept: true }));
  expect(screen.getByText(/plan ends 07:30 tomorrow$/)).toBeVisible();
});

test('Switch offers the item that is due, and one tap goes on to it', async () => {
  const device = await open('/', '10:01', [...morning, overrunning]);
  await press('Switch');
  await press('Start now');
  const { running, finished } = device.data().sessions;
  expect(finished.all).toMatchObject([{ categoryId: work.id, actualEnd: iso('10:01') }]);
  expect(running).toMatchObject({ note: 'Algebra', plannedEnd: iso('11:01') });
  expect(screen.queryByText(/^Move the rest/)).toBeNull();

  await press('Switch');
  expect(screen.queryByRole('button', { name: 'Start now' })).toBeNull();
});

test.each(['/', '/plan'])(
  '%s offers the item that has just begun, not the one just over',
  async (route) => {
    const device = await open(route, '10:02', [aPlanItem(rest, '09:55', 5), morning[1]]);
    await press('Start now');
    expect(device.data().sessions.running.categoryId).toBe(study.id);
  },
);

test('Start now in Plan, an overrun and Stop lead back to Plan with the offer', async () => {
  const device = await open('/plan', '09:00', morning);
  await press('Start now');
  await waitUntil(device, '10:23');
  await press('Stop');
  expect(screen).toHavePathname('/plan');
  expect(offerOf('23 m')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Start late' })).toBeNull();
  await goToTab('History');
  await press('Keep the plan');
  expect([startsOn(device), offerOf('23 m')]).toEqual([['09:00', '10:00', '11:00'], null]);
  await goToTab('Plan');
  expect(screen.getByRole('button', { name: 'Start late' })).toBeTruthy();
});

test('"Stop and start" after an overrun offers to move what comes after', async () => {
  const device = await open('/plan', '10:10', [...morning, overrunning]);
  await press('Start now');
  await press('Stop and start');
  expect(screen.getByText('Algebra began 10 m late')).toBeTruthy();
  await press('Move later');
  expect(startsOn(device)).toEqual(['09:00', '10:00', '11:10']);
});

test('a switch to something else offers to move the plan to the end of that', async () => {
  const device = await open('/', '10:23', [...morning, overrunning]);
  const plan = { categoryId: rest.id, durationMin: 10 };
  await act(() => actFromOutside(device.app, { type: 'switch', sessionId: overrunning.id, plan }));
  expect(screen.getByText('That ran 23 m into Algebra')).toBeTruthy();
  await press('Move later');
  expect(startsOn(device)).toEqual(['09:00', '10:33', '11:33']);
});

test('a move accepted 20 minutes after Stop goes to now, and Undo brings the offer back', async () => {
  const device = await open('/', '10:23', [...morning, aRecord(work, '09:00', '10:23')]);
  await waitUntil(device, '10:43');
  await press('Move later');
  expect(startsOn(device)).toEqual(['09:00', '10:43', '11:43']);
  expect(screen.getByRole('button', { name: 'Start now' })).toBeTruthy();
  await press('Undo');
  expect(offerOf('43 m')).toBeTruthy();
});

test('the dial says when the plan ends, and when it probably will', async () => {
  const habit = [2, 3, 4, 5, 6].map((day) =>
    aRecord(study, `2027-01-0${day}T10:00Z`, `2027-01-0${day}T11:25Z`, {
      plannedEnd: iso(`2027-01-0${day}T11:00Z`),
    }),
  );
  await open('/', '09:55', [...morning, ...habit, aRecord(work, '09:00', '09:50')]);
  expect(screen.getByText('50 m today · plan ends 11:30, probably 11:55')).toBeTruthy();
});
