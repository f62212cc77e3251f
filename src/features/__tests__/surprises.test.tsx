import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { tombstoneOf } from '@/domain/stamps';
import { storeRows } from '@/state/commit';
import { press, renderApp, waitUntil } from '@test/renderApp';
import { aCategory, aPlanItem, aRecord, aRunningSession, iso } from '@test/rows';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

describe('when sync brings a change', () => {
  const arrive = ({ app }, row) => act(async () => storeRows(app, [row], { isPending: false }));

  test('the category editor keeps a new name, and guards a new colour', async () => {
    const device = await renderApp('/categories', { rows: [work] });
    await press('Edit Work');
    await press('Colour 3', 'radio');
    await arrive(device, { ...work, name: 'Thesis' });
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)));
    await press('Keep editing');
    await press('Save');
    expect(device.data().categories.all).toMatchObject([{ name: 'Thesis', slot: 3 }]);
  });

  test('the plan editor keeps a new start and category', async () => {
    const item = aPlanItem(work, '14:00', 60);
    const device = await renderApp('/plan', { rows: [work, study, item] });
    await press('Show as a list');
    await press(/^Work, 14:00–15:00, Thursday/);
    const theirs = { start: iso('16:00'), categoryId: study.id };
    await arrive(device, { ...item, ...theirs });
    fireEvent.changeText(screen.getByLabelText(/^Duration/), '90');
    await press('Save');
    expect(device.data().plan.all).toMatchObject([{ ...theirs, durationMin: 90 }]);
  });

  test('a note that is being typed outlives its record’s deletion', async () => {
    const record = aRecord(work, '08:00', '09:00');
    const device = await renderApp(`/session/${record.id}`, { rows: [work, record] });
    fireEvent.changeText(screen.getByLabelText('Note'), 'Budget');
    await arrive(device, tombstoneOf(record));
    await press('Save');
    expect(device.data().sessions.finished.all).toMatchObject([{ id: record.id, note: 'Budget' }]);
  });

  test('Stop and start asks again about a timer that it had not named', async () => {
    const rows = [
      work,
      study,
      aRunningSession(work, '09:00', '10:00'),
      aPlanItem(work, '10:00', 60),
    ];
    const device = await renderApp('/plan', { rows });
    await press('Start now');
    const theirs = aRunningSession(study, '09:58', '11:00');
    await arrive(device, theirs);
    await press('Stop and start');
    expect(screen.getByText('Stop Study first?')).toBeVisible();
    expect(device.data().sessions.running).toEqual(theirs);
  });
});

test('after the clock is set back, Discard asks, and Stop offers a length that saves', async () => {
  const rows = [work, aRunningSession(work, '10:00', '22:30')];
  const device = await renderApp('/', { rows, time: '09:30' });
  await press('Discard');
  expect(screen.getByText('Work will not be recorded.')).toBeVisible();
  await press('Keep going');
  await waitUntil(device, '09:31');
  await press('Stop');
  await press('Save');
  expect(device.data().sessions.finished.all).toMatchObject([{ actualEnd: iso('22:00') }]);
});
