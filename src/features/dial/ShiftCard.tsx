import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { OfferCard } from '@/components/OfferCard';
import type { Shift } from '@/domain/plan/shift';
import { useApp } from '@/hooks/useApp';
import { useCategoryLook } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { whenLoaded } from '@/state/loadData';
import { acceptShift, dismissShift } from '@/state/shiftActions';
import { offerUndo } from '@/state/toastStore';

/** Offers to move today's plan after an overrun. It is a card, so it never stands before a drag. */
export function ShiftCard({ shift }: { readonly shift: Shift }): ReactNode {
  const app = useApp();
  const { item, delayMs, ms } = shift;
  const { name } = useCategoryLook(item.categoryId);
  const accept = async (): Promise<void> =>
    offerUndo(
      t('insights.shift.done', { duration: ms }),
      acceptShift(await whenLoaded(app), shift),
    );

  return (
    <OfferCard
      title={t('insights.ranInto', { name, duration: delayMs })}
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
