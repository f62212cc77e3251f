import fc from 'fast-check';
import { instantAt } from '@/core/calendar';
import { addDays } from '@/core/days';
import { toIso } from '@/core/time';
import { aCategory, aPlanItem } from './rows';

export const PLAN_CATEGORIES = [aCategory('Work', 1), aCategory('Study', 2)];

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
    .array(
      fc.tuple(
        fc.constantFrom(...PLAN_CATEGORIES),
        anyTimeIn(monday),
        fc.integer({ min: 5, max: 720 }),
      ),
      { maxLength: 30, size: 'max' },
    )
    .map((entries) => ({
      zone,
      monday,
      items: entries.map(([category, time, durationMin]) =>
        aPlanItem(category, toIso(instantAt(time, zone)), durationMin),
      ),
    })),
);
