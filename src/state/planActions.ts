import type { Day } from '@/core/days';
import type { Instant } from '@/core/time';
import {
  copiesOfWeekBefore,
  notYetPlanned,
  repeatsOf,
  type PlanCopy,
} from '@/domain/plan/planCopies';
import {
  addedPlanItem,
  editedPlanItem,
  movedPlanItem,
  type PlanDraft,
} from '@/domain/plan/planItem';
import type { PlanItem } from '@/domain/rows';
import { tombstoneOf } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import { zoneOf, type App } from './app';
import { commitWithUndo, type Undo } from './commit';
import type { LoadedApp } from './loadData';

/** How many copies a change made, and one way to take all of it back. */
export interface Copying {
  readonly count: number;
  readonly undo: Undo;
}

export interface SaveOptions {
  /** The item to change. Without it, one is added. */
  readonly id?: string;
  /** The days of its week to repeat it on, with 0 for Monday. */
  readonly weekdays?: readonly number[];
}

/** Sync can change or delete an item while it is being held or edited. */
function currentItem(app: App, id: string): PlanItem | undefined {
  const row = app.archive.get({ kind: 'planItem', id });
  return isLive(row, 'planItem') ? row : undefined;
}

/** A copy that has been made before stays as it is, however it has been changed since. */
const newItemsAmong = (app: LoadedApp, copies: readonly PlanCopy[]): PlanItem[] =>
  notYetPlanned(copies, app.data.getState().all)
    .filter(({ id }) => !currentItem(app, id))
    .map((copy) => addedPlanItem(copy, zoneOf(app), copy.id));

export function savePlanItem(
  app: LoadedApp,
  draft: PlanDraft,
  { id, weekdays = [] }: SaveOptions = {},
): Copying {
  const zone = zoneOf(app);
  const existing = id && currentItem(app, id);
  const item = existing
    ? editedPlanItem(existing, draft, zone)
    : addedPlanItem(draft, zone, app.newId());
  const { firstWeekday } = app.data.getState().settings;
  const repeats = newItemsAmong(app, repeatsOf(item, weekdays, firstWeekday, zone));
  return { count: repeats.length, undo: commitWithUndo(app, [item, ...repeats]) };
}

export function movePlanItem(app: App, id: string, start: Instant): Undo | undefined {
  const item = currentItem(app, id);
  return item && commitWithUndo(app, [movedPlanItem(item, start, zoneOf(app))]);
}

export function deletePlanItem(app: App, id: string): Undo | undefined {
  const item = currentItem(app, id);
  return item && commitWithUndo(app, [tombstoneOf(item)]);
}

export function copyWeekBefore(app: LoadedApp, firstDay: Day): Copying {
  const data = app.data.getState().all;
  const copies = newItemsAmong(app, copiesOfWeekBefore(data, firstDay, zoneOf(app)));
  return { count: copies.length, undo: commitWithUndo(app, copies) };
}
