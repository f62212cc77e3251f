import { MINUTES_PER_DAY } from '@/core/calendar';
import type { Day } from '@/core/days';
import { clamp } from '@/core/numbers';
import type { Point } from '@/domain/dial/geometry';
import type { Place } from '@/domain/plan/planLayout';
import type { Spot } from '@/domain/plan/planSnapping';

export const HOUR_HEIGHT = 48;
/** The room for the hours, left of the columns. */
export const GUTTER = 32;
const NARROWEST_LANE = 12;

export const heightOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / 60;

export const GRID_HEIGHT = heightOf(MINUTES_PER_DAY);

/** The columns on show: a week's seven, or one day's. */
export interface Grid {
  readonly days: readonly Day[];
  readonly columnWidth: number;
}

interface Frame {
  readonly top: number;
  readonly left: number;
  readonly width: number;
  readonly height: number;
}

/** A day on its own shows every item, since that is where a crowd leads. */
export const mostLanesIn = ({ days, columnWidth }: Grid): number =>
  days.length === 1 ? Infinity : Math.max(1, Math.floor(columnWidth / NARROWEST_LANE));

/** The nearest spot, for a point that may lie outside the columns. */
export const spotAt = ({ days, columnWidth }: Grid, { x, y }: Point): Spot => ({
  day: days[clamp(Math.floor(x / columnWidth), 0, days.length - 1)] as Day,
  minute: (clamp(y, 0, GRID_HEIGHT) * 60) / HOUR_HEIGHT,
});

/** A place within its column, less a hairline that parts it from its neighbours. */
export const frameOf = ({ from, to, left, width }: Place, columnWidth: number): Frame => ({
  top: heightOf(from) + 1,
  height: heightOf(to - from) - 1,
  left: left * columnWidth + 1,
  width: width * columnWidth - 1,
});
