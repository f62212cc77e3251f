import type { FinishedSession } from '@/domain/rows';
import { actualMsOf } from '@/domain/sessions/session';
import { categoryName } from '@/i18n/categoryName';
import { t } from '@/i18n/strings';
import { deleteRecord } from '@/state/actions/recordActions';
import type { App } from '@/state/app';
import type { Undo } from '@/state/commit';
import { offerUndo, toastStore, type ToastMessage } from '@/state/toastStore';

/** The blanks of a toast such as "Added 45 m of Study". */
export const recordInBrief = (
  app: App,
  record: FinishedSession,
): { name: string; duration: number } => ({
  name: categoryName(app.data.getState().categories, record.categoryId),
  duration: actualMsOf(record),
});

let last: { readonly toast: ToastMessage | null; readonly undos: readonly Undo[] } | undefined;

/** A deletion made while the last one's toast still shows joins it, and one Undo brings all back. */
export function deleteRecordAndTell(app: App, record: FinishedSession): void {
  const earlier = last?.toast === toastStore.getState().message ? last.undos : [];
  const undos = [...earlier, deleteRecord(app, record)];
  const text =
    undos.length === 1
      ? t('history.deleted', recordInBrief(app, record))
      : t('history.deletedSeveral', { count: undos.length });
  offerUndo(text, () => undos.map((undo) => undo()).every(Boolean));
  last = { toast: toastStore.getState().message, undos };
}
