import fc from 'fast-check';
import { dayOf, spanOfDays } from '@/core/calendar';
import { addDays, mondayOf, weekdayIndex } from '@/core/days';
import { DAY, fromIso, HOUR } from '@/core/time';
import { planningOf } from '@/state/actions/planActions';
import { changeSeries, startSeries } from '@/state/actions/seriesActions';
import { aCategory, aPlanItem, at } from '@test/rows';
import { testDevice } from '@test/testDevice';
import { draftOf } from '../planItem';
import { planItemsDuring } from '../planTimeline';
import { firstWeekOf, withPlanRows } from '../seriesPreview';

const study = aCategory('Study', 2);
const lecture = { categoryId: study.id, start: at('2027-01-11T09:00Z'), durationMin: 90 };
const someWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
const anEdit = fc.record({
  index: fc.nat(8),
  later: fc.integer({ min: -200, max: 200 }).map((hours) => hours * HOUR),
  weekdays: fc.option(someWeekdays, { nil: undefined }),
  days: fc.option(fc.integer({ min: 1, max: 200 }), { nil: undefined }),
});

function expectSameWeek({ app, data }, change, draft, save) {
  const week = spanOfDays(mondayOf(dayOf(draft.start, 'UTC')), 7, 'UTC');
  const shownIn = ({ plan }) => planItemsDuring(plan, week).map(draftOf);
  const preview = shownIn(withPlanRows(data(), firstWeekOf(change, draft, planningOf(app))));
  save(app, draft, change);
  expect(preview).toEqual(shownIn(data()));
}

test('the week that shows first is the week that is then stored', () =>
  fc.assert(
    fc.asyncProperty(someWeekdays, fc.nat(6), anEdit, async (weekdays, offset, edit) => {
      const device = await testDevice({ rows: [study, aPlanItem(study, '2027-01-15T09:00Z', 30)] });
      const first = { ...lecture, start: lecture.start + offset * DAY };
      expectSameWeek(
        device,
        { kind: 'startSeries', weekdays, until: '2027-04-18' },
        first,
        startSeries,
      );

      const item = device.data().plan.all.filter(({ series }) => series)[edit.index];
      const draft = { ...draftOf(item), start: fromIso(item.start) + edit.later, label: 'Algebra' };
      const day = dayOf(draft.start, 'UTC');
      const change = {
        kind: 'changeSeries',
        id: item.id,
        weekdays: edit.weekdays && [...edit.weekdays, weekdayIndex(day)],
        until: edit.days && addDays(day, edit.days),
      };
      expectSameWeek(device, change, draft, changeSeries);
    }),
  ));
