import type { ReactNode } from 'react';
import { OfferCard } from '@/components/offers/OfferCard';
import { fromIso, MINUTE } from '@/core/time';
import type { PlanItem } from '@/domain/rows';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useCategoryLook, useItemTitle } from '@/hooks/useData';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

interface NextItemCardProps {
  readonly item: PlanItem;
  readonly onOpen: () => void;
}

export function NextItemCard({ item, onOpen }: NextItemCardProps): ReactNode {
  const { slot } = useCategoryLook(item.categoryId);
  const name = useItemTitle(item);
  const start = fromIso(item.start);
  const time = timeText(start, useLocalClock());
  const aheadMs = start - useThisMinute();

  return (
    <OfferCard
      slot={slot}
      title={t('dial.next', { name, time })}
      detail={dotted(
        lengthPhrase(item.durationMin * MINUTE),
        t('dial.startsIn', { duration: aheadMs }),
      )}
      onOpen={onOpen}
    />
  );
}
