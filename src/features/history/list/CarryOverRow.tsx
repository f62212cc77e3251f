import { memo, type ReactNode } from 'react';
import { SlotBadge } from '@/components/SlotBadge';
import { dayOf } from '@/core/calendar';
import { addDays } from '@/core/days';
import { lengthOf, type Span } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import { actualSpan } from '@/domain/sessions/session';
import { openRecord } from '@/flows/navigation';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { weekdayText } from '@/i18n/dates';
import { lengthPhrase } from '@/i18n/durations';
import { t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { BriefRow, LEADING_SIZE } from './BriefRow';
import { rowFrame, type RowPlace } from './rowFrame';

interface CarryOverRowProps extends RowPlace, Span {
  readonly record: FinishedSession;
}

/** What a record from an earlier day adds to this day's total. */
export const CarryOverRow = memo(function CarryOverRow({
  record,
  start,
  end,
  ...place
}: CarryOverRowProps): ReactNode {
  const { tw } = useTheme();
  const { name, slot } = useCategoryLook(record.categoryId);
  const local = useLocalClock();
  const whole = actualSpan(record);
  const startDay = dayOf(whole.start, local.zone);
  const time = timeText(end, local);
  const until =
    addDays(startDay, 1) === useToday()
      ? t('history.carriedUntil', { name, time })
      : t('history.carriedFromUntil', { name, time, weekday: weekdayText(startDay) });
  return (
    <BriefRow
      leading={<SlotBadge slot={slot} size={LEADING_SIZE} />}
      text={end < whole.end ? t('history.carriedAllDay', { name }) : until}
      length={lengthPhrase(lengthOf({ start, end }))}
      onPress={() => openRecord(record.id)}
      style={rowFrame(tw, place)}
    />
  );
});
