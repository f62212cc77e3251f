import { fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import { MAX_PLAN_MIN } from '../limits';
import type { PlanItem } from '../rows';
import { Timeline, type SpanLookup } from '../timeline';

/** Indexed by start alone, which spares the launch from working out every item's end. */
export const EMPTY_PLAN = new Timeline<PlanItem>({ start: (item) => item.start });

/** Up to the last year that a stored time can have. */
export const onwardFrom = (start: Instant): Span => ({ start, end: Date.UTC(9999, 11, 1) });

export function planItemSpan(item: PlanItem): Span {
  const start = fromIso(item.start);
  return { start, end: start + item.durationMin * MINUTE };
}

export interface ItemSpan extends Span {
  readonly item: PlanItem;
}

export function itemSpanOf(item: PlanItem): ItemSpan {
  const { start, end } = planItemSpan(item);
  return { start, end, item };
}

/** In order of start. `within` alone would miss an item that starts just as the span does. */
export const planItemsStartingIn = (plan: SpanLookup<PlanItem>, { start, end }: Span): PlanItem[] =>
  plan.within({ start: start - 1, end });

/** The items that overlap the span, in order of start. */
export const itemSpansDuring = (plan: SpanLookup<PlanItem>, span: Span): ItemSpan[] =>
  planItemsStartingIn(plan, { start: span.start - MAX_PLAN_MIN * MINUTE, end: span.end })
    .map(itemSpanOf)
    .filter(({ end }) => end > span.start);

export const planItemsDuring = (plan: SpanLookup<PlanItem>, span: Span): PlanItem[] =>
  itemSpansDuring(plan, span).map(({ item }) => item);
