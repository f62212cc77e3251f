import fc from 'fast-check';
import { addDays, weekdayIndex } from '@/core/days';
import { DAY, fromIso, HOUR, toIso } from '@/core/time';
import { endingSeries } from '@/domain/plan/endingSeries';
import { draftOf } from '@/domain/plan/planItem';
import { untilProblem } from '@/domain/plan/series';
import { rowSchema } from '@/domain/rowSchema';
import { aCategory, aPlanItem, aRecord, at, iso } from '@test/rows';
import { testDevice } from '@test/testDevice';
import { timetable, weeks } from '@test/timetable';
import { copyWeekBefore, deletePlanItem, movePlanItem } from '../actions/planActions';
import {
  carryOnSeries,
  changeSeries,
  deleteWithFollowing,
  letSeriesEnd,
  settleEndings,
  startSeries,
  stopRepeating,
} from '../actions/seriesActions';

const study = aCategory('Study', 2);
const lecture = { categoryId: study.id, start: at('2027-01-11T09:00Z'), durationMin: 90 };
const TERM = { weekdays: [0, 2], until: '2027-04-18' };

/** Mondays and Wednesdays at 09:00, for 14 weeks from 11 January. */
async function aTerm(rows = []) {
  const device = await testDevice({ rows: [study, ...rows] });
  const { app, data } = device;
  const made = startSeries(app, lecture, TERM);
  const monday = (week) => data().plan.all[2 * (week - 1)];
  const change = (item, { later = 0, ...fields }, repeat) =>
    changeSeries(
      app,
      { ...draftOf(item), start: fromIso(item.start) + later, ...fields },
      { id: item.id, ...repeat },
    );
  const ending = () => endingSeries(data(), app.now(), 'UTC')[0];
  return { device, app, data, made, monday, change, ending };
}

test('a series whose items have other ids is moved, carried on and deleted as one', async () => {
  const { data } = await aTerm();
  const rows = data().plan.all.map((item) => ({ ...item, id: aPlanItem(study, '09:00', 30).id }));
  const device = await testDevice({ rows: [study, ...rows] });
  const moved = { ...lecture, start: lecture.start + HOUR };
  changeSeries(device.app, moved, { id: rows[0].id, weekdays: [0, 1, 2] });
  carryOnSeries(device.app, device.data().plan.all.at(-1));
  expect(timetable(device)).toEqual(weeks(26, 'Mon 10:00', 'Tue 10:00', 'Wed 10:00'));
  deleteWithFollowing(device.app, rows[0].id);
  expect(timetable(device)).toEqual([]);
});

test.each([
  ['spring', '2027-01-11T08:00Z', '2027-04-18', 14],
  ['autumn', '2027-09-06T07:00Z', '2027-12-12', 14],
  ['both', '2027-01-11T08:00Z', '2028-01-09', 52],
])(
  'a lecture in Berlin keeps its clock time across the change: %s',
  async (_, start, until, count) => {
    const device = await testDevice({ rows: [study], zone: 'Europe/Berlin' });
    startSeries(device.app, { ...lecture, start: at(start), label: 'Algebra' }, { ...TERM, until });
    await device.app.disk.saved();

    const relaunched = await device.relaunch();
    const items = relaunched.data().plan.all;
    expect(timetable(relaunched)).toEqual(weeks(count, 'Mon 09:00', 'Wed 09:00'));
    expect(new Set(items.map(({ series, label }) => series.id + label)).size).toBe(1);
    expect(items.map((item) => rowSchema.parse(item))).toEqual(items);
  },
);

test('it is moved from week 6 on in one edit, and each step has one Undo', async () => {
  const { device, made, monday, change } = await aTerm();
  const { undo } = change(monday(6), { later: 2 * HOUR });
  expect(timetable(device)).toEqual([
    ...weeks(5, 'Mon 09:00', 'Wed 09:00'),
    ...weeks(9, 'Mon 11:00', 'Wed 11:00'),
  ]);
  expect([undo(), timetable(device)]).toEqual([true, weeks(14, 'Mon 09:00', 'Wed 09:00')]);
  expect([made.undo(), timetable(device)]).toEqual([true, []]);
});

