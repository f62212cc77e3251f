import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, at, nextId } from '@test/rows';
import { keptTimeOf } from '../keptTime';

const study = aCategory('Study', 2);
const id = nextId();
const dayOf = (date) => `2027-01-0${date}`;
const itemOn = (date, time = '09:00') =>
  aPlanItem(study, `${dayOf(date)}T${time}Z`, 60, {
    series: { id, day: dayOf(date), weekdays: [0, 1, 2, 3, 4, 5, 6] },
  });

/** The offer for the 8th, after five days on which 09:00–10:00 went like this. */
function offerAfter(days, { coming = itemOn(8), more = () => [] } = {}) {
  const rows = days.flatMap((times, index) => {
    const on = (time) => `${dayOf(index + 2)}T${time}Z`;
    const records = times
      ? times.split(' ').map((span) => aRecord(study, ...span.split('–').map(on)))
      : [];
    return [itemOn(index + 2), ...records, ...more(on)];
  });
  return keptTimeOf(coming, dataOf(study, coming, ...rows), at('08:00'), 'UTC');
}

const [ON_TIME, LATE, LONG] = ['09:02–10:03', '09:21–10:21', '09:01–10:19'];
const offer = (time, durationMin) => ({ start: at(`2027-01-08T${time}Z`), durationMin });

test.each([
  ['late in 3 of the last 4', [ON_TIME, LATE, ON_TIME, LATE, LATE], offer('09:20', 60)],
  ['long in 3, and skipped once', [ON_TIME, LONG, LONG, null, LONG], offer('09:00', 80)],
  ['both', Array(5).fill('09:30–11:00'), offer('09:30', 90)],
  ['long in two parts', Array(5).fill('09:00–09:40 09:50–10:25'), offer('09:00', 75)],
  ['late in 3 of the last 5 only', [LATE, LATE, LATE, ON_TIME, ON_TIME], null],
  ['within the 15 minutes', Array(5).fill('09:15–10:15'), null],
  ['late twice, and skipped twice', [ON_TIME, LATE, null, LATE, null], null],
])('a series that was %s', (_, days, expected) => {
  expect(offerAfter(days)).toEqual(expected);
});

test('working on through the next item is not running long', () => {
  const more = (on) => [aPlanItem(study, on('10:00'), 60)];
  expect(offerAfter(Array(5).fill('09:00–11:10'), { more })).toBeNull();
});

test('the offer goes once the series has another time', () => {
  expect(offerAfter(Array(5).fill(LATE), { coming: itemOn(8, '09:20') })).toBeNull();
});

test('an item that was moved later each time, and then begun on the dot, has started late', () => {
  const rows = [3, 4, 5].flatMap((date) => [
    { ...itemOn(date, '09:25'), usualStart: itemOn(date).start },
    aRecord(study, `${dayOf(date)}T09:25Z`, `${dayOf(date)}T10:25Z`),
  ]);
  const kept = keptTimeOf(itemOn(8), dataOf(study, ...rows), at('08:00'), 'UTC');
  expect(kept).toEqual(offer('09:25', 60));
});
