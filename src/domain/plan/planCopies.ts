import { instantAt, spanOfDays, wallTimeOf, type Zone } from '@/core/calendar';
import { addDays, dayInWeek, daysBetween, startOfWeek, type Day, type Weekday } from '@/core/days';
import { DAY, fromIso } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import { derivedId } from '../derivedId';
import type { PlanItem } from '../rows';
import type { SpanData } from '../userData';
import { draftOf, type PlanDraft } from './planItem';
import { planItemsStartingIn } from './planTimeline';

export interface PlanCopy extends PlanDraft {
  /** The same on every device that copies this item to this day. */
  readonly id: string;
}

/** The same time on the clock, whatever the clocks do in between. */
function daysLater(item: PlanItem, count: number, zone: Zone): PlanCopy {
  const draft = draftOf({ ...item, start: item.usualStart ?? item.start });
  const usual = wallTimeOf(draft.start, zone);
  const day = addDays(usual.day, count);
  return {
    ...draft,
    id: derivedId('copy', item.id, day),
    start: instantAt({ ...usual, day }, zone),
  };
}

/** Copies on other days of the item's week, with 0 for Monday. */
export function repeatsOf(
  item: PlanItem,
  weekdays: readonly number[],
  firstWeekday: Weekday,
  zone: Zone,
): PlanCopy[] {
  const { day } = wallTimeOf(fromIso(item.start), zone);
  return weekdays
    .map((weekday) => daysBetween(day, dayInWeek(startOfWeek(day, firstWeekday), weekday)))
    .filter((count) => count !== 0)
    .map((count) => daysLater(item, count, zone));
}

/** The items that start in the seven days before `firstDay`, except those of archived categories. */
export const itemsOfWeekBefore = (
  { plan, categories }: SpanData,
  firstDay: Day,
  zone: Zone,
): PlanItem[] =>
  planItemsStartingIn(plan, spanOfDays(addDays(firstDay, -7), 7, zone)).filter(
    (item) => !categories.byId.get(item.categoryId)?.archived,
  );

export const copiesOfWeekBefore = (data: SpanData, firstDay: Day, zone: Zone): PlanCopy[] =>
  itemsOfWeekBefore(data, firstDay, zone).map((item) => daysLater(item, 7, zone));

/** Leaves out each draft that the plan already holds, so that copying twice adds nothing. */
export function notYetPlanned(
  drafts: readonly PlanCopy[],
  { plan, categories }: SpanData,
): PlanCopy[] {
  const likenessOf = ({ categoryId, start, durationMin }: PlanDraft): string =>
    `${canonicalId(categories, categoryId)} ${start} ${durationMin}`;
  return drafts.filter(
    (draft) =>
      !planItemsStartingIn(plan, { start: draft.start, end: draft.start + DAY }).some((item) =>
        [item.start, item.usualStart ?? item.start].some(
          (start) => likenessOf(draftOf({ ...item, start })) === likenessOf(draft),
        ),
      ),
  );
}
