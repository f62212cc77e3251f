import type { ReactNode } from 'react';
import { MINUTE } from '@/core/time';
import type { EarlierStart } from '@/domain/sessions/earlierStarts';
import { useLocalClock } from '@/hooks/useClock';
import { t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { Chip, type ChipProps } from './Chip';

/** "Since 14:09", "−5 m" or "−15 m". */
export function EarlierStartChip({
  back,
  start,
  ...chip
}: EarlierStart & Omit<ChipProps, 'label'>): ReactNode {
  const local = useLocalClock();
  if (back === 'lastStop')
    return <Chip label={t('start.since', { time: timeText(start, local) })} {...chip} />;
  const duration = back * MINUTE;
  return (
    <Chip
      label={t('start.back', { duration }).shown}
      aria-label={t('start.backSpoken', { duration }).spoken}
      {...chip}
    />
  );
}
