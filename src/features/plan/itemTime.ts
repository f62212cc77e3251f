import { spanOfDays } from '@/core/calendar';
import { fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import type { Point } from '@/domain/dial/geometry';
import { columnsOf } from '@/domain/plan/planLayout';
import { tappedStart } from '@/domain/plan/planSnapping';
import { planAsLived } from '@/domain/plan/verdicts';
import type { PlanItem } from '@/domain/rows';
import { zoneOf, type App } from '@/state/app';
import { mostLanesIn, spotAt, type Grid } from './grid/geometry';

const NEW_ITEM_MIN = 60;

/** A time for an item, or for one that is yet to be added. */
export interface ItemTime {
  readonly start: Instant;
  readonly durationMin: number;
  readonly item?: PlanItem;
}

export const itemTimeOf = (item: PlanItem): ItemTime => ({
  item,
  start: fromIso(item.start),
  durationMin: item.durationMin,
});

export const newItemTime = (start: Instant): ItemTime => ({ start, durationMin: NEW_ITEM_MIN });

export const itemTimeSpan = ({ start, durationMin }: ItemTime): Span => ({
  start,
  end: start + durationMin * MINUTE,
});

/** The item drawn at a point, or a new one where there is none. Null on a crowd or while loading. */
export function itemTimeAt(app: App, grid: Grid, point: Point): ItemTime | null {
  const zone = zoneOf(app);
  const { day, minute } = spotAt(grid, point);
  const share = (point.x / grid.columnWidth) % 1;
  const span = spanOfDays(day, 1, zone);
  const data = app.data.getState().during(span);
  if (!data) return null;
  const now = app.now();
  const lived = planAsLived(data, span, now);
  const [column] = columnsOf(lived, [day], { now, zone, mostLanes: mostLanesIn(grid) });
  const hit = column?.places.find(
    ({ from, to, left, width }) =>
      minute >= from && minute < to && share >= left && share < left + width,
  );
  if (!hit) return newItemTime(tappedStart({ day, minute }, zone));
  return 'item' in hit ? itemTimeOf(hit.item) : null;
}
