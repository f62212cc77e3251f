import type { Day } from '@/core/days';
import { fromIso, type Instant } from '@/core/time';
import { itemsOfWeekBefore } from '@/domain/plan/planCopies';
import type { PlanDraft } from '@/domain/plan/planItem';
import type { PlanItem } from '@/domain/rows';
import { t } from '@/i18n/strings';
import { zoneOf, type App } from '@/state/app';
import { whenLoaded } from '@/state/loadData';
import {
  copyWeekBefore,
  deletePlanItem,
  movePlanItem,
  savePlanItem,
  type SaveOptions,
} from '@/state/planActions';
import { offerUndo, showToast } from '@/state/toastStore';
import { categoryLook } from '@/theme/categoryLook';
import { weekdayAndTimeText } from './planWords';

/** One new item is there to be seen, and needs no toast. */
export async function saveAndTell(app: App, draft: PlanDraft, options: SaveOptions): Promise<void> {
  const { count, undo } = savePlanItem(await whenLoaded(app), draft, options);
  if (count > 0) offerUndo(t('plan.repeated', { count }), undo);
  else if (options.id) offerUndo(t('plan.changed'), undo);
}

export function moveAndTell(app: App, item: PlanItem, start: Instant): void {
  const undo = start !== fromIso(item.start) && movePlanItem(app, item.id, start);
  if (!undo) return;
  app.services.playHaptic('press');
  offerUndo(
    t('plan.moved', { start: weekdayAndTimeText(start, app.clock.getState().local) }),
    undo,
  );
}

export function deleteItemAndTell(app: App, item: PlanItem): void {
  const { name } = categoryLook(app.data.getState().categories, item.categoryId);
  const undo = deletePlanItem(app, item.id);
  if (undo) offerUndo(t('plan.deleted', { name }), undo);
}

export async function copyAndTell(app: App, firstDay: Day): Promise<void> {
  const loaded = await whenLoaded(app);
  if (itemsOfWeekBefore(loaded.data.getState().all, firstDay, zoneOf(app)).length === 0)
    return showToast({ text: t('plan.nothingToCopy') });

  const { count, undo } = copyWeekBefore(loaded, firstDay);
  if (count === 0) showToast({ text: t('plan.alreadyCopied') });
  else offerUndo(t('plan.copied', { count }), undo);
}
