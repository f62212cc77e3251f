import { dayOf, type Zone } from '@/core/calendar';
import { mondayOf } from '@/core/days';
import { fromIso, MINUTE, toIso, type Instant } from '@/core/time';
import { planItemSpan } from './planTimeline';
import type { PlanItem, Session } from './rows';
import type { SessionLog } from './sessionLog';
import { newEnvelope, revised, type Moment } from './stamps';
import type { Timeline } from './timeline';

const DUE_WITHIN_MS = 15 * MINUTE;

export interface PlanDraft {
  readonly categoryId: string;
  readonly start: Instant;
  readonly durationMin: number;
}

type PlanFields = Pick<PlanItem, keyof PlanDraft | 'weekStart'>;

export const draftOf = ({ categoryId, start, durationMin }: PlanItem): PlanDraft => ({
  categoryId,
  start: fromIso(start),
  durationMin,
});

const fieldsOf = ({ categoryId, start, durationMin }: PlanDraft, zone: Zone): PlanFields => ({
  categoryId,
  start: toIso(start),
  durationMin,
  weekStart: mondayOf(dayOf(start, zone)),
});

export const addedPlanItem = (draft: PlanDraft, zone: Zone, moment: Moment): PlanItem => ({
  kind: 'planItem',
  ...newEnvelope(moment),
  ...fieldsOf(draft, zone),
});

export const editedPlanItem = (
  item: PlanItem,
  draft: PlanDraft,
  zone: Zone,
  moment: Moment,
): PlanItem => revised(item, { ...item, ...fieldsOf(draft, zone) }, moment);

export const movedPlanItem = (
  item: PlanItem,
  start: Instant,
  zone: Zone,
  moment: Moment,
): PlanItem => editedPlanItem(item, { ...draftOf(item), start }, zone, moment);

/** Within 15 minutes of its start, either side, both ends included. */
export const isDue = (item: PlanItem, now: Instant): boolean =>
  Math.abs(fromIso(item.start) - now) <= DUE_WITHIN_MS;

/**
 * Whether a running or recorded session came from the item. Only records around its time are
 * read, so an item that is moved away from its record can be started again.
 */
export function isStarted(item: PlanItem, { running, finished }: SessionLog): boolean {
  const cameFromItem = (session: Session | null): boolean => session?.sourcePlanItemId === item.id;
  const { start, end } = planItemSpan(item);
  return (
    cameFromItem(running) ||
    finished.within({ start: start - DUE_WITHIN_MS, end: end + DUE_WITHIN_MS }).some(cameFromItem)
  );
}

export const isStartable = (item: PlanItem, sessions: SessionLog, now: Instant): boolean =>
  isDue(item, now) && !isStarted(item, sessions);

/** The items that are due and not started, in order of start. */
export const startableItems = (
  plan: Timeline<PlanItem>,
  sessions: SessionLog,
  now: Instant,
): PlanItem[] =>
  plan
    .within({ start: now - DUE_WITHIN_MS - 1, end: now + DUE_WITHIN_MS + 1 })
    .filter((item) => isStartable(item, sessions, now));

/** Of the items that can be started, the one whose start is closest. */
export function nearestStartable(
  plan: Timeline<PlanItem>,
  sessions: SessionLog,
  now: Instant,
): PlanItem | undefined {
  const distanceTo = (item: PlanItem): number => Math.abs(fromIso(item.start) - now);
  return startableItems(plan, sessions, now).sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
