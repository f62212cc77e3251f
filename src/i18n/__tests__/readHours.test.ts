import { readHours } from '../readDuration';

test.each([
  ['9', 540],
  [' ９ ', 540],
  ['7.5', 450],
  ['7,50', 450],
  ['7.30', 450],
  ['7.45 h', 465],
  ['38,40', 2304],
  ['7½', 450],
  ['7:30', 450],
  ['7 h 30 m', 450],
  ['40 hours', 2400],
  ['90 min', 90],
  ['7 30', undefined],
  ['-3', undefined],
  ['', undefined],
])('"%s" hours a week are %s minutes', (typed, minutes) => {
  expect(readHours(typed)).toBe(minutes);
});
