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
