import { HOUR } from '@/core/time';
import { changeSeries, startSeries } from '@/state/actions/seriesActions';
import { aCategory, at } from '@test/rows';
import { testDevice } from '@test/testDevice';
import { repeatAndTell } from '../changeAndTell';

afterEach(() => jest.restoreAllMocks());

test('a series is stored whole even if the app is left before its next frame', async () => {
  const study = aCategory('Study', 2);
  const device = await testDevice({ rows: [study] });
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  const saving = repeatAndTell(
    device.app,
    { categoryId: study.id, start: at('2027-01-11T09:00Z'), durationMin: 90 },
    { kind: 'startSeries', weekdays: [0, 2], until: '2027-04-18' },
  );
  while (requestAnimationFrame.mock.calls.length === 0) await Promise.resolve();
  device.foreground.set(false);
  await saving;
  expect(device.data().plan.all).toHaveLength(28);
});

test('a move keeps a label that arrives before its next frame', async () => {
  const study = aCategory('Study', 2);
  const { app, data, foreground } = await testDevice({ rows: [study] });
  const lecture = { categoryId: study.id, start: at('2027-01-11T09:00Z'), durationMin: 90 };
  startSeries(app, lecture, { weekdays: [0], until: '2027-01-18' });
  const [{ id }] = data().plan.all;
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  const moved = { ...lecture, start: lecture.start + HOUR };
  const saving = repeatAndTell(app, moved, { kind: 'changeSeries', id });
  while (requestAnimationFrame.mock.calls.length === 0) await Promise.resolve();
  changeSeries(app, { ...lecture, label: 'Algebra' }, { id });
  foreground.set(false);
  await saving;
  expect(data().plan.all).toMatchObject([
    { start: '2027-01-11T10:00:00.000Z', label: 'Algebra' },
    { start: '2027-01-18T10:00:00.000Z', label: 'Algebra' },
  ]);
});
