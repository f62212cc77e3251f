import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { spanOfDays } from '@/core/calendar';
import { addDays, type Day } from '@/core/days';
import { itemsOfWeekBefore } from '@/domain/plan/planCopies';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';
import { copyAndTell } from './changeAndTell';

/** Fills an empty week in one tap, if the week before has anything. */
export function CopyOffer({ firstDay }: { readonly firstDay: Day }): ReactNode {
  const app = useApp();
  const { zone } = useLocalClock();
  const weekBefore = spanOfDays(addDays(firstDay, -7), 7, zone);
  const count = useDataDuring(weekBefore, (data) => itemsOfWeekBefore(data, firstDay, zone).length);
  if (!count) return null;
  return (
    <Button
      isCompact
      icon="copy-outline"
      label={t('plan.copyOffer', { count })}
      onPress={() => copyAndTell(app, firstDay)}
    />
  );
}
