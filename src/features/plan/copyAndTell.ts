import type { Day } from '@/core/days';
import { copiesOfWeekBefore, itemsOfWeekBefore, stillToCome } from '@/domain/plan/planCopies';
import type { PlanDraft, Planning } from '@/domain/plan/planItem';
import { t } from '@/i18n/strings';
import { copyWeekBefore, planningOf } from '@/state/actions/planActions';
import type { App } from '@/state/app';
import { whenLoaded } from '@/state/loadData';
import { offerUndo, showToast, toastStore, type ToastMessage } from '@/state/toastStore';

const shownAction = (): ToastMessage['action'] => toastStore.getState().message?.action;

let undoOfLastCopy: ToastMessage['action'];

function whyNothingWasCopied({ data, now, zone }: Planning, firstDay: Day): string {
  if (itemsOfWeekBefore(data, firstDay, zone).length === 0) return t('plan.nothingToCopy');
  const copies = copiesOfWeekBefore(data, firstDay, zone);
  const isTooLate = copies.length > 0 && stillToCome(copies, now).length === 0;
  return t(isTooLate ? 'plan.tooLateToCopy' : 'plan.alreadyCopied');
}

/** Gives the copies that it made. */
export async function copyAndTell(app: App, firstDay: Day): Promise<readonly PlanDraft[]> {
  const loaded = await whenLoaded(app);
  const { copies, count, undo } = copyWeekBefore(loaded, firstDay);
  if (count > 0) {
    offerUndo(t('plan.copied', { count }), undo);
    undoOfLastCopy = shownAction();
  } else {
    // The second half of a double tap must not take the first one's Undo away.
    const action = shownAction() === undoOfLastCopy ? undoOfLastCopy : undefined;
    showToast({ text: whyNothingWasCopied(planningOf(loaded), firstDay), action });
  }
  return copies;
}
