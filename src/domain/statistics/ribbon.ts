import { clockRangeOf, spanOfDays, type DayPiece, type Zone } from '@/core/calendar';
import { daysFrom, type Day } from '@/core/days';
import { lengthOf, partWithin, type Span } from '@/core/time';
import { planItemsDuring, planItemSpan } from '../plan/planTimeline';
import type { FinishedSession, PlanItem } from '../rows';
import { actualSpan } from '../sessions/session';
import type { SpanData } from '../userData';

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

export function ribbonDay({ sessions, plan }: SpanData, day: Day, zone: Zone): RibbonDay {
  const whole = spanOfDays(day, 1, zone);
  function blockOf({ id, categoryId }: FinishedSession | PlanItem, span: Span): RibbonBlock | [] {
    const piece = { day, ...partWithin(span, whole) };
    // A record is also found on a day that only its plan touches.
    return lengthOf(piece) > 0 ? { id, categoryId, ...piece, ...clockRangeOf(piece, zone) } : [];
  }
  return {
    day,
    lived: sessions.finished.within(whole).flatMap((record) => blockOf(record, actualSpan(record))),
    planned: planItemsDuring(plan, whole).flatMap((item) => blockOf(item, planItemSpan(item))),
  };
}

/** A week's seven days, with what was recorded and what was planned on each. */
export const ribbonOf = (data: SpanData, firstDay: Day, zone: Zone): RibbonDay[] =>
  daysFrom(firstDay, 7).map((day) => ribbonDay(data, day, zone));