test.each([
  ['Tuesday leaves Wednesday alone', DAY, ['Tue 09:00', 'Wed 09:00']],
  ['Wednesday takes Wednesday along', 2 * DAY, ['Wed 09:00', 'Fri 09:00']],
  ['the Sunday before leaves Wednesday alone', -DAY, ['Sun 09:00', 'Wed 09:00']],
])('moving Monday to %s', async (_, later, expected) => {
  const { device, monday, change } = await aTerm();
  change(monday(6), { later });
  expect(timetable(device).slice(10)).toEqual(weeks(9, ...expected));
});

test('a day that the series has moved off can be ticked again, in that edit or a later one', async () => {
  const [atOnce, later] = [await aTerm(), await aTerm()];
  atOnce.change(atOnce.monday(6), { later: DAY }, { weekdays: [0, 1, 2] });
  later.change(later.monday(6), { later: DAY });
  later.change(later.monday(6), {}, { weekdays: [0, 1, 2] });
  for (const { device } of [atOnce, later])
    expect(timetable(device).slice(12)).toEqual(weeks(8, 'Mon 09:00', 'Tue 09:00', 'Wed 09:00'));
});

test('a change passes on only what it changes, and brings back no deleted week', async () => {
  const { device, app, data, monday, change } = await aTerm();
  change(monday(10), { later: 2 * HOUR });
  movePlanItem(app, monday(7).id, at('2027-02-23T15:00Z'));
  deletePlanItem(app, monday(8).id);
  const before = timetable(device);

  change(monday(3), { label: 'Room 12' });
  expect(timetable(device)).toEqual(before);
  expect(data().plan.all.map(({ label }) => label)).toEqual([
    ...weeks(4, undefined),
    ...weeks(23, 'Room 12'),
  ]);
});

describe('"This and following" from a Monday that is over', () => {
  const attended = aRecord(study, '2027-01-11T09:00Z', '2027-01-11T10:30Z');

  test.each([
    ['leaves it, if it was kept', [attended], 6, 'Mon 09:00'],
    ['leaves it, if its new time is over too', [], 1, 'Mon 09:00'],
    ['puts it off, if it was missed and can still be done', [], 6, 'Mon 15:00'],
  ])('%s', async (_, records, hours, first) => {
    const { device, monday, change } = await aTerm(records);
    device.setTime('2027-01-11T12:00Z');
    change(monday(1), { later: hours * HOUR });
    expect(timetable(device).slice(0, 3)).toEqual([
      first,
      `Wed ${9 + hours}:00`,
      `Mon ${9 + hours}:00`,
    ]);
  });

  test('deletes only the ones to come', async () => {
    const { device, app, monday } = await aTerm([attended]);
    device.setTime('2027-01-11T12:00Z');
    expect(deleteWithFollowing(app, monday(1).id).count).toBe(27);
    expect(timetable(device)).toEqual(['Mon 09:00']);
  });
});

test('its days and its end can be changed, and it goes on as it last was', async () => {
  const { device, monday, change } = await aTerm();
  change(monday(6), {}, { weekdays: [0, 1] });
  change(monday(10), { later: HOUR });
  change(monday(2), {}, { until: '2027-05-02' });
  expect(timetable(device)).toEqual([
    ...weeks(5, 'Mon 09:00', 'Wed 09:00'),
    ...weeks(4, 'Mon 09:00', 'Tue 09:00'),
    ...weeks(7, 'Mon 10:00', 'Tue 10:00'),
  ]);
  change(monday(2), {}, { until: '2027-01-26' });
  expect(timetable(device, 'd')).toEqual(['11', '13', '18', '20', '25']);
});

