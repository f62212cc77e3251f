import type { ReactNode } from 'react';
import { isStartable } from '@/domain/plan/planKeeping';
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

/** Shows only while the item is due and has not been started. */
export function StartNowButton({ item, disabled, onStarted }: StartNowButtonProps): ReactNode {
  const app = useApp();
  if (!useDataNow((data, now) => isStartable(item, data, now))) return null;

  async function start(): Promise<void> {
    const { id: sourcePlanItemId, categoryId, durationMin } = item;
    const plan = { categoryId, durationMin, sourcePlanItemId };
    if (await actOnTimer(app, { type: 'start', plan })) onStarted?.();
  }

  return (
    <Button isCompact icon="play" label={t('plan.startNow')} disabled={disabled} onPress={start} />
  );
}
