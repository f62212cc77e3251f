import { lengthOf } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import { actualSpan } from '@/domain/sessions/session';
import { t } from '@/i18n/strings';
import type { App } from '@/state/app';
import { deleteRecord } from '@/state/recordActions';
import { offerUndo } from '@/state/toastStore';
import { categoryLook } from '@/theme/categoryLook';

/** The blanks of a toast such as "Added 45 m of Study". */
export const recordInBrief = (
  app: App,
  record: FinishedSession,
): { name: string; duration: number } => ({
  name: categoryLook(app.data.getState().categories, record.categoryId).name,
  duration: lengthOf(actualSpan(record)),
});

export const deleteRecordAndTell = (app: App, record: FinishedSession): void =>
  offerUndo(t('history.deleted', recordInBrief(app, record)), deleteRecord(app, record));
