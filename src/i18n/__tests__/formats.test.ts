import fc from 'fast-check';
import { MINUTE } from '@/core/time';
import { at } from '@test/rows';
import { unbroken } from '@test/unbroken';
import { dateRangeText, dayTitle } from '../dates';
import { durationText, spokenDuration } from '../durations';
import { readDuration, readingsOf } from '../readDuration';
import { t } from '../strings';
import { spanText, timeAndDayText, timeText } from '../times';

const UTC = { zone: 'UTC', uses24Hours: true };

test.each([
  [0.9, '0 m', '0 minutes'],
  [45, '45 m', '45 minutes'],
  [61, '1 h 1 m', '1 hour 1 minute'],
  [120, '2 h', '2 hours'],
])('%d minutes read "%s", on one line, and are spoken "%s"', (minutes, text, spoken) => {
  expect([durationText(minutes * MINUTE), spokenDuration(minutes * MINUTE)]).toEqual([
    unbroken(text),
    spoken,
  ]);
});

test.each([
  '90',
  ' 90 min ',
  '90 Minutes',
  '1:30',
  '01:30',
  '1:30:00',
  '1.50 h',
  '1 hour and a half',
  '1½ hours',
  '1 1/2 h',
  '1h30',
  '1h 30’',
  "90'",
  '1 H 30 M',
  '1.5',
  '1,5 h',
  '1.5 hours',
  '1 hour and 30 minutes',
  '1 hr, 30 mins.',
  '９０',
  '1\u00A0h 30\u00A0m',
])('%j is read as 90 minutes', (typed) =>
  expect(readDuration(typed)).toEqual({ ok: true, value: 90 }),
);

test.each([
  ...['', 'soon', '-20', '1 30', '12.30', '1e2', '1:2:3', '11/2', '1/25', "5'00"].map((typed) => [
    typed,
    'unreadable',
  ]),
  ...['4', '0', '721', '12 h 5 m'].map((typed) => [typed, 'outOfRange']),
])('%j is refused as %s', (typed, problem) =>
  expect(readDuration(typed)).toEqual({ ok: false, problem }),
);

test('":30" is half an hour, and "2.00" two hours', () =>
  expect([':30', '2.00'].map((typed) => readDuration(typed).value)).toEqual([30, 120]));

test('"1.50" may be an hour and a half or 1 h 50 m, so neither is taken', () => {
  expect(readingsOf('1.50')).toEqual([90, 110]);
  expect(readDuration('1.50')).toEqual({ ok: false, problem: 'ambiguous' });
});

test.each(['1.30 h', '1,30 hours'])('nor is %j taken for 78 minutes unasked', (typed) =>
  expect(readingsOf(typed)).toEqual([78, 90]),
);

test('any length that the app writes, it reads back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 720 }),
      (minutes) => readDuration(durationText(minutes * MINUTE)).value === minutes,
    ),
  );
});

test('a 12-hour clock names midnight and noon 12', () => {
  const texts = ['00:05', '12:00', '15:40'].map((time) =>
    timeText(at(time), { ...UTC, uses24Hours: false }),
  );
  expect(texts).toEqual(['12:05 AM', '12:00 PM', '3:40 PM']);
});

test('a time on another day says which', () => {
  const texts = ['07', '08', '06', '04', '20'].map((day) =>
    timeAndDayText(at(`2027-01-${day}T18:00Z`), at('10:00'), UTC),
  );
  expect(texts).toEqual([
    '18:00',
    '18:00 tomorrow',
    '18:00 yesterday',
    'Mon 18:00',
    '20 Jan 18:00',
  ]);
  expect(spanText({ start: at('23:30'), end: at('2027-01-08T00:30Z') }, UTC)).toBe(
    '23:30–00:30 +1',
  );
});

test('a date names its year only if that is not this one', () => {
  const today = '2027-01-07';
  expect(
    [today, '2027-01-06', '2027-01-05', '2026-12-31'].map((day) => dayTitle(day, today)),
  ).toEqual(['Today', 'Yesterday', 'Tuesday 5 January', 'Thursday 31 December 2026']);
  expect(dateRangeText('2027-01-04', '2027-01-10', today)).toBe('4–10 January');
  expect(dateRangeText('2026-12-28', '2027-01-03', today)).toBe('28 December–3 January');
});

test('a name that looks like a blank or a pattern stays as typed', () => {
  expect(t('timer.recorded', { name: '{duration} $&', duration: 5 * MINUTE }).shown).toBe(
    unbroken('Recorded 5 m of {duration} $&'),
  );
});
