import { useState } from 'react';
import { addDays, weekdayIndex, type Day } from '@/core/days';
import { usualStartOf, usualTimeOf } from '@/domain/plan/planItem';
import { onwardFrom } from '@/domain/plan/planTimeline';
import { inWeekOrder, SERIES_DAYS, untilProblem } from '@/domain/plan/series';
import { weekdaysAfterMove } from '@/domain/plan/seriesChange';
import type { PlanItem } from '@/domain/rows';
import { NO_TIME } from '@/domain/rowTimes';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import type { RepeatChange } from '../changeAndTell';
import type { RepeatFieldProps } from './RepeatField';

export interface RepeatDraft {
  /** Missing while the repeat is as it was. */
  readonly change?: RepeatChange;
  readonly field: RepeatFieldProps;
}

/** The day of the last item of the item's series. */
const useLastDay = (item?: PlanItem): Day | null | undefined =>
  useDataDuring(item?.series ? onwardFrom(usualStartOf(item)) : NO_TIME, (data) => {
    const items = item?.series && data.series.itemsOf(item.series.id, usualStartOf(item));
    return items?.at(-1)?.series.day ?? null;
  });

/** The state behind a `RepeatField`, for an item whose form has it start on `startDay`. */
export function useRepeatDraft(item: PlanItem | undefined, startDay: Day): RepeatDraft {
  const { zone } = useLocalClock();
  const today = useToday();
  const series = item?.series;
  const lastDay = useLastDay(item);
  const day = series && startDay === usualTimeOf(item, zone).day ? series.day : startDay;
  const usual = series
    ? { weekdays: weekdaysAfterMove(series, day), until: lastDay && lastDay > day ? lastDay : day }
    : { weekdays: [], until: addDays(day, SERIES_DAYS - 1) };
  const withOwnDay = (others: readonly number[]): number[] =>
    inWeekOrder([...others, weekdayIndex(day)]);

  const [isWeekly = Boolean(series), setIsWeekly] = useState<boolean>();
  const [ticked = usual.weekdays, setTicked] = useState<readonly number[]>();
  const [until = usual.until, setUntil] = useState<Day>();
  const weekdays = withOwnDay(ticked);
  const hasOtherDays = weekdays.join() !== withOwnDay(usual.weekdays).join();
  const hasOtherEnd = until !== usual.until;

  function change(): RepeatChange | undefined {
    if (!series) {
      if (isWeekly) return { kind: 'startSeries', id: item?.id, weekdays, until };
      return hasOtherDays ? { kind: 'thisWeek', id: item?.id, weekdays } : undefined;
    }
    if (!isWeekly) return { kind: 'stopRepeating', id: item.id };
    if (!hasOtherDays && !hasOtherEnd) return undefined;
    return { kind: 'changeSeries', id: item.id, weekdays, ...(hasOtherEnd && { until }) };
  }

  return {
    change: change(),
    field: {
      day,
      weekdays: series && !isWeekly ? null : weekdays,
      until: isWeekly ? until : null,
      problem: isWeekly && hasOtherEnd ? untilProblem(until, day, today) : undefined,
      // Without the item's own day, which must not stay ticked once the start has left it.
      onWeekdays: (days) => setTicked(days.filter((weekday) => weekday !== weekdayIndex(day))),
      onWeekly: setIsWeekly,
      onUntil: setUntil,
    },
  };
}
