import { useCallback, useMemo, useState } from 'react';
import { addDays, dayInWeek, weekdayIndex, type Day } from '@/core/days';
import { holdsDay, periodAround, type Period } from '@/domain/period';
import { useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';

export interface ShownDays {
  readonly week: Period;
  /** The day that has the grid to itself. Its weekday carries over from week to week. */
  readonly zoomedDay: Day | null;
  readonly zoom: (day: Day | null) => void;
  readonly goTo: (day: Day) => void;
}

/** Left on this week, the plan moves on with the calendar. */
export function useShownDays(): ShownDays {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const [otherDay, setOtherDay] = useState<Day | null>(null);
  const [weekday, setWeekday] = useState<number | null>(null);
  const zoom = useCallback((day: Day | null) => setWeekday(day ? weekdayIndex(day) : null), []);
  return useMemo(() => {
    const week = periodAround(otherDay ?? today, 'week', firstWeekday);
    return {
      week,
      zoomedDay: weekday === null ? null : dayInWeek(week.first, weekday),
      zoom,
      goTo(day) {
        const next = periodAround(day, 'week', firstWeekday);
        // Its middle, so that a change from Monday to Sunday or back keeps most of the week in view.
        setOtherDay(holdsDay(next, today) ? null : addDays(next.first, 3));
        if (weekday !== null) zoom(day);
      },
    };
  }, [today, firstWeekday, otherDay, weekday, zoom]);
}
