import { aCategory, aPlanItem, at } from '@test/rows';
import { planEndOf } from '../planEnd';

const [slow, quick, unknown] = [aCategory('Work', 1), aCategory('Study', 2), aCategory('Rest', 3)];
const PACES = { [slow.id]: 1.25, [quick.id]: 0.5 };

const planEndAt = (now, ...planned) =>
  planEndOf(
    planned.map((item) => aPlanItem(...item)),
    { paceOf: ({ categoryId }) => PACES[categoryId], keptTimeOf: () => null },
    at(now),
    'UTC',
  );

// prettier-ignore
test.each([
  ['overruns add up', [[slow, '09:00', 60], [slow, '10:00', 120]], '12:00', '12:45'],
  ['a gap takes up part of a delay', [[slow, '09:00', 120], [unknown, '11:20', 40]], '12:00', '12:10'],
  ['a long gap takes up all of it', [[slow, '09:00', 60], [unknown, '14:00', 60]], '15:00', null],
  ['an early end starts nothing early', [[quick, '09:00', 60], [unknown, '10:00', 60]], '11:00', null],
  ['the last item can end early', [[quick, '09:00', 60]], '10:00', '09:30'],
  ['an item inside another adds nothing', [[unknown, '09:00', 480], [slow, '12:00', 60]], '17:00', null],
  ['under 5 minutes is not worth saying', [[slow, '09:00', 15]], '09:15', null],
  ['an overdue item starts now', [[unknown, '07:35', 120], [unknown, '09:35', 25]], '10:00', '10:25'],
])('%s', (_, planned, plannedEnd, likelyEnd) => {
  expect(planEndAt('08:00', ...planned)).toEqual({
    plannedEnd: at(plannedEnd),
    likelyEnd: likelyEnd && at(likelyEnd),
  });
});

test('tonight’s item may end tomorrow, but tomorrow’s is no part of today', () => {
  expect(planEndAt('22:00', [slow, '23:00', 120]).likelyEnd).toBe(at('2027-01-08T01:30Z'));
  expect(planEndAt('23:30', [slow, '2027-01-08T00:30Z', 60])).toBeNull();
});
