import { useCallback, useState } from 'react';
import { addDays, mondayOf, weekdayIndex, type Day } from '@/core/days';

interface ShownDays {
  readonly monday: Day;
  /** The day that has the grid to itself. Its weekday carries over from week to week. */
  readonly zoomedDay: Day | null;
  readonly zoom: (day: Day | null) => void;
  readonly goTo: (day: Day) => void;
}

/** Left on this week, the plan moves on with the calendar. */
export function useShownDays(today: Day): ShownDays {
  const [otherMonday, setOtherMonday] = useState<Day | null>(null);
  const [weekday, setWeekday] = useState<number | null>(null);
  const monday = otherMonday ?? mondayOf(today);
  const zoom = useCallback((day: Day | null) => setWeekday(day ? weekdayIndex(day) : null), []);
  return {
    monday,
    zoomedDay: weekday === null ? null : addDays(monday, weekday),
    zoom,
    goTo(day) {
      setOtherMonday(mondayOf(day) === mondayOf(today) ? null : mondayOf(day));
      if (weekday !== null) zoom(day);
    },
  };
}
