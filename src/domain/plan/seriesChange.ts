import { instantAt, wallTimeOf, type Zone } from '@/core/calendar';
import { addDays, daysBetween, weekdayIndex, type Day } from '@/core/days';
import { groupsOf } from '@/core/groups';
import type { Instant } from '@/core/time';
import type { PlaceInSeries, PlanItem, Row } from '../rows';
import { tombstoneOf } from '../stamps';
import {
  changesTo,
  draftOf,
  editedPlanItem,
  usualTimeOf,
  type PlanDraft,
  type Planning,
} from './planItem';
import { planItemSpan } from './planTimeline';
import { carriedOn, followingItems, inWeekOrder, itemsAfter, type Repeat } from './series';
import { bySeriesDay, type SeriesItem } from './seriesIndex';
import { isStarted } from './verdicts';

/** "This and following" leaves such an item as it was, even the one that was opened. */
export const isOver = (item: PlanItem, now: Instant): boolean => planItemSpan(item).end <= now;

/** How many days later the items of a weekday go. */
type DayShift = (weekday: number) => number;

/**
 * Moving Monday's lecture to Tuesday leaves Wednesday's alone. Moving it to a weekday that the
 * series has already, as by a whole week, takes every day along, so that none gets two.
 */
function dayShift({ day, weekdays }: PlaceInSeries, to: Day): DayShift {
  const [own, days] = [weekdayIndex(day), daysBetween(day, to)];
  const takesAll = weekdays.includes(weekdayIndex(to));
  return (weekday) => (takesAll || weekday === own ? days : 0);
}

const shiftedWeekdays = (weekdays: readonly number[], shift: DayShift): number[] =>
  inWeekOrder(weekdays.map((weekday) => (weekday + (shift(weekday) % 7) + 7) % 7));

export const weekdaysAfterMove = (series: PlaceInSeries, to: Day): number[] =>
  shiftedWeekdays(series.weekdays, dayShift(series, to));

const without = (weekdays: readonly number[], others: readonly number[]): number[] =>
  weekdays.filter((weekday) => !others.includes(weekday));

/** Passes on only what the draft changes, so a new label leaves a week that was moved where it is. */
function sameChange(
  item: SeriesItem,
  draft: PlanDraft,
  zone: Zone,
): (other: SeriesItem, newDay?: Day) => PlanDraft {
  const before = draftOf(item);
  const { minute } = wallTimeOf(draft.start, zone);
  const isRetimed = minute !== wallTimeOf(before.start, zone).minute;
  const changes = changesTo(item, { ...draft, start: before.start });
  return (other, newDay) => {
    const changed = { ...draftOf(other), ...changes };
    if (!isRetimed && !newDay) return changed;
    const usual = usualTimeOf(other, zone);
    const time = { day: newDay ?? usual.day, minute: isRetimed ? minute : usual.minute };
    return { ...changed, start: instantAt(time, zone) };
  };
}

/** "This and following": the rows that give them the draft's changes, and any new days or end. */
export function changedSeries(
  item: SeriesItem,
  draft: PlanDraft,
  repeat: Partial<Repeat>,
  planning: Planning,
): Row[] {
  const { data, now, zone } = planning;
  const { day } = wallTimeOf(draft.start, zone);
  const keepsItsDay = day === usualTimeOf(item, zone).day;
  const shift = keepsItsDay ? () => 0 : dayShift(item.series, day);
  const usualWeekdays = shiftedWeekdays(item.series.weekdays, shift);
  const added = without(repeat.weekdays ?? [], usualWeekdays);
  const dropped = without(usualWeekdays, repeat.weekdays ?? usualWeekdays);
  const draftFor = sameChange(item, draft, zone);

  function placeOf({ series }: SeriesItem): PlaceInSeries {
    if (keepsItsDay && added.length + dropped.length === 0) return series;
    const kept = without(shiftedWeekdays(series.weekdays, shift), dropped);
    const weekdays = inWeekOrder([...kept, ...added]);
    return { ...series, weekdays, day: addDays(series.day, shift(weekdayIndex(series.day))) };
  }

  function follow(other: SeriesItem): SeriesItem {
    const series = placeOf(other);
    const next = draftFor(other, series.day === other.series.day ? undefined : series.day);
    // Moved to a time that has passed, today's would be skipped at once.
    return next.start < now ? other : { ...editedPlanItem(other, next, zone), series };
  }

  const first = { ...editedPlanItem(item, draft, zone), series: placeOf(item) };
  const following = followingItems(item, data, now).map(follow).sort(bySeriesDay);
  const lastDay = (following.at(-1) ?? first).series.day;
  const { until = lastDay } = repeat;
  const wanted = following.filter(
    ({ series }) => series.day <= until && !dropped.includes(weekdayIndex(series.day)),
  );
  const onNewDays = { weekdays: added, until: until < lastDay ? until : lastDay };
  const more = added.length > 0 ? itemsAfter(first, onNewDays, planning) : [];
  const oneADay = groupsOf([first, ...wanted, ...more], ({ series }) => series.day)
    .map(([one]) => one)
    .sort(bySeriesDay);
  const staying = new Set(oneADay);
  // This morning's lecture, if it was missed, can still be put off until the afternoon.
  const isSettled = isOver(item, now) && (isOver(first, now) || isStarted(item, data, now));
  return [
    ...oneADay.filter((one) => one !== first || !isSettled),
    ...following.filter((other) => !staying.has(other)).map(tombstoneOf),
    ...carriedOn(oneADay, until, planning).filter(({ series }) => series.day > lastDay),
  ];
}