test('what was planned by hand joins the series, and an overrun’s move is not repeated', async () => {
  const moved = aPlanItem(study, '10:23', 60, { usualStart: iso('10:00') });
  const byHand = aPlanItem(study, '2027-01-14T10:00Z', 45);
  const device = await testDevice({ rows: [study, moved, byHand] });
  startSeries(device.app, draftOf(moved), { id: moved.id, weekdays: [], until: '2027-01-21' });
  expect(timetable(device, 'd HH:mm')).toEqual(['7 10:23', '14 10:00', '21 10:00']);
  expect(device.data().plan.all[1]).toMatchObject({ id: byHand.id, series: { id: moved.id } });
});

test('a series from a past item fills no past day', async () => {
  const device = await testDevice({ rows: [study], time: '2027-02-03T10:00Z' });
  startSeries(device.app, lecture, { ...TERM, until: '2027-02-10' });
  expect(timetable(device, 'd LLL')).toEqual(['11 Jan', '8 Feb', '10 Feb']);
});

test('a new series can take the place that another has moved from', async () => {
  const { device, app, monday, change } = await aTerm();
  change(monday(1), { later: 2 * HOUR });
  startSeries(app, lecture, TERM);
  expect(timetable(device)).toEqual(weeks(14, 'Mon 09:00', 'Mon 11:00', 'Wed 09:00', 'Wed 11:00'));
});

test('a second series at the same time is made whole, unless it is the same again', async () => {
  const { app } = await aTerm();
  expect(startSeries(app, { ...lecture, label: 'Lab' }, TERM).count).toBe(28);
  expect(startSeries(app, { ...lecture, start: at('2027-01-08T09:00Z') }, TERM).count).toBe(15);
});

test('Copy last week leaves out a series that goes on, even at another time', async () => {
  const { app, data, monday, change } = await aTerm();
  change(monday(2), { later: 2 * HOUR });
  expect(copyWeekBefore(app, '2027-01-18').count).toBe(0);
  expect(copyWeekBefore(app, '2027-04-19').count).toBe(2);
  expect(data().plan.all.at(-1).series).toBeUndefined();
});

test.each([
  ['2027-01-10', 'beforeStart'],
  ['2027-01-11', undefined],
  ['2028-01-11', undefined],
  ['2028-01-12', 'overAYear'],
])('from 11 January 2027 until %s: %s', (until, problem) => {
  expect(untilProblem(until, '2027-01-11', '2027-01-07')).toBe(problem);
});

describe('the offer to carry on', () => {
  test('comes in the last two weeks, and adds twelve like the usual ones, once', async () => {
    const { device, app, data, monday, ending } = await aTerm();
    movePlanItem(app, data().plan.all.at(-1).id, at('2027-04-15T14:00Z'));
    deletePlanItem(app, monday(14).id);
    device.setTime('2027-03-31T12:00Z');
    expect(ending()).toBeUndefined();

    device.setTime('2027-04-01T12:00Z');
    const last = ending();
    const { undo } = carryOnSeries(app, last);
    expect(carryOnSeries(app, last).count).toBe(0);
    expect(timetable(device).slice(26)).toEqual([
      'Thu 14:00',
      ...weeks(12, 'Mon 09:00', 'Wed 09:00'),
    ]);
    expect(ending()).toBeUndefined();
    undo();
    expect(ending()).toBe(last);
  });

  test('is one question for all that end in a week, answered once and with one Undo', async () => {
    const { device, app, data } = await aTerm();
    const repeat = (label, days, until) =>
      startSeries(
        app,
        { ...lecture, label, start: lecture.start + days * DAY },
        { weekdays: [], until },
      );
    repeat('Gym', 5, TERM.until);
    repeat('Choir', 3, '2027-04-25');
    device.setTime('2027-04-01T12:00Z');
    const offered = () => endingSeries(data(), app.now(), 'UTC');
    const ending = offered();
    expect(ending.map(({ label }) => label)).toEqual([undefined, 'Gym']);

    const [undo, again] = [1, 2].map(() => settleEndings(app, ending, [ending[1]]));
    const afterTerm = data().plan.all.filter(({ start }) => start > '2027-04-26');
    expect([again, offered()]).toEqual([null, []]);
    expect(afterTerm.map(({ label }) => label)).toEqual(weeks(11, 'Gym'));
    expect([undo(), offered().map(({ id }) => id)]).toEqual([true, ending.map(({ id }) => id)]);
  });

  test('goes when it is taken up, even if the next term has those weeks already', async () => {
    const { device, app, ending } = await aTerm();
    startSeries(
      app,
      { ...lecture, start: at('2027-04-19T09:00Z') },
      { ...TERM, until: '2027-07-31' },
    );
    device.setTime('2027-04-01T12:00Z');
    settleEndings(app, [ending()], [ending()]);
    expect(ending()).toBeUndefined();
  });

  test.each([
    ['declined', 28, ({ app, monday }) => letSeriesEnd(app, monday(14).series.id)],
    [
      'deleted from an item on',
      26,
      ({ app, monday }) => deleteWithFollowing(app, monday(14).id).undo,
    ],
    [
      'stopped',
      27,
      ({ app, monday }) => stopRepeating(app, draftOf(monday(14)), monday(14).id).undo,
    ],
    [
      'given an earlier end',
      26,
      ({ change, monday }) => change(monday(13), {}, { until: '2027-04-11' }).undo,
    ],
  ])('goes when the series is %s, until Undo', async (_, count, end) => {
    const term = await aTerm();
    term.device.setTime('2027-04-02T12:00Z');
    const undo = end(term);
    expect([term.ending(), term.data().plan.all.length]).toEqual([undefined, count]);
    expect(undo()).toBe(true);
    expect([term.ending().series.day, term.data().plan.all.length]).toEqual(['2027-04-14', 28]);
  });
});

