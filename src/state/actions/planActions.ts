import type { Day } from '@/core/days';
import type { Instant } from '@/core/time';
import { changedParts } from '@/domain/merge/parts';
import {
  copiesOfWeekBefore,
  notYetPlanned,
  repeatedItems,
  stillToCome,
} from '@/domain/plan/planCopies';
import {
  addedPlanItem,
  editedPlanItem,
  movedPlanItem,
  type PlanDraft,
  type Planning,
} from '@/domain/plan/planItem';
import type { PlanItem, Row } from '@/domain/rows';
import { tombstoneOf } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import { zoneOf, type App } from '../app';
import { commitAsSingleEdits, commitWithUndo, type Undo } from '../commit';
import type { LoadedApp } from '../loadData';

/** How many items a change is about, and one way to take all of it back. */
export interface PlanChange {
  readonly count: number;
  readonly undo: Undo;
}

interface SaveOptions {
  /** The item to change. Without it, one is added. */
  readonly id?: string;
}

/** Sync can change or delete an item while it is being held or edited. */
export function currentItem(app: App, id?: string): PlanItem | undefined {
  const row = id === undefined ? undefined : app.archive.get({ kind: 'planItem', id });
  return isLive(row, 'planItem') ? row : undefined;
}

/** Needs every row, since the item that holds a derived id can have been moved to any day. */
export const planningOf = (app: LoadedApp): Planning => ({
  data: app.data.getState().all,
  now: app.now(),
  zone: zoneOf(app),
  itemById: (id) => currentItem(app, id),
});

export const changePlan = (app: App, rows: readonly Row[]): PlanChange => ({
  count: rows.length,
  undo: commitWithUndo(app, rows),
});

function savedItem(app: App, draft: PlanDraft, id?: string): PlanItem {
  const existing = currentItem(app, id);
  return existing
    ? editedPlanItem(existing, draft, zoneOf(app))
    : addedPlanItem(draft, zoneOf(app), app.newId());
}

export const savePlanItem = (app: App, draft: PlanDraft, { id }: SaveOptions = {}): PlanChange =>
  changePlan(app, [savedItem(app, draft, id)]);

/** Saves an item and puts it on other days of its week, with 0 for Monday. Counts those days. */
export function repeatPlanItem(
  app: LoadedApp,
  draft: PlanDraft,
  { id, weekdays }: SaveOptions & { readonly weekdays: readonly number[] },
): PlanChange {
  const item = savedItem(app, draft, id);
  const repeats = repeatedItems(item, weekdays, planningOf(app)).filter((repeat) => {
    const stored = currentItem(app, repeat.id);
    return !stored || changedParts(stored, repeat).length > 0;
  });
  return { count: repeats.length, undo: commitAsSingleEdits(app, [item, ...repeats]) };
}

export function movePlanItem(app: App, id: string, start: Instant): Undo | undefined {
  const item = currentItem(app, id);
  return item && commitWithUndo(app, [movedPlanItem(item, start, zoneOf(app))]);
}

export function deletePlanItem(app: App, id: string): Undo | undefined {
  const item = currentItem(app, id);
  return item && commitWithUndo(app, [tombstoneOf(item)]);
}

export function copyWeekBefore(
  app: LoadedApp,
  firstDay: Day,
): PlanChange & { readonly copies: readonly PlanDraft[] } {
  const { data, now, zone, itemById } = planningOf(app);
  const coming = stillToCome(copiesOfWeekBefore(data, firstDay, zone), now);
  // A copy that has been made before stays as it is, however it has been changed since.
  const copies = notYetPlanned(coming, data).filter(({ id }) => !itemById(id));
  const items = copies.map((copy) => addedPlanItem(copy, zone, copy.id));
  return { ...changePlan(app, items), copies };
}
