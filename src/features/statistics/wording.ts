import { t } from '@/i18n/strings';

export const percentText = (percent: number): string => t('estimates.percent', { percent });

export function sideOfPlan(over: number): 'over' | 'under' | 'onPlan' {
  if (over === 0) return 'onPlan';
  return over > 0 ? 'over' : 'under';
}
