import type { ReactNode } from 'react';
import type { Shift } from '@/domain/plan/shift';
import { useApp } from '@/hooks/useApp';
import { useItemTitle } from '@/hooks/useData';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { t } from '@/i18n/strings';
import { acceptShift, dismissShift } from '@/state/actions/shiftActions';
import { whenLoaded } from '@/state/loadData';
import { offerUndo } from '@/state/toastStore';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { OfferCard } from './OfferCard';

interface ShiftCardProps {
  readonly shift: Shift;
  readonly isTight?: boolean;
}

/** Offers to move today's plan after a delay. It is a card, so it never stands before a drag. */
export function ShiftCard({ shift, isTight }: ShiftCardProps): ReactNode {
  const app = useApp();
  const { cause, item, delayMs, ms } = shift;
  const name = useItemTitle(item);
  const reason = cause === 'overrun' ? 'insights.ranInto' : 'insights.startedLate';
  // Beside the buttons, the reason would take three lines more, and push the question out of view.
  const hasRoomForReason = !useIsNarrowScreen();

  async function accept(): Promise<void> {
    const undo = acceptShift(await whenLoaded(app), shift);
    if (undo) offerUndo(t('insights.shift.done', { duration: ms }), undo);
  }

  return (
    <OfferCard
      isTight={isTight}
      title={hasRoomForReason ? t(reason, { name, duration: delayMs }) : undefined}
      detail={t('insights.shift.question', { duration: ms })}
    >
      <Button kind="tinted" isCompact label={t('insights.shift.accept')} onPress={accept} />
      <IconButton
        icon="close"
        shape="bare"
        label={t('insights.shift.decline')}
        onPress={() => dismissShift(app, shift)}
      />
    </OfferCard>
  );
}
