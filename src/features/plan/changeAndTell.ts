import { fromIso, type Instant } from '@/core/time';
import { changesTo, draftOf, type PlanDraft } from '@/domain/plan/planItem';
import type { Repeat } from '@/domain/plan/series';
import { isInSeries } from '@/domain/plan/seriesIndex';
import type { SeriesChange } from '@/domain/plan/seriesPreview';
import type { PlanItem } from '@/domain/rows';
import { itemTitle } from '@/i18n/planWords';
import { t } from '@/i18n/strings';
import {
  currentItem,
  deletePlanItem,
  movePlanItem,
  repeatPlanItem,
  savePlanItem,
} from '@/state/actions/planActions';
import {
  changeSeries,
  deleteWithFollowing,
  startSeries,
  stopRepeating,
} from '@/state/actions/seriesActions';
import type { App } from '@/state/app';
import { whenLoaded, type LoadedApp } from '@/state/loadData';
import { offerUndo } from '@/state/toastStore';
import { askScope, type Scope } from './askScope';
import { dateTextNow, weekdayAndTimeText } from './planWords';
import { weekFirst } from './weekFirst';

/** What a save does beyond its own item. */
export type RepeatChange =
  | { readonly kind: 'thisWeek'; readonly id?: string; readonly weekdays: readonly number[] }
  | SeriesChange
  | { readonly kind: 'stopRepeating'; readonly id: string };

/** One new item is there to be seen, and needs no toast. */
export function saveAndTell(app: App, draft: PlanDraft, id?: string): void {
  const { undo } = savePlanItem(app, draft, { id });
  if (id) offerUndo(t('plan.changed'), undo);
}

function changeFollowing(
  app: LoadedApp,
  draft: PlanDraft,
  change: Partial<Repeat> & { readonly id: string },
  text: string,
): Promise<void> {
  const shown = currentItem(app, change.id);
  return weekFirst(app, draft, { ...change, kind: 'changeSeries' }, () => {
    // A pull during the frame may have changed a field that the draft leaves alone.
    const item = currentItem(app, change.id);
    const latest = shown && item ? { ...draftOf(item), ...changesTo(shown, draft) } : draft;
    const { undo } = changeSeries(app, latest, change);
    offerUndo(currentItem(app, change.id) === item ? t('series.changedComing') : text, undo);
  });
}

export async function repeatAndTell(
  app: App,
  draft: PlanDraft,
  change: RepeatChange,
): Promise<void> {
  const loaded = await whenLoaded(app);
  switch (change.kind) {
    case 'thisWeek': {
      const { count, undo } = repeatPlanItem(loaded, draft, change);
      return offerUndo(count > 0 ? t('plan.repeated', { count }) : t('plan.changed'), undo);
    }
    case 'startSeries':
      return weekFirst(loaded, draft, change, () => {
        const { undo } = startSeries(loaded, draft, change);
        offerUndo(t('series.started', { date: dateTextNow(app, change.until) }), undo);
      });
    case 'changeSeries':
      return changeFollowing(loaded, draft, change, t('series.changed'));
    case 'stopRepeating':
      return offerUndo(t('series.stopped'), stopRepeating(loaded, draft, change.id).undo);
  }
}

export async function moveAndTell(app: App, held: PlanItem, start: Instant): Promise<void> {
  if (start === fromIso(held.start)) return;
  app.services.playHaptic('press');
  const words = { start: weekdayAndTimeText(start, app.clock.getState().local) };
  const scope = isInSeries(held)
    ? await askScope(app, held, { title: t('series.scope.move', words) })
    : 'single';
  if (!scope) return;

  const loaded = scope === 'following' && (await whenLoaded(app));
  const item = currentItem(app, held.id);
  const text = t('plan.moved', words);
  if (loaded && item)
    return changeFollowing(loaded, { ...draftOf(item), start }, { id: item.id }, text);
  const undo = movePlanItem(app, held.id, start);
  if (undo) offerUndo(text, undo);
}

export async function deleteAndTell(app: App, item: PlanItem, scope: Scope): Promise<void> {
  if (scope === 'following') {
    const deleted = deleteWithFollowing(await whenLoaded(app), item.id);
    if (deleted) offerUndo(t('series.deleted', { count: deleted.count }), deleted.undo);
  } else {
    const undo = deletePlanItem(app, item.id);
    const name = itemTitle(item, app.data.getState().categories);
    if (undo) offerUndo(t('plan.deleted', { name }), undo);
  }
}
