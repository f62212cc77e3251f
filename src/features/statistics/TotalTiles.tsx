import type { ReactNode } from 'react';
import { hasPlan, type Total } from '@/domain/statistics/totals';
import { lengthPhrase } from '@/i18n/durations';
import { t } from '@/i18n/strings';
import { Figure } from './Figure';
import { Tiles } from './Tiles';
import { marginWords } from './wording';

export function TotalTiles({ total }: { readonly total: Total }): ReactNode {
  const { actualMs, plannedMs, unplannedMs } = total;
  return (
    <Tiles>
      <Figure
        testID="actual-total"
        label={t('statistics.actual')}
        value={lengthPhrase(actualMs)}
        remark={hasPlan(total) && marginWords(total)}
      />
      <Figure
        label={t('statistics.planned')}
        value={lengthPhrase(plannedMs)}
        remark={unplannedMs > 0 && t('statistics.partNotPlanned', { duration: unplannedMs })}
      />
    </Tiles>
  );
}
