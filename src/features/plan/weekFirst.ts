import { createStore } from 'zustand/vanilla';
import type { PlanDraft } from '@/domain/plan/planItem';
import { firstWeekOf, type SeriesChange } from '@/domain/plan/seriesPreview';
import type { Row } from '@/domain/rows';
import { planningOf } from '@/state/actions/planActions';
import type { LoadedApp } from '@/state/loadData';
import { afterFrame } from '@/state/runSteps';

/** Rows that the plan shows already, and that are about to be stored. */
export const previewStore = createStore<{ rows: readonly Row[] }>(() => ({ rows: [] }));

/**
 * A year of items takes several frames to work out. So the week in view shows its part first, and
 * `save` then stores the whole as one change.
 */
export async function weekFirst(
  app: LoadedApp,
  draft: PlanDraft,
  change: SeriesChange,
  save: () => void,
): Promise<void> {
  previewStore.setState({ rows: firstWeekOf(change, draft, planningOf(app)) });
  await afterFrame(app);
  previewStore.setState({ rows: [] });
  save();
}
