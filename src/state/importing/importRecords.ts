import type { Category, FinishedSession, Row } from '@/domain/rows';
import type { App } from '../app';
import { commit } from '../commit';
import type { OpenApp } from '../openApp';
import { runImport } from './runImport';

interface NewRows {
  readonly categories: readonly Category[];
  readonly records: readonly FinishedSession[];
}

/** Leaves out any row that sync has brought since the preview, as that may hold an edit. */
function store(app: App, rows: readonly Row[]): void {
  const missing = rows.filter((row) => app.archive.get(row)?.deleted !== false);
  // Not by hand, or after a second Undo these would pass for records that the user had deleted.
  commit(app, missing, 'app');
}

export const importRecords = (app: OpenApp, { categories, records }: NewRows): Promise<void> =>
  runImport(app, {
    rows: [...categories, ...records],
    store: (slice) => store(app, slice),
    establishedIds: app.data.getState().categories.all.map(({ id }) => id),
  });
