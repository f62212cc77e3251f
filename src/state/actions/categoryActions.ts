import type { Outcome } from '@/core/outcome';
import type { Catalog } from '@/domain/categories/catalog';
import {
  activatedCategory,
  addedCategory,
  archivedCategory,
  editedCategory,
  returnedCategory,
  type CategoryDraft,
  type NameProblem,
} from '@/domain/categories/category';
import { isInUse, mergedCategories, removedCategory } from '@/domain/categories/removal';
import type { Category } from '@/domain/rows';
import type { App } from '../app';
import { commit, commitWithUndo, type Undo } from '../commit';

const catalogIn = (app: App): Catalog => app.data.getState().categories;

/** Sync can replace what a screen holds. */
const current = (app: App, held: Category): Category => catalogIn(app).byId.get(held.id) ?? held;

/** Adds a category, or changes `existing`. */
export function saveCategory(
  app: App,
  draft: CategoryDraft,
  existing?: Category,
): Outcome<Category, NameProblem> & { readonly undo: Undo } {
  const outcome = existing
    ? editedCategory(catalogIn(app), current(app, existing), draft)
    : addedCategory(catalogIn(app), draft, app.newId(), app.now());
  return { ...outcome, undo: outcome.ok ? commitWithUndo(app, [outcome.value]) : () => true };
}

export function activateCategory(app: App, category: Category): void {
  commit(app, activatedCategory(catalogIn(app), current(app, category)));
}

export const archiveCategory = (app: App, category: Category): Undo =>
  commitWithUndo(app, [archivedCategory(current(app, category))]);

export function bringBackCategory(app: App, category: Category): void {
  commit(app, [returnedCategory(catalogIn(app), current(app, category))]);
}

export const mergeCategory = (app: App, source: Category, target: Category): Undo =>
  commitWithUndo(app, mergedCategories(catalogIn(app), current(app, source), current(app, target)));

/** Null for one that is in use, or may be, as rows are still loading. */
export function deleteCategory(app: App, held: Category): Undo | null {
  const { all } = app.data.getState();
  const category = current(app, held);
  return all && !isInUse(all, category) ? commitWithUndo(app, [removedCategory(category)]) : null;
}
