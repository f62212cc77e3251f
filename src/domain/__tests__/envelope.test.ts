import fc from 'fast-check';
import { isoTimeSchema } from '../envelope';

const read = (time) => isoTimeSchema.safeParse(time).data;

test.each([
  ['2028-02-29T09:00:00.000Z', '2028-02-29T09:00:00.000Z'],
  ['2027-01-07T09:00:00Z', '2027-01-07T09:00:00.000Z'],
  ['2027-01-07T10:00:00.123456+01:00', '2027-01-07T09:00:00.123Z'],
  ['2027-02-29T09:00:00.000Z', undefined],
  ['2100-02-29T09:00:00.000Z', undefined],
  ['2027-04-31T09:00:00.000Z', undefined],
  ['2027-01-07T24:00:00.000Z', undefined],
  ['2027-01-07T23:59:60.000Z', undefined],
  ['9999-12-31T23:59:59.000-01:00', undefined],
])('%s reads as %s', (time, expected) => {
  expect(read(time)).toBe(expected);
});

test('a time in the stored form passes exactly if a Date writes it the same way', () => {
  const digits = (most) =>
    fc.nat(most).map((value) => String(value).padStart(String(most).length, '0'));
  fc.assert(
    fc.property(...[9999, 13, 32, 24, 60].map(digits), (year, month, day, hour, minute) => {
      const time = `${year}-${month}-${day}T${hour}:${minute}:00.000Z`;
      expect(read(time)).toBe(new Date(time).toJSON() === time ? time : undefined);
    }),
    { numRuns: 2000 },
  );
});
