import type { Steps } from '@/core/steps';
import { readTable } from '@/domain/tables/readTable';
import type { TableAnswers, TableReading } from '@/domain/tables/tableReading';
import { t } from '@/i18n/strings';
import { zoneOf } from '../app';
import type { LoadedApp } from '../loadData';

/** Changes nothing. */
export function* previewTable(
  app: LoadedApp,
  text: string,
  answers: TableAnswers,
): Steps<TableReading> {
  // Finding the table loads the parser, which must not share a task with the sheet's opening.
  yield 0;
  return yield* readTable(text, answers, {
    data: app.data.getState().all,
    stored: (row) => app.archive.get(row),
    now: app.now(),
    zone: zoneOf(app),
    fallbackName: t('table.fallbackCategory'),
  });
}
