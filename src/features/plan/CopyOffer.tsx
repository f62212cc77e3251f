import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { spanOfDays } from '@/core/calendar';
import { addDays, type Day } from '@/core/days';
import { copiesOfWeekBefore, stillToCome } from '@/domain/plan/planCopies';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';

export interface CopyOfferProps {
  readonly firstDay: Day;
  readonly onCopy: (firstDay: Day) => void;
}

/** Fills an empty week in one tap, if the week before has anything. */
export function CopyOffer({ firstDay, onCopy }: CopyOfferProps): ReactNode {
  const { zone } = useLocalClock();
  const now = useThisMinute();
  const count = useDataDuring(
    spanOfDays(addDays(firstDay, -7), 14, zone),
    (data) => stillToCome(copiesOfWeekBefore(data, firstDay, zone), now).length,
  );
  if (!count) return null;
  return (
    <Button
      isCompact
      icon="copy-outline"
      label={t('plan.copyOffer', { count })}
      onPress={() => onCopy(firstDay)}
    />
  );
}
