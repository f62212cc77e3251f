import fc from 'fast-check';
import { instantAt } from '@/core/calendar';
import { addDays } from '@/core/days';
import { fromIso, MINUTE, toIso } from '@/core/time';
import { aCategory, aPlanItem, aRecord, aRunningSession, at } from './rows';

export const PLAN_CATEGORIES = [aCategory('Work', 1), aCategory('Study', 2)];

const anyCategory = fc.constantFrom(...PLAN_CATEGORIES);

/** Mostly weeks in which the clocks change: by an hour, by half an hour, or at midnight. */
export const anyWeek = fc.constantFrom(
  { zone: 'UTC', monday: '2026-12-28' },
  { zone: 'Asia/Kathmandu', monday: '2027-01-04' },
  { zone: 'Europe/Berlin', monday: '2027-03-22' },
  { zone: 'Europe/Berlin', monday: '2027-03-15' },
  { zone: 'Europe/Berlin', monday: '2027-10-25' },
  { zone: 'America/New_York', monday: '2027-11-01' },
  { zone: 'America/Santiago', monday: '2027-03-29' },
  { zone: 'America/Santiago', monday: '2027-08-30' },
  { zone: 'Australia/Lord_Howe', monday: '2027-09-27' },
);

/** Leans towards the weekend and the night, when clocks change and items cross midnight. */
export const anyTimeIn = (monday: string) =>
  fc.record({
    day: fc.oneof(fc.nat(6), fc.constantFrom(5, 6)).map((weekday) => addDays(monday, weekday)),
    minute: fc.oneof(fc.nat(1439), fc.nat(200), fc.integer({ min: 1380, max: 1439 })),
  });

export const anyPlannedWeek = anyWeek.chain(({ zone, monday }) =>
  fc
    .array(fc.tuple(anyCategory, anyTimeIn(monday), fc.integer({ min: 5, max: 720 })), {
      maxLength: 30,
      size: 'max',
    })
    .map((entries) => ({
      zone,
      monday,
      items: entries.map(([category, time, durationMin]) =>
        aPlanItem(category, toIso(instantAt(time, zone)), durationMin),
      ),
    })),
);

const minutes = (min, max) => fc.integer({ min, max });

/** A crowded morning: sessions one after another, the last perhaps still running. */
export const anyMorning = fc
  .record({
    planned: fc.array(fc.tuple(anyCategory, minutes(0, 72), minutes(1, 24)), { maxLength: 8 }),
    lived: fc.array(fc.tuple(anyCategory, minutes(0, 40), minutes(3, 120), fc.nat(15)), {
      maxLength: 5,
    }),
    isRunning: fc.boolean(),
    sinceLastStart: minutes(0, 150),
  })
  .map(({ planned, lived, isRunning, sinceLastStart }) => {
    const timeAt = (minute) => toIso(at('06:00') + minute * MINUTE);
    const items = planned.map(([category, start, length]) =>
      aPlanItem(category, timeAt(start * 5), length * 5),
    );
    let [start, end] = [0, 0];
    const sessions = lived.map(([category, gap, length, source], index) => {
      [start, end] = [end + gap, end + gap + length];
      const make = isRunning && index === lived.length - 1 ? aRunningSession : aRecord;
      return make(category, timeAt(start), timeAt(end), { sourcePlanItemId: items[source]?.id });
    });
    const now = fromIso(timeAt(Math.max(isRunning ? 0 : end, start + sinceLastStart)));
    return { items, sessions, now };
  });
