import { dayOf, isKnownZone, wallTimeOf, type WallTime, type Zone } from '@/core/calendar';
import { mondayOf } from '@/core/days';
import { fromIso, MINUTE, toIso, type Instant, type Span } from '@/core/time';
import type { PlanItem } from '../rows';
import { newRow } from '../stamps';
import type { SpanData } from '../userData';

export const DUE_WITHIN_MS = 15 * MINUTE;

export interface PlanDraft {
  readonly categoryId: string;
  readonly start: Instant;
  readonly durationMin: number;
  readonly label?: string;
}

/** What the rules that make many items at once work from. */
export interface Planning {
  readonly data: SpanData;
  readonly now: Instant;
  readonly zone: Zone;
  readonly itemById: (id: string) => PlanItem | undefined;
}

export const draftOf = ({ categoryId, start, durationMin, label }: PlanItem): PlanDraft => ({
  categoryId,
  start: fromIso(start),
  durationMin,
  ...(label && { label }),
});

/** The fields in which the draft differs from the item. */
export const changesTo = (item: PlanItem, draft: PlanDraft): Partial<PlanDraft> => ({
  ...(draft.categoryId !== item.categoryId && { categoryId: draft.categoryId }),
  ...(draft.start !== fromIso(item.start) && { start: draft.start }),
  ...(draft.durationMin !== item.durationMin && { durationMin: draft.durationMin }),
  ...((draft.label ?? '') !== (item.label ?? '') && { label: draft.label }),
});

/** Its start before any delay pushed it later. */
export const usualStartOf = (item: PlanItem): Instant => fromIso(item.usualStart ?? item.start);

export const usualTimeOf = (item: PlanItem, zone: Zone): WallTime =>
  wallTimeOf(usualStartOf(item), zone);

/** Where its clock time was chosen. */
export const zoneOfItem = ({ zone }: PlanItem, otherwise: Zone): Zone =>
  zone && isKnownZone(zone) ? zone : otherwise;

const startFields = (
  start: Instant,
  zone: Zone,
): Pick<PlanItem, 'start' | 'weekStart' | 'zone'> => ({
  start: toIso(start),
  weekStart: mondayOf(dayOf(start, zone)),
  zone,
});

export const addedPlanItem = (
  { categoryId, start, durationMin, label }: PlanDraft,
  zone: Zone,
  id: string,
): PlanItem => ({
  kind: 'planItem',
  ...newRow(id),
  categoryId,
  durationMin,
  ...startFields(start, zone),
  ...(label && { label }),
});

export function movedPlanItem(item: PlanItem, start: Instant, zone: Zone): PlanItem {
  if (start === fromIso(item.start)) return item;
  const moved = { ...item, ...startFields(start, zone) };
  delete moved.usualStart;
  return moved;
}

export function editedPlanItem(item: PlanItem, draft: PlanDraft, zone: Zone): PlanItem {
  const { categoryId, start, durationMin, label } = draft;
  const edited = { ...movedPlanItem(item, start, zone), categoryId, durationMin };
  return label || item.label ? { ...edited, label: label || null } : edited;
}

/** Within 15 minutes of its start, either side, both ends included. */
export const isDue = ({ start }: Span, now: Instant): boolean =>
  Math.abs(start - now) <= DUE_WITHIN_MS;
