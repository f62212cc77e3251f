import { sum } from '@/core/numbers';
import { enclosing, floorToMinute, lengthOf, overlapOf, type Span } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import type { FinishedSession } from '../rows';
import { plannedSharesAmong } from '../sessions/chains';
import { actualSpan, timesOf } from '../sessions/session';
import type { SpanLookup } from '../timeline';
import type { SpanData } from '../userData';
import { recordsNear } from './recordsDuring';

export interface Total {
  readonly actualMs: number;
  readonly plannedMs: number;
  /** The part of the actual time that was added by hand. */
  readonly unplannedMs: number;
}

export interface CategoryTotal extends Total {
  readonly categoryId: string;
}

export interface Totals extends Total {
  /** Most actual time first. */
  readonly byCategory: readonly CategoryTotal[];
}

/** Adds up time by category. */
class Tally {
  private readonly sums = new Map<string, { categoryId: string } & Record<keyof Total, number>>();

  add(categoryId: string, { actualMs, plannedMs, unplannedMs }: Total): void {
    const sums = this.sums.get(categoryId);
    if (!sums) {
      this.sums.set(categoryId, { categoryId, actualMs, plannedMs, unplannedMs });
      return;
    }
    sums.actualMs += actualMs;
    sums.plannedMs += plannedMs;
    sums.unplannedMs += unplannedMs;
  }

  totals(): Totals {
    const byCategory = [...this.sums.values()].sort((a, b) => b.actualMs - a.actualMs);
    return {
      actualMs: sum(byCategory.map(({ actualMs }) => actualMs)),
      plannedMs: sum(byCategory.map(({ plannedMs }) => plannedMs)),
      unplannedMs: sum(byCategory.map(({ unplannedMs }) => unplannedMs)),
      byCategory,
    };
  }
}

/** A plan is laid along its record from the start, and what is left over counts where that ends. */
function partDuring(span: Span, actual: Span, plannedMs: number | null): Total {
  const isWhole = actual.start >= span.start && actual.end <= span.end;
  const actualMs = isWhole ? actual.end - actual.start : overlapOf(actual, span);
  if (plannedMs === null) return { actualMs, plannedMs: 0, unplannedMs: actualMs };
  if (isWhole) return { actualMs, plannedMs, unplannedMs: 0 };
  const laid = { start: actual.start, end: Math.min(actual.end, actual.start + plannedMs) };
  const leftOverMs = actual.end <= span.end ? plannedMs - lengthOf(laid) : 0;
  return { actualMs, plannedMs: overlapOf(laid, span) + leftOverMs, unplannedMs: 0 };
}

function addedUp(totals: readonly CategoryTotal[], idOf = (id: string) => id): Totals {
  const tally = new Tally();
  for (const total of totals) tally.add(idOf(total.categoryId), total);
  return tally.totals();
}

/**
 * The actual and planned time of finished sessions in each span. One that crosses an edge counts in
 * part. The spans are in order.
 */
export function totalsOfEach<Part extends Span>(
  { sessions, categories }: SpanData,
  spans: readonly Part[],
): (Part & Totals)[] {
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return [];
  const plannedShareOf = plannedSharesAmong(recordsNear(sessions, enclosing(first, last)));
  return spans.map((span) => {
    const tally = new Tally();
    sessions.finished.within(span).forEach((record) => {
      const times = timesOf(record);
      const part = partDuring(span, times, record.unplanned ? null : plannedShareOf(record, times));
      if (part.actualMs > 0) tally.add(record.categoryId, part);
    });
    return { ...span, ...addedUp(tally.totals().byCategory, (id) => canonicalId(categories, id)) };
  });
}

export const sumOfTotals = (parts: readonly Totals[]): Totals =>
  addedUp(parts.flatMap(({ byCategory }) => byCategory));

/** The recorded time within a span. A session that crosses its edge counts in part. */
export const actualMsDuring = (finished: SpanLookup<FinishedSession>, span: Span): number =>
  sum(finished.within(span).map((session) => overlapOf(actualSpan(session), span)));

/** The same for each category that has any. */
export function actualMsByCategory(
  { sessions, categories }: SpanData,
  span: Span,
): ReadonlyMap<string, number> {
  const sums = new Map<string, number>();
  for (const record of sessions.finished.within(span)) {
    const id = canonicalId(categories, record.categoryId);
    const ms = overlapOf(actualSpan(record), span);
    if (ms > 0) sums.set(id, (sums.get(id) ?? 0) + ms);
  }
  return sums;
}

/** Whether any of it was timed. Its planned time can still be none, as for an overrun past midnight. */
export const hasPlan = ({ actualMs, unplannedMs }: Total): boolean => actualMs > unplannedMs;

/**
 * How far the planned sessions ran over, or under if negative. It compares whole minutes, so that
 * it agrees with the figures shown beside it.
 */
export const msOverPlan = ({ actualMs, plannedMs, unplannedMs }: Total): number =>
  floorToMinute(actualMs - unplannedMs) - floorToMinute(plannedMs);
