import { clockRangeOf, spanOfDays, splitByDay, type DayPiece, type Zone } from '@/core/calendar';
import { daysFrom, type Day } from '@/core/days';
import type { Span } from '@/core/time';
import { planItemsDuring, planItemSpan } from './planTimeline';
import type { Records } from './records';
import { actualSpan } from './session';

/** One day's piece of a record or a plan item. */
export interface RibbonBlock extends DayPiece {
  readonly id: string;
  readonly categoryId: string;
  /** Minutes on the clock. */
  readonly from: number;
  readonly to: number;
}

export interface RibbonDay {
  readonly day: Day;
  /** Both in order of start. */
  readonly lived: readonly RibbonBlock[];
  readonly planned: readonly RibbonBlock[];
}

/** The seven days from a Monday, with what was recorded and what was planned on each. */
export function ribbonOf({ sessions, plan }: Records, monday: Day, zone: Zone): RibbonDay[] {
  const week = spanOfDays(monday, 7, zone);
  const blocksOf = (
    { id, categoryId }: Pick<RibbonBlock, 'id' | 'categoryId'>,
    { start, end }: Span,
  ): RibbonBlock[] =>
    splitByDay({ start: Math.max(start, week.start), end: Math.min(end, week.end) }, zone).map(
      (piece) => ({ id, categoryId, ...piece, ...clockRangeOf(piece, zone) }),
    );

  const lived = sessions.finished
    .within(week)
    .flatMap((session) => blocksOf(session, actualSpan(session)));
  const planned = planItemsDuring(plan, week).flatMap((item) => blocksOf(item, planItemSpan(item)));
  return daysFrom(monday, 7).map((day) => ({
    day,
    lived: lived.filter((block) => block.day === day),
    planned: planned.filter((block) => block.day === day),
  }));
}
