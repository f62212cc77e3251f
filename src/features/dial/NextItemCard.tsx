import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StartNowButton } from '@/components/controls/StartNowButton';
import { OfferCard } from '@/components/OfferCard';
import { shortened } from '@/core/text';
import { fromIso, MINUTE } from '@/core/time';
import type { PlanItem } from '@/domain/rows';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

/** A longer label would take the card to a third line. */
const LABEL_ROOM = 18;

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
      title={canStart ? dotted(name, item.label) : t('dial.next', { name, time })}
      detail={dotted(
        canStart && time,
        lengthPhrase(item.durationMin * MINUTE),
        !canStart && t('dial.startsIn', { duration: aheadMs }),
        !canStart && shortened(item.label ?? '', LABEL_ROOM),
      )}
      onOpen={() => router.navigate('/plan')}
    >
      {canStart && <StartNowButton item={item} />}
    </OfferCard>
  );
}
