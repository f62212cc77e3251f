import fc from 'fast-check';
import { MINUTE, toIso } from '@/core/time';
import { aCategory, aRecord, at } from '@test/rows';
import { timesOf } from '../session';

const record = aRecord(aCategory('Study', 2), '08:00', '09:00');
/** Few enough that a plan often starts with its record. */
const time = fc.nat(5).map((count) => at('08:00') + count * 20 * MINUTE);
const edit = fc.tuple(time, time, time, time, fc.option(time));

test('a record’s times are those that it stores, after any edits', () => {
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      for (const [start, end, planStart, planEnd, firstEnd] of edits) {
        const edited = {
          ...record,
          actualStart: toIso(start),
          actualEnd: toIso(end),
          plannedStart: toIso(planStart),
          plannedEnd: toIso(planEnd),
          firstPlannedEnd: firstEnd && toIso(firstEnd),
        };
        expect(timesOf(edited)).toEqual({
          start,
          end,
          plannedMs: planEnd - planStart,
          firstEstimateMs: (firstEnd ?? planEnd) - planStart,
        });
      }
    }),
  );
});
