import { HOUR } from '@/core/time';
import type { Trend } from '@/domain/statistics/trend';
import {
  dayNumberText,
  monthLetterText,
  shortMonthText,
  shortWeekdayText,
  yearText,
} from '@/i18n/dates';
import type { AxisLabel } from '../charts/AxisLabels';

const STEP_HOURS = [1, 2, 4, 8, 10, 20, 50, 100, 200, 500, 1000, 2000, 4000];
const MOST_STEPS = 3;
const MOST_YEARS_NAMED = 5;

/** The round lengths that get a line across the chart, from none up. */
export function gridLengths(scaleMs: number): number[] {
  const stepMs =
    HOUR * (STEP_HOURS.find((hours) => scaleMs < (MOST_STEPS + 1) * hours * HOUR) ?? scaleMs);
  return Array.from({ length: Math.floor(scaleMs / stepMs) + 1 }, (_, index) => index * stepMs);
}

/** As many names under the bars as fit a small phone. */
export function barLabels({ unit, bars }: Trend): AxisLabel[] {
  const { length } = bars;
  const hasTwoMonths = bars.slice(1).some(({ period }) => period.first.endsWith('-01'));
  function textOf(first: string, index: number): string | false {
    if (unit === 'year')
      return index % Math.ceil(length / MOST_YEARS_NAMED) === 0 && yearText(first);
    if (unit === 'day') {
      if (length <= 7) return shortWeekdayText(first);
      if (length <= 14) return dayNumberText(first);
      const date = Number(first.slice(8));
      if (!hasTwoMonths) return date % 7 === 0 && dayNumberText(first);
      return date === 1 ? shortMonthText(first) : [10, 20].includes(date) && dayNumberText(first);
    }
    if (length <= 12) return length <= 6 ? shortMonthText(first) : monthLetterText(first);
    return first.endsWith('01-01')
      ? yearText(first)
      : first.endsWith('07-01') && shortMonthText(first);
  }
  return bars.flatMap(({ period }, index) => {
    const text = textOf(period.first, index);
    return text ? { text, at: (index + 0.5) / length } : [];
  });
}
