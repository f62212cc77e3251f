import { groupsOf } from '@/core/groups';
import { firstPassing } from '@/core/search';
import { lengthOf, MINUTE, overlapOf, type Instant, type Span } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import { MAX_PLAN_MIN } from '../limits';
import type { FinishedSession, RunningSession } from '../rows';
import { occupiedSpan } from '../sessions/occupancy';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS } from './planItem';
import { itemSpanOf, planItemsStartingIn, type ItemSpan } from './planTimeline';

/** No session that begins later than this after an item's start does that item. */
export const LATEST_START_MS = MAX_PLAN_MIN * MINUTE;

/** Time spent, or about to be spent, on a category. */
export interface ActivitySpan extends Span {
  readonly categoryId: string;
  readonly sourcePlanItemId?: string | null;
}

export function activitySpanOf(
  session: RunningSession | FinishedSession,
  now: Instant,
): ActivitySpan {
  const { start, end } = occupiedSpan(session, now);
  return { start, end, categoryId: session.categoryId, sourcePlanItemId: session.sourcePlanItemId };
}

/** From 15 minutes before the item until it ends, or 15 minutes in if that is later. */
export const canBegin = ({ start, end }: Span, at: Instant): boolean =>
  at >= start - DUE_WITHIN_MS && (at < end || at <= start + DUE_WITHIN_MS);

/** The item that it was started from, or else those whose start is nearest to its own. */
function begunBy(activity: ActivitySpan, nearby: readonly ItemSpan[]): ItemSpan[] {
  const source = nearby.filter(({ item }) => item.id === activity.sourcePlanItemId);
  if (source.length > 0) return source;
  const open = nearby.filter((planned) => canBegin(planned, activity.start));
  const distanceTo = ({ start }: Span): number => Math.abs(start - activity.start);
  const nearest = Math.min(...open.map(distanceTo));
  return open.filter((planned) => distanceTo(planned) === nearest);
}

/** What one session does of the plan. */
export interface Keeping {
  /** The items that it set out to do. More than one only where they start equally near. */
  readonly begun: readonly ItemSpan[];
  /** Those, and any other that it covers half of, in order of start. */
  readonly done: readonly ItemSpan[];
}

function keepingAmong(activity: ActivitySpan, nearby: readonly ItemSpan[], now: Instant): Keeping {
  const begun = begunBy(activity, nearby);
  const [own] = begun;
  // The time that a late timer has yet to spend on its own item runs into the next, even one of
  // the same category. Otherwise "Start late" would tick that one off instead of offering to move it.
  const ownMs = own && own.item.id === activity.sourcePlanItemId ? lengthOf(own) : 0;
  const spokenFor = {
    start: Math.max(now, activity.start),
    end: Math.min(activity.start + ownMs, activity.end),
  };
  const isHalfCovered = (planned: Span): boolean =>
    overlapOf(planned, activity) - overlapOf(planned, spokenFor) >= lengthOf(planned) / 2;
  return { begun, done: nearby.filter((each) => begun.includes(each) || isHalfCovered(each)) };
}

const startingIn = (inOrder: readonly ItemSpan[], span: Span): ItemSpan[] =>
  inOrder.slice(
    firstPassing(inOrder, ({ start }) => start >= span.start),
    firstPassing(inOrder, ({ start }) => start >= span.end),
  );

/**
 * The one rule for what was done, for any activity that lies within `span`. The plan is read once,
 * so a year of sessions costs one search each.
 */
export function keepingDuring(
  { plan, categories }: SpanData,
  span: Span,
  now: Instant,
): (activity: ActivitySpan) => Keeping {
  // An item that is moved on past its record is out of reach, and so can be started again.
  const reachOf = ({ start, end }: Span): Span => ({
    start: start - LATEST_START_MS,
    end: end + DUE_WITHIN_MS + 1,
  });
  const categoryOf = ({ item }: ItemSpan): string => canonicalId(categories, item.categoryId);
  const planned = planItemsStartingIn(plan, reachOf(span)).map(itemSpanOf);
  const byCategory = new Map(
    groupsOf(planned, categoryOf).map((group) => [categoryOf(group[0]), group]),
  );

  return (activity) => {
    const items = byCategory.get(canonicalId(categories, activity.categoryId)) ?? [];
    return keepingAmong(activity, startingIn(items, reachOf(activity)), now);
  };
}

export const keepingOf = (activity: ActivitySpan, data: SpanData, now: Instant): Keeping =>
  keepingDuring(data, activity, now)(activity);
