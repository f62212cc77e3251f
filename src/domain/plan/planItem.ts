import { dayOf, type Zone } from '@/core/calendar';
import { mondayOf } from '@/core/days';
import { fromIso, MINUTE, toIso, type Instant } from '@/core/time';
import type { PlanItem } from '../rows';
import { newRow } from '../stamps';

export const DUE_WITHIN_MS = 15 * MINUTE;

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

export const addedPlanItem = (draft: PlanDraft, zone: Zone, id: string): PlanItem => ({
  kind: 'planItem',
  ...newRow(id),
  ...fieldsOf(draft, zone),
});

export function editedPlanItem(item: PlanItem, draft: PlanDraft, zone: Zone): PlanItem {
  const edited = { ...item, ...fieldsOf(draft, zone) };
  if (edited.start !== item.start) delete edited.usualStart;
  return edited;
}

export const movedPlanItem = (item: PlanItem, start: Instant, zone: Zone): PlanItem =>
  editedPlanItem(item, { ...draftOf(item), start }, zone);

/** Within 15 minutes of its start, either side, both ends included. */
export const isDue = (item: PlanItem, now: Instant): boolean =>
  Math.abs(fromIso(item.start) - now) <= DUE_WITHIN_MS;
