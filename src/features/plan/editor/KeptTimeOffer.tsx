import { useMemo, type ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { MINUTE } from '@/core/time';
import { keptTimeOf, type KeptTime } from '@/domain/plan/keptTime';
import { usualStartOf } from '@/domain/plan/planItem';
import { SERIES_MEMORY_MS } from '@/domain/plan/series';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

interface KeptTimeOfferProps {
  readonly item: SeriesItem;
  readonly onAccept: (kept: KeptTime) => void;
}

/** Offers a coming item the start and length that its series has really had of late. */
export function KeptTimeOffer({ item, onAccept }: KeptTimeOfferProps): ReactNode {
  const now = useThisMinute();
  const local = useLocalClock();
  const data = useDataDuring({ start: now - SERIES_MEMORY_MS, end: now }, (past) => past);
  const kept = useMemo(
    () => data && usualStartOf(item) >= now && keptTimeOf(item, data, now, local.zone),
    [item, data, now, local.zone],
  );
  if (!kept) return null;
  return (
    <Notice
      tone="action"
      text={
        t('series.kept', {
          time: timeText(kept.start, local),
          duration: kept.durationMin * MINUTE,
        }).spoken
      }
      action={{ label: t('series.kept.accept'), run: () => onAccept(kept) }}
    />
  );
}
