import { dayOf } from '@/core/calendar';
import { addDays } from '@/core/days';
import type { Row } from '../rows';
import { isLive, type SpanData } from '../userData';
import type { PlanDraft, Planning } from './planItem';
import { EMPTY_PLAN } from './planTimeline';
import { startedSeries, type Repeat } from './series';
import { changedSeries } from './seriesChange';
import { isInSeries, SeriesIndex } from './seriesIndex';

export type SeriesChange =
  | ({ readonly kind: 'startSeries'; readonly id?: string } & Repeat)
  | ({ readonly kind: 'changeSeries'; readonly id: string } & Partial<Repeat>);

/** The rows of the change up to a week past the draft, which is as far as one screen can show. */
export function firstWeekOf(change: SeriesChange, draft: PlanDraft, planning: Planning): Row[] {
  const { data, now, zone, itemById } = planning;
  const lastDay = addDays(dayOf(draft.start, zone), 6);
  const shortened = change.until && change.until > lastDay ? { ...change, until: lastDay } : change;
  if (shortened.kind === 'startSeries') return startedSeries(draft, shortened, planning);

  const item = itemById(shortened.id);
  if (!isInSeries(item)) return [];
  // A move to an earlier day brings later items into view, and new weekdays stop at the last item.
  const reach = addDays(item.series.day > lastDay ? item.series.day : lastDay, 14);
  const near = data.series.itemsOf(item.series.id, now).filter(({ series }) => series.day <= reach);
  const series = new SeriesIndex().changed([], near);
  return changedSeries(item, draft, shortened, { ...planning, data: { ...data, series } });
}

/** The plan as it will read once these rows are stored. */
export function withPlanRows(data: SpanData, rows: readonly Row[]): SpanData {
  if (rows.length === 0) return data;
  const ids = new Set(rows.map(({ id }) => id));
  const added = EMPTY_PLAN.changed(
    [],
    rows.filter((row) => isLive(row, 'planItem')),
  );
  const within: SpanData['plan']['within'] = (span) => {
    const others = data.plan.within(span).filter(({ id }) => !ids.has(id));
    return added.changed([], others).within(span);
  };
  return { ...data, plan: { within } };
}