test('no change rewrites the past or doubles a day, and Undo restores all of it', async () => {
  const anyEdit = fc.record({
    index: fc.nat(),
    deletes: fc.integer({ min: 0, max: 5 }).map((roll) => roll === 0),
    days: fc.constantFrom(0, 0, -2, 1, 2, 7),
    hours: fc.integer({ min: -1, max: 1 }),
    weekdays: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6]), { nil: undefined }),
    weeksOn: fc.option(fc.nat(20), { nil: undefined }),
  });
  const shown = (items) => items.map((item) => [item.id, draftOf(item), item.series]);
  // The last item notes that its series has ended, even if it is past. No other is written at all.
  const apartFromEnd = ({ updatedAt, rev, stamps, series: { endedAt, ...series }, ...item }) => [
    item,
    series,
  ];
  const endOf = ({ id }, items) => items.find((item) => item.id === id)?.series.endedAt;

  await fc.assert(
    fc.asyncProperty(fc.nat(100), fc.array(anyEdit, { maxLength: 4 }), async (daysIn, edits) => {
      const { device, app, data, change } = await aTerm();
      const now = toIso(at('2027-01-11T08:30Z') + daysIn * DAY);
      device.setTime(now);
      for (const [step, { index, deletes, days, hours, weekdays, weeksOn }] of edits.entries()) {
        const before = data().plan.all;
        const item = before[index % before.length];
        if (!item) return;
        const day = addDays(item.start.slice(0, 10), days);
        const { undo } = deletes
          ? deleteWithFollowing(app, item.id)
          : change(
              item,
              { later: days * DAY + hours * HOUR, durationMin: 30 + step },
              {
                weekdays: weekdays?.concat(weekdayIndex(day)),
                until: weeksOn === undefined ? undefined : addDays(day, 7 * weeksOn),
              },
            );

        const past = (items) =>
          items
            .filter(({ id, start }) => start < now && id !== item.id)
            .map((one) =>
              endOf(one, before) === endOf(one, data().plan.all) ? one : apartFromEnd(one),
            );
        const later = data().plan.all.filter(({ durationMin }) => durationMin === 30 + step);
        expect(past(data().plan.all)).toEqual(past(before));
        expect(new Set(later.map(({ series }) => series.day)).size).toBe(later.length);
        if (step === edits.length - 1)
          expect([undo(), shown(data().plan.all)]).toEqual([true, shown(before)]);
      }
    }),
    { numRuns: 60 },
  );
});
