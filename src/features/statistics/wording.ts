import type { Day } from '@/core/days';
import type { Period } from '@/domain/period';
import { dateRangeText, dayTitle, monthText } from '@/i18n/dates';
import { t } from '@/i18n/strings';

export function periodTitle({ unit, first, last }: Period, today: Day): string {
  switch (unit) {
    case 'day':
      return dayTitle(first, today);
    case 'week':
      return dateRangeText(first, last, today);
    case 'month':
      return monthText(first);
  }
}

export const percentText = (percent: number): string => t('estimates.percent', { percent });

/** "20 m over", "15% under" or "on plan". */
export function marginText(over: number, say: (amount: number) => string): string {
  if (over === 0) return t('statistics.onPlan');
  return t(over > 0 ? 'statistics.over' : 'statistics.under', { amount: say(Math.abs(over)) });
}
