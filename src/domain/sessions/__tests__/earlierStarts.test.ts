import { toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, at } from '@test/rows';
import { earlierStarts, lastStopBefore, lengthFrom } from '../earlierStarts';

const work = aCategory('Work', 1);

test.each([
  ['13:00', '14:09:20', '14:40', ['lastStop 14:09:20', '5 14:35:00', '15 14:25:00']],
  ['13:00', '14:30', '14:40', ['lastStop 14:30:00', '5 14:35:00']],
  ['13:00', '14:39:30', '14:40', []],
  ['14:00', '15:00', '14:40', []],
  ['01:00', '02:40', '14:40', ['5 14:35:00', '15 14:25:00']],
  ['2027-01-06T23:00Z', '2027-01-06T23:55Z', '00:05', ['lastStop 23:55:00', '5 00:00:00']],
])('after a record of %s to %s, a start at %s can move back to %j', (start, end, time, offers) => {
  const { sessions } = dataOf(aRecord(work, start, end));
  expect(
    earlierStarts(at(time), lastStopBefore(sessions, at(time))).map(
      (offer) => `${offer.back} ${toIso(offer.start).slice(11, 19)}`,
    ),
  ).toEqual(offers);
});

test.each([
  ['14:40', 30],
  ['14:25', 30],
  ['14:09', 60],
  ['02:50', 720],
])('at 14:40, a usual 30 minutes from %s is offered as %d', (start, minutes) => {
  expect(lengthFrom(at(start), at('14:40'), 30)).toBe(minutes);
});
