/**
 * "This and following" is meant for the rest of a series, and so also for the weeks that another
 * device added meanwhile. Those catch up here, in each part that nobody has chosen for them since.
 * Such a change shows in the stamps: it gave two items in a row the same value at the same time.
 */
import { instantAt, type Zone } from '@/core/calendar';
import { addDays, mondayOf, weekdayIndex, type Day } from '@/core/days';
import { fromIso, type Instant } from '@/core/time';
import { movedPlanItem, usualTimeOf, zoneOfItem, type Planning } from '../plan/planItem';
import { carriedOn, comingSeries } from '../plan/series';
import type { SeriesItem, SeriesLookup } from '../plan/seriesIndex';
import type { PlanItem, Row } from '../rows';
import { EARLIEST_CHOICE, NEVER, stampOf, stampsOf, tombstoneOf } from '../stamps';

/** What the items of a series have in common. */
interface Trait {
  readonly part: keyof PlanItem;
  readonly valueOf: (item: SeriesItem, zone: Zone) => unknown;
  readonly copy: (from: SeriesItem, to: SeriesItem, zone: Zone) => SeriesItem;
}

const plainTrait = (part: keyof PlanItem): Trait => ({
  part,
  valueOf: (item) => item[part] ?? null,
  copy: (from, to) => ({ ...to, [part]: from[part] ?? null }),
});

const minuteOf = (item: PlanItem, zone: Zone): number =>
  usualTimeOf(item, zoneOfItem(item, zone)).minute;

const TRAITS: readonly Trait[] = [
  plainTrait('categoryId'),
  plainTrait('durationMin'),
  plainTrait('label'),
  {
    part: 'start',
    valueOf: minuteOf,
    copy(from, to, here) {
      const zone = zoneOfItem(from, here);
      const start = instantAt({ day: to.series.day, minute: minuteOf(from, zone) }, zone);
      return { ...movedPlanItem(to, start, zone), series: to.series };
    },
  },
  {
    part: 'series',
    valueOf: ({ series }) => series.weekdays.join(),
    copy: ({ series: { weekdays } }, to) => ({ ...to, series: { ...to.series, weekdays } }),
  },
];

/** Not if it was copied from a later choice, even one whose own item has since been deleted. */
const mayHaveMissed = ({ series }: SeriesItem, changed: SeriesItem, part: string): boolean =>
  Boolean(series.isCarriedOn) &&
  stampOf(stampsOf(changed), part) > (series.copiedStamps?.[part] ?? NEVER);

function caughtUp(
  items: readonly SeriesItem[],
  { part, valueOf, copy }: Trait,
  { now, zone }: Planning,
): SeriesItem[] {
  let lastChoice: { value: unknown; at: Instant } | undefined;
  let lastChanged: SeriesItem | undefined;
  // An item that has one of these may have been copied after the change, and missed nothing.
  const valuesSince = new Set<unknown>();
  return items.map((item) => {
    const [value, at] = [valueOf(item, zone), stampOf(stampsOf(item), part)];
    if (at >= EARLIEST_CHOICE) {
      if (at === lastChoice?.at && value === lastChoice.value) {
        lastChanged = item;
        valuesSince.clear();
      }
      lastChoice = { value, at };
    } else if (lastChanged && !valuesSince.has(value) && mayHaveMissed(item, lastChanged, part)) {
      const changed = copy(lastChanged, item, zone);
      return [item, changed].some(({ start }) => fromIso(start) < now) ? item : changed;
    }
    valuesSince.add(value);
    return item;
  });
}

const fallsOn = ({ series }: SeriesItem, day: Day): boolean =>
  series.weekdays.includes(weekdayIndex(day));

/** One that somebody has changed by hand stays, even on a weekday that the series has left. */
const keptOrDeleted = (item: SeriesItem): Row =>
  fallsOn(item, item.series.day) || stampsOf(item).hand !== NEVER ? item : tombstoneOf(item);

/** Items like `updated` on the weekdays that those have gained, in the weeks that they are in. */
function onNewWeekdays(
  outdated: readonly SeriesItem[],
  updated: readonly SeriesItem[],
  planning: Planning,
): SeriesItem[] {
  const byMonday = new Map(outdated.map((item) => [mondayOf(item.series.day), item]));
  const [first, ...later] = byMonday.keys();
  if (!first) return [];
  const [after, until] = [addDays(first, -1), addDays(later.at(-1) ?? first, 6)];
  return carriedOn(updated, until, planning, after).filter(({ series: { day } }) => {
    const ofItsWeek = byMonday.get(mondayOf(day));
    return ofItsWeek && !fallsOn(ofItsWeek, day);
  });
}

function settled(before: readonly SeriesItem[], planning: Planning): Row[] {
  if (!before.some(({ series }) => series.isCarriedOn)) return [];
  const after = TRAITS.reduce((items, trait) => caughtUp(items, trait, planning), before);
  const differs = (_: unknown, index: number): boolean => after[index] !== before[index];
  const takenDays = new Set(before.map(({ series }) => series.day));
  const added = onNewWeekdays(before.filter(differs), after.filter(differs), planning);
  return [
    ...after.filter(differs).map(keptOrDeleted),
    ...added.filter(({ series }) => !takenDays.has(series.day)),
  ];
}

/** Most pulls bring no change to a series. */
const foundSettled = new WeakSet<SeriesLookup>();

/** The rows that bring every series' added weeks in line with the changes that they missed. */
export function settledSeries(planning: Planning): Row[] {
  const { series: all } = planning.data;
  if (foundSettled.has(all)) return [];
  const rows = comingSeries(planning).flatMap((items) => settled(items, planning));
  if (rows.length === 0) foundSettled.add(all);
  return rows;
}
