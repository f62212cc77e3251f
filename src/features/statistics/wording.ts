import { t } from '@/i18n/strings';

export const percentText = (percent: number): string => t('estimates.percent', { percent });

/** "20 m over", "15% under" or "on plan". */
export function marginText(over: number, say: (amount: number) => string): string {
  if (over === 0) return t('statistics.onPlan');
  return t(over > 0 ? 'statistics.over' : 'statistics.under', { amount: say(Math.abs(over)) });
}
