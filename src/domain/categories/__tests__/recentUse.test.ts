import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, aRunningSession, iso } from '@test/rows';
import { categoriesByRecentUse } from '../recentUse';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const rest = aCategory('Rest', 3);

function usesWith(...rows) {
  const { categories, sessions } = dataOf(work, study, rest, ...rows);
  return categoriesByRecentUse(categories, sessions).map(
    ({ category, lastLengthMin }) => `${category.name} ${lastLengthMin}`,
  );
}

test('the running category comes first, then the last used, then those never used', () => {
  expect(
    usesWith(
      aRecord(study, '07:00', '07:10'),
      aRecord(study, '08:00', '08:50'),
      aRunningSession(rest, '09:00', '09:15'),
    ),
  ).toEqual(['Rest 15', 'Study 50', 'Work null']);
});

test('the last length is the one chosen, whatever was added to it or really took place', () => {
  const extended = { firstPlannedEnd: iso('08:25'), plannedEnd: iso('08:40') };
  expect(usesWith(aRecord(work, '08:00', '09:07', extended))[0]).toBe('Work 25');
});

test('a record added by hand counts as a use, and leaves the length as it was', () => {
  expect(
    usesWith(
      aRecord(study, '06:00', '06:45'),
      aRecord(work, '07:00', '07:30'),
      aRecord(study, '08:00', '08:07', { unplanned: true }),
    ),
  ).toEqual(['Study 45', 'Work 30', 'Rest null']);
});

test('a merged category counts for the one that stands, and an archived one is left out', () => {
  const twin = aCategory('Rest', 3, { mergedInto: rest.id });
  const old = aCategory('Thesis', 4, { archived: true });
  expect(
    usesWith(twin, old, aRecord(twin, '07:00', '07:20'), aRecord(old, '08:00', '09:00')),
  ).toEqual(['Rest 20', 'Work null', 'Study null']);
});

test('a category that 2,000 later records have passed over is no longer recent', () => {
  const later = Array.from({ length: 1999 }, () => aRecord(study, '08:00', '08:50'));
  const old = aRecord(rest, '06:00', '06:45');
  expect(usesWith(old, ...later)).toEqual(['Study 50', 'Rest 45', 'Work null']);
  expect(usesWith(old, ...later, aRecord(study, '09:00', '09:50'))).toEqual([
    'Study 50',
    'Work null',
    'Rest null',
  ]);
});
