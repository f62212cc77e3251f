import type { ReactNode } from 'react';
import { isStartable } from '@/domain/planItem';
import type { PlanItem } from '@/domain/rows';
import { openTimer } from '@/hooks/navigation';
import { startFromPlan } from '@/hooks/startFromPlan';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n/strings';
import { Button } from './Button';

interface StartNowButtonProps {
  readonly item: PlanItem;
  readonly disabled?: boolean;
  /** Called before the timer opens, so that a sheet can close. */
  readonly onStarted?: () => void;
}

/** Shows only while the item is due and has not been started. */
export function StartNowButton({ item, disabled, onStarted }: StartNowButtonProps): ReactNode {
  const app = useApp();
  const sessions = useRecords((records) => records.sessions);
  if (!useClock((now) => isStartable(item, sessions, now))) return null;

  async function start(): Promise<void> {
    if (!(await startFromPlan(app, item))) return;
    onStarted?.();
    openTimer();
  }

  return (
    <Button
      isCompact
      icon="play"
      label={t('plan.startNow')}
      disabled={disabled}
      absorbsDoubleTap
      onPress={start}
    />
  );
}
