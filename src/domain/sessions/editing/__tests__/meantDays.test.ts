import fc from 'fast-check';
import { wallTimeOf } from '@/core/calendar';
import { DAY } from '@/core/time';
import { at } from '@test/rows';
import { meantTimes, withChoice } from '../meantDays';

/** From a day of January and a clock time: `7 09:30`. */
const wall = (text) => wallTimeOf(at(`2027-01-${text.padStart(8, '0').replace(' ', 'T')}Z`), 'UTC');

function timesOf(text) {
  const [start, finish] = text.split('–').map(wall);
  return { start, finish };
}

/** Each step sets one half of a field, as a picker does: `start 09:30` or `finish 6`. */
function shownAfter(standing, steps, now) {
  let chosen = {};
  for (const [edge, value] of steps.split(', ').map((step) => step.split(' '))) {
    const shown = meantTimes(standing, chosen, now);
    const half = value.includes(':')
      ? { minute: wall(`1 ${value}`).minute }
      : { day: wall(`${value} 00:00`).day };
    chosen = withChoice(chosen, shown, edge, { ...shown[edge], ...half });
  }
  return meantTimes(standing, chosen, now);
}

test.each([
  ['6 23:40–7 00:40', 'start 00:05', '7 00:05–7 00:40'],
  ['6 23:40–7 00:40', 'start 00:05, finish 00:30', '7 00:05–7 00:30'],
  ['6 23:40–7 00:40', 'finish 23:55', '6 23:40–6 23:55'],
  ['6 23:40–7 00:40', 'start 09:00, finish 10:00', '6 09:00–6 10:00'],
  ['6 23:40–7 00:40', 'start 00:50', '7 00:50–7 00:40'],
  ['5 09:00–5 12:00', 'start 2', '2 09:00–2 12:00'],
  ['3 22:00–4 06:00', 'start 1', '1 22:00–2 06:00'],
  ['3 22:00–4 06:00', 'start 00:30, finish 07:00', '4 00:30–4 07:00'],
  ['3 22:00–4 06:00', 'start 4, start 00:30', '4 00:30–4 06:00'],
  ['5 00:20–5 06:00', 'start 23:00', '4 23:00–5 06:00'],
  ['5 00:20–5 06:00', 'start 4, start 23:00', '4 23:00–5 06:00'],
  ['5 22:00–5 23:00', 'finish 00:20', '5 22:00–6 00:20'],
  ['5 09:00–5 10:00', 'start 19:00, finish 20:00', '5 19:00–5 20:00'],
  ['5 09:00–5 10:00', 'start 23:00, finish 01:00', '5 23:00–6 01:00'],
  ['5 09:00–5 10:00', 'finish 08:30', '5 09:00–5 08:30'],
  ['4 09:00–5 08:00', 'finish 17:00', '4 09:00–4 17:00'],
  ['4 09:00–5 08:00', 'start 08:50', '4 08:50–5 08:00'],
  ['2 09:00–5 12:00', 'finish 08:00', '2 09:00–5 08:00'],
  ['3 09:00–3 12:00', 'finish 5, start 2', '2 09:00–5 12:00'],
])('at 00:40 on the 7th, %s with %s reads %s', (standing, steps, shown) => {
  expect(shownAfter(timesOf(standing), steps, wall('7 00:40'))).toEqual(timesOf(shown));
});

test('untouched times stay, and a field shows what was just picked for it', () => {
  const instant = fc.noBias(fc.integer({ min: at('00:00') - 2 * DAY, max: at('00:00') }));
  const time = instant.map((each) => wallTimeOf(each, 'UTC'));
  const pick = fc.tuple(fc.constantFrom('start', 'finish'), fc.constantFrom('day', 'minute'), time);
  fc.assert(
    fc.property(time, time, time, fc.array(pick), (start, finish, now, picks) => {
      let chosen = {};
      const shown = () => meantTimes({ start, finish }, chosen, now);
      expect(shown()).toEqual({ start, finish });
      for (const [edge, half, { [half]: value }] of picks) {
        chosen = withChoice(chosen, shown(), edge, { ...shown()[edge], [half]: value });
        expect(shown()[edge][half]).toBe(value);
      }
    }),
  );
});
