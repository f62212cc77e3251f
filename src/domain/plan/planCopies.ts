import { instantAt, spanOfDays, wallTimeOf, type Zone } from '@/core/calendar';
import { addDays, dayInWeek, daysBetween, startOfWeek, type Day, type Weekday } from '@/core/days';
import { DAY } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import type { PlanItem } from '../rows';
import type { UserData } from '../userData';
import { draftOf, type PlanDraft } from './planItem';
import { planItemsStartingIn } from './planTimeline';

/** The same time on the clock, whatever the clocks do in between. */
function daysLater(draft: PlanDraft, count: number, zone: Zone): PlanDraft {
  const { day, minute } = wallTimeOf(draft.start, zone);
  return { ...draft, start: instantAt({ day: addDays(day, count), minute }, zone) };
}

/** Copies on other days of the draft's week, with 0 for Monday. */
export function repeatsOf(
  draft: PlanDraft,
  weekdays: readonly number[],
  firstWeekday: Weekday,
  zone: Zone,
): PlanDraft[] {
  const { day } = wallTimeOf(draft.start, zone);
  return weekdays
    .map((weekday) => daysBetween(day, dayInWeek(startOfWeek(day, firstWeekday), weekday)))
    .filter((count) => count !== 0)
    .map((count) => daysLater(draft, count, zone));
}

/** The items that start in the seven days before `firstDay`, except those of archived categories. */
export const itemsOfWeekBefore = (
  { plan, categories }: UserData,
  firstDay: Day,
  zone: Zone,
): PlanItem[] =>
  planItemsStartingIn(plan, spanOfDays(addDays(firstDay, -7), 7, zone)).filter(
    (item) => !categories.byId.get(item.categoryId)?.archived,
  );

export const copiesOfWeekBefore = (data: UserData, firstDay: Day, zone: Zone): PlanDraft[] =>
  itemsOfWeekBefore(data, firstDay, zone).map((item) =>
    daysLater(draftOf({ ...item, start: item.usualStart ?? item.start }), 7, zone),
  );

/** Leaves out each draft that the plan already holds, so that copying twice adds nothing. */
export function notYetPlanned(
  drafts: readonly PlanDraft[],
  { plan, categories }: UserData,
): PlanDraft[] {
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
