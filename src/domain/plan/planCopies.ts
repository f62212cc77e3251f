import { instantAt, spanOfDays, type Zone } from '@/core/calendar';
import { addDays, dayInWeek, daysBetween, startOfWeek, type Day, type Weekday } from '@/core/days';
import { firstPassing } from '@/core/search';
import { DAY, toIso, type Instant, type IsoTime, type Span } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import { derivedId } from '../derivedId';
import type { PlanItem } from '../rows';
import type { SpanData } from '../userData';
import {
  addedPlanItem,
  draftOf,
  editedPlanItem,
  usualStartOf,
  usualTimeOf,
  type PlanDraft,
  type Planning,
} from './planItem';
import { planItemsStartingIn } from './planTimeline';

interface PlanCopy extends PlanDraft {
  /** The same on every device that copies this item to this day. */
  readonly id: string;
}

/** The same time on the clock, whatever the clocks do in between. */
function daysLater(item: PlanItem, count: number, zone: Zone): PlanCopy {
  const usual = usualTimeOf(item, zone);
  const day = addDays(usual.day, count);
  return {
    ...draftOf(item),
    id: derivedId('copy', item.id, day),
    start: instantAt({ ...usual, day }, zone),
  };
}

/**
 * Finds what is planned already for a start within the span: the items of the category, unless a
 * label parts them.
 */
export function duplicatesDuring(
  span: Span,
  { categoryId, label }: Pick<PlanDraft, 'categoryId' | 'label'>,
  { plan, categories }: SpanData,
): (start: IsoTime) => PlanItem[] {
  const planned = planItemsStartingIn(plan, { ...span, end: span.end + DAY });
  const delayed = planned.filter(({ usualStart }) => usualStart);
  const isAlike = (item: PlanItem): boolean =>
    canonicalId(categories, item.categoryId) === canonicalId(categories, categoryId) &&
    (!item.label || item.label === label);
  return (start) => {
    const from = firstPassing(planned, (item) => item.start >= start);
    let to = from;
    while (planned[to]?.start === start) to++;
    return planned
      .slice(from, to)
      .concat(delayed.filter(({ usualStart }) => usualStart === start))
      .filter(isAlike);
  };
}

const duplicatesOf = (draft: PlanDraft, data: SpanData): PlanItem[] =>
  duplicatesDuring({ start: draft.start, end: draft.start }, draft, data)(toIso(draft.start));

/** Copies on other days of the item's week, with 0 for Monday. */
export function repeatsOf(
  item: PlanItem,
  weekdays: readonly number[],
  firstWeekday: Weekday,
  zone: Zone,
): PlanCopy[] {
  const { day } = usualTimeOf(item, zone);
  return weekdays
    .map((weekday) => daysBetween(day, dayInWeek(startOfWeek(day, firstWeekday), weekday)))
    .filter((count) => count !== 0)
    .map((count) => daysLater(item, count, zone));
}

/**
 * "Repeat on…": the rows that put `item` on these days of its week. A day that has it already, as it
 * is now or as it was before this edit, gets no second one, and takes the change if it is to come.
 */
export function repeatedItems(
  item: PlanItem,
  weekdays: readonly number[],
  { data, now, zone, itemById }: Planning,
): PlanItem[] {
  const copiesOf = (source: PlanItem): PlanCopy[] =>
    repeatsOf(source, weekdays, data.settings.firstWeekday, zone);
  const asBefore = copiesOf(itemById(item.id) ?? item);
  return copiesOf(item).flatMap((copy) => {
    const before = asBefore.find(({ id }) => id === copy.id) ?? copy;
    const there = itemById(copy.id) ?? duplicatesOf(copy, data)[0] ?? duplicatesOf(before, data)[0];
    if (!there) return addedPlanItem(copy, zone, copy.id);
    return usualStartOf(there) < now ? [] : editedPlanItem(there, copy, zone);
  });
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

/** A series that goes on into the week is there already, even at another time. */
export function copiesOfWeekBefore(data: SpanData, firstDay: Day, zone: Zone): PlanCopy[] {
  const inWeek = planItemsStartingIn(data.plan, spanOfDays(firstDay, 7, zone));
  const goingOn = new Set(inWeek.map(({ series }) => series?.id));
  return itemsOfWeekBefore(data, firstDay, zone)
    .filter(({ series }) => !series || !goingOn.has(series.id))
    .map((item) => daysLater(item, 7, zone));
}

/** A copy in the past would count as skipped at once. */
export const stillToCome = (copies: readonly PlanCopy[], now: Instant): PlanCopy[] =>
  copies.filter(({ start }) => start >= now);

/** Leaves out each draft that the plan already holds, so that copying twice adds nothing. */
export const notYetPlanned = (drafts: readonly PlanCopy[], data: SpanData): PlanCopy[] =>
  drafts.filter(
    (draft) =>
      !duplicatesOf(draft, data).some(({ durationMin }) => durationMin === draft.durationMin),
  );
