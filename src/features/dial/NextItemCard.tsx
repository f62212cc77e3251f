import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StartNowButton } from '@/components/controls/StartNowButton';
import { OfferCard } from '@/components/OfferCard';
import { fromIso, MINUTE } from '@/core/time';
import type { PlanItem } from '@/domain/rows';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

interface NextItemCardProps {
  readonly item: PlanItem;
  readonly canStart: boolean;
}

export function NextItemCard({ item, canStart }: NextItemCardProps): ReactNode {
  const { name, slot } = useCategoryLook(item.categoryId);
  const start = fromIso(item.start);
  const time = timeText(start, useLocalClock());
  const aheadMs = start - useThisMinute();

  return (
    <OfferCard
      slot={slot}
      title={canStart ? name : t('dial.next', { name, time })}
      detail={dotted(
        canStart && time,
        lengthPhrase(item.durationMin * MINUTE),
        !canStart && t('dial.startsIn', { duration: aheadMs }),
      )}
      onOpen={() => router.navigate('/plan')}
    >
      {canStart && <StartNowButton item={item} />}
    </OfferCard>
  );
}
