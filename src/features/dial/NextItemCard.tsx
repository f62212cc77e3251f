import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StartNowButton } from '@/components/controls/StartNowButton';
import { OfferCard } from '@/components/OfferCard';
import { fromIso, MINUTE } from '@/core/time';
import { isDue } from '@/domain/plan/planItem';
import type { PlanItem } from '@/domain/rows';
import { useClock, useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

export function NextItemCard({ item }: { readonly item: PlanItem }): ReactNode {
  const { name, slot } = useCategoryLook(item.categoryId);
  const start = fromIso(item.start);
  const time = timeText(start, useLocalClock());
  const aheadMs = start - useThisMinute();
  const canStart = useClock((now) => isDue(item, now));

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
