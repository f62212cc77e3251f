/**
 * A series is ordinary plan items that share `series.id`. It has no row of its own, and a change to
 * "this and following" keeps the id. So two devices that change it from different weeks on edit the
 * same rows, and the usual merge keeps both changes.
 */
import { instantAt, spanOfDays, type Zone } from '@/core/calendar';
import { addDays, addMonths, daysBetween, daysFrom, weekdayIndex, type Day } from '@/core/days';
import { remembering } from '@/core/remembering';
import { DAY, type Instant } from '@/core/time';
import { derivedId, idOnDay } from '../derivedId';
import type { PlaceInSeries, PlanItem } from '../rows';
import { stampsOf } from '../stamps';
import type { SpanData } from '../userData';
import { duplicatesDuring } from './planCopies';
import {
  addedPlanItem,
  draftOf,
  editedPlanItem,
  usualTimeOf,
  zoneOfItem,
  type PlanDraft,
  type Planning,
} from './planItem';
import { isInSeries, type SeriesItem } from './seriesIndex';

/** How long a series runs unless a date is chosen, and how much longer when it is carried on. */
export const SERIES_DAYS = 12 * 7;

export interface Repeat {
  /** With 0 for Monday. */
  readonly weekdays: readonly number[];
  /** The last day that can have an item. */
  readonly until: Day;
}

export const inWeekOrder = (weekdays: readonly number[]): number[] =>
  [0, 1, 2, 3, 4, 5, 6].filter((weekday) => weekdays.includes(weekday));

/** The later items of its series, without any whose time has come: the past is not rewritten. */
export const followingItems = (item: SeriesItem, data: SpanData, now: Instant): SeriesItem[] =>
  data.series
    .itemsOf(item.series.id, now)
    .filter(({ id, series }) => id !== item.id && series.day >= item.series.day);

export type UntilProblem = 'beforeStart' | 'overAYear';

export function untilProblem(until: Day, first: Day, today: Day): UntilProblem | undefined {
  if (until < first) return 'beforeStart';
  return until > addMonths(first > today ? first : today, 12) ? 'overAYear' : undefined;
}

/** An id can be held by an item that has since been moved to another day. */
function freeId(isTaken: (id: string) => unknown, idAt: (attempt: number) => string): string {
  for (let attempt = 0; ; attempt++) {
    const id = idAt(attempt);
    if (!isTaken(id)) return id;
  }
}

/**
 * Items like `model`, on the days after its own that are still to come. One that was already planned
 * there by hand joins the series.
 */
export function itemsAfter(
  model: SeriesItem,
  { weekdays, until }: Repeat,
  { data, now, zone, itemById }: Planning,
): SeriesItem[] {
  const { minute } = usualTimeOf(model, zone);
  const like = draftOf(model);
  const { id: seriesId, day: modelDay } = model.series;
  const isFromLikeSeries = (item: PlanItem): boolean =>
    isInSeries(item) && item.durationMin === like.durationMin && draftOf(item).label === like.label;
  const stemAt = remembering((attempt: number) => derivedId('repeat', seriesId, attempt));
  const [firstDay, dayCount] = [addDays(modelDay, 1), daysBetween(modelDay, until)];
  const duplicatesAt = duplicatesDuring(spanOfDays(firstDay, dayCount, zone), like, data);

  return daysFrom(firstDay, dayCount).flatMap((day) => {
    const start = weekdays.includes(weekdayIndex(day)) && instantAt({ day, minute }, zone);
    if (!start || start < now) return [];
    const draft = { ...like, start };
    const id = freeId(itemById, (attempt) => idOnDay(stemAt(attempt), day));
    const added = addedPlanItem(draft, zone, id);
    const duplicates = duplicatesAt(added.start).filter(({ series }) => series?.id !== seriesId);
    if (duplicates.some(isFromLikeSeries)) return [];
    const duplicate = duplicates.find(({ series }) => !series);
    const item = duplicate ? editedPlanItem(duplicate, draft, zone) : added;
    return { ...item, series: { id: seriesId, day, weekdays: model.series.weekdays } };
  });
}

/** Its id becomes the series', and is the same on two devices that are given the same timetable. */
function firstOfSeries(draft: PlanDraft, { data, zone, itemById }: Planning): PlanItem {
  const { categoryId, start, durationMin, label } = draft;
  const isTaken = (id: string): unknown => itemById(id) ?? data.series.itemsOf(id, start)[0];
  const id = freeId(isTaken, (attempt) =>
    derivedId('series', categoryId, start, durationMin, label ?? '', attempt),
  );
  return addedPlanItem(draft, zone, id);
}

/** A series that begins with a new item, or with the one that has this id. */
export function startedSeries(
  draft: PlanDraft,
  { id, ...repeat }: Repeat & { readonly id?: string },
  planning: Planning,
): SeriesItem[] {
  const existing = id && planning.itemById(id);
  const item = existing
    ? editedPlanItem(existing, draft, planning.zone)
    : firstOfSeries(draft, planning);
  const { day } = usualTimeOf(item, planning.zone);
  const weekdays = inWeekOrder([...repeat.weekdays, weekdayIndex(day)]);
  const first = { ...item, series: { id: item.id, day, weekdays } };
  return [first, ...itemsAfter(first, { ...repeat, weekdays }, planning)];
}

/** A copy of a copy has seen the changes that either has. */
function stampsCopiedFrom(item: SeriesItem): Pick<PlaceInSeries, 'copiedStamps'> {
  const copiedStamps = { ...item.series.copiedStamps };
  for (const [part, at] of stampsOf(item).parts)
    copiedStamps[part] = Math.max(at, copiedStamps[part] ?? at);
  return Object.keys(copiedStamps).length > 0 ? { copiedStamps } : {};
}

/** The items that continue a series like `items`, which are its last ones in order. */
export function carriedOn(
  items: readonly SeriesItem[],
  until: Day,
  planning: Planning,
  after = items.at(-1)?.series.day,
): SeriesItem[] {
  const zoneOf = (item: PlanItem): Zone => zoneOfItem(item, planning.zone);
  const likenessOf = (item?: PlanItem): string | undefined =>
    item &&
    [usualTimeOf(item, zoneOf(item)).minute, item.durationMin, item.categoryId, item.label].join();
  // The last one may have been changed alone, as for an exam, so take the latest that recurs.
  const usual =
    items.findLast((item, index) => likenessOf(item) === likenessOf(items[index - 1])) ?? items[0];
  const { series } = items.at(-1) ?? {};
  if (!usual || !series || !after) return [];
  const model = { ...usual, series: { ...series, day: after } };
  const repeat = { weekdays: series.weekdays, until };
  const added = itemsAfter(model, repeat, { ...planning, zone: zoneOf(model) });
  const origin = { isCarriedOn: true, ...stampsCopiedFrom(usual) };
  return added.map((item) => ({ ...item, series: { ...item.series, ...origin } }));
}

/** Far enough back to hold the last few times of a series that has had a break. */
export const SERIES_MEMORY_MS = 10 * 7 * DAY;

/** The recent and coming items of each series that is not over. */
export const comingSeries = ({ data, now }: Planning): SeriesItem[][] =>
  data.series
    .lastItems(now)
    .map(({ series }) => data.series.itemsOf(series.id, now - SERIES_MEMORY_MS));
