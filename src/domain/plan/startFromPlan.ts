import { DAY, type Instant } from '@/core/time';
import type { PlanItem } from '../rows';
import type { SessionPlan } from '../sessions/session';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS } from './planItem';
import { planAsLived, type JudgedItem } from './verdicts';

/** However late it is, the item gets its whole length. */
export const sessionPlanFor = ({ id, categoryId, durationMin, label }: PlanItem): SessionPlan => ({
  categoryId,
  durationMin,
  note: label,
  sourcePlanItemId: id,
});

/** The item of a reminder that has rung. Undefined if it has since been deleted or moved away. */
export const remindedItem = (data: SpanData, id: string, now: Instant): JudgedItem | undefined =>
  planAsLived(data, { start: now - DAY, end: now + DUE_WITHIN_MS }, now).items.find(
    ({ item }) => item.id === id,
  );
