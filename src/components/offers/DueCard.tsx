import type { ReactNode } from 'react';
import { fromIso, MINUTE } from '@/core/time';
import type { PlanItem } from '@/domain/rows';
import type { SessionPlan } from '@/domain/sessions/session';
import { useLocalClock } from '@/hooks/useClock';
import { useCategoryLook, useItemTitle } from '@/hooks/useData';
import { lengthPhrase } from '@/i18n/durations';
import { dotted } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { StartNowButton } from '../controls/StartNowButton';
import { OfferCard } from './OfferCard';

interface DueCardProps {
  readonly item: PlanItem;
  readonly onOpen?: () => void;
  readonly onStart: (plan: SessionPlan) => void;
}

/** The plan item that can be started now. */
export function DueCard({ item, onOpen, onStart }: DueCardProps): ReactNode {
  const { slot } = useCategoryLook(item.categoryId);
  const title = useItemTitle(item);
  const time = timeText(fromIso(item.start), useLocalClock());
  return (
    <OfferCard
      slot={slot}
      title={title}
      detail={dotted(time, lengthPhrase(item.durationMin * MINUTE))}
      onOpen={onOpen}
    >
      <StartNowButton item={item} onStart={onStart} />
    </OfferCard>
  );
}
