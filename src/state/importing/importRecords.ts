import type { Category, FinishedSession } from '@/domain/rows';
import { commit } from '../commit';
import type { OpenApp } from '../openApp';
import { runImport } from './runImport';

interface NewRows {
  readonly categories: readonly Category[];
  readonly records: readonly FinishedSession[];
}

/** Adds a table's rows, but none that sync has brought since the preview: it may hold an edit. */
export const importRecords = (app: OpenApp, { categories, records }: NewRows): Promise<void> =>
  runImport(app, {
    rows: [...categories, ...records],
    store: (slice) =>
      commit(
        app,
        slice.filter((row) => app.archive.get(row)?.deleted !== false),
      ),
    establishedIds: app.data.getState().categories.all.map(({ id }) => id),
  });
