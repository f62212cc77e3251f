import type { ReactNode } from 'react';
import { sessionPlanFor } from '@/domain/plan/startFromPlan';
import { isStartable, verdictOf } from '@/domain/plan/verdicts';
import type { PlanItem } from '@/domain/rows';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useDataNow } from '@/hooks/useDataNow';
import { t } from '@/i18n/strings';
import { Button } from './Button';

interface StartNowButtonProps {
  readonly item: PlanItem;
  readonly disabled?: boolean;
  /** Shows the timer. The Dial needs none, as it turns into the timer. */
  readonly onStarted?: () => void;
}

/** Shows while the item can be begun. However late that is, it runs for its whole length. */
export function StartNowButton({ item, disabled, onStarted }: StartNowButtonProps): ReactNode {
  const app = useApp();
  const verdict = useDataNow((data, now) => verdictOf(item, data, now));
  if (!verdict || !isStartable(verdict)) return null;

  async function start(): Promise<void> {
    if (await actOnTimer(app, { type: 'start', plan: sessionPlanFor(item) })) onStarted?.();
  }

  return (
    <Button
      isCompact
      icon="play"
      label={t(verdict === 'due' ? 'plan.startNow' : 'insights.startLate')}
      disabled={disabled}
      onPress={start}
    />
  );
}
