import type { ReactNode } from 'react';
import { sessionPlanFor } from '@/domain/plan/startFromPlan';
import { isStartable, verdictOf } from '@/domain/plan/verdicts';
import type { PlanItem } from '@/domain/rows';
import type { SessionPlan } from '@/domain/sessions/session';
import { useDataNow } from '@/hooks/useDataNow';
import { t } from '@/i18n/strings';
import { Button } from './Button';

interface StartNowButtonProps {
  readonly item: PlanItem;
  readonly disabled?: boolean;
  readonly onStart: (plan: SessionPlan) => void;
}

/** Shows while the item can be begun. However late that is, it runs for its whole length. */
export function StartNowButton({ item, disabled, onStart }: StartNowButtonProps): ReactNode {
  const verdict = useDataNow((data, now) => verdictOf(item, data, now));
  if (!verdict || !isStartable(verdict)) return null;
  return (
    <Button
      isCompact
      icon="play"
      label={t(verdict === 'due' ? 'plan.startNow' : 'insights.startLate')}
      disabled={disabled}
      onPress={() => onStart(sessionPlanFor(item))}
    />
  );
}
