import { useMemo, type ReactNode } from 'react';
import { Text } from '@/components/text/Text';
import { floorToMinute, HOUR } from '@/core/time';
import type { DateRange } from '@/domain/period';
import { hasPlan, type CategoryTotal } from '@/domain/statistics/totals';
import type { SpanData } from '@/domain/userData';
import { useTheme } from '@/hooks/useTheme';
import { lengthPhrase } from '@/i18n/durations';
import type { Phrase } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';
import { Figure } from '../Figure';
import { Tiles } from '../Tiles';
import { useRemarks } from '../useRemarks';
import { useTargetStandings } from '../useTargetStandings';
import { targetWords } from '../wording';

/** As an invoice wants it, from the whole minutes that are shown beside it. */
function decimalHours(ms: number): Phrase {
  const count = Math.round((100 * floorToMinute(ms)) / HOUR) / 100;
  return {
    shown: t('categoryPage.hours', { count }),
    spoken: t('duration.spokenHours', { count }),
  };
}

interface CategoryFiguresProps {
  readonly data: SpanData;
  readonly range: DateRange;
  readonly total: CategoryTotal;
  readonly recordCount: number;
}

/** The total beside the weekly target or, without one, beside the plan. */
export function CategoryFigures({
  data,
  range,
  total,
  recordCount,
}: CategoryFiguresProps): ReactNode {
  const { tw } = useTheme();
  const standings = useTargetStandings(data, range);
  const standing = standings.get(total.categoryId);
  const target = standing && targetWords(standing);
  const remarkOn = useRemarks(
    range,
    useMemo(() => [total], [total]),
  );
  const remark = remarkOn(total);

  return (
    <>
      <Tiles>
        <Figure
          testID="category-total"
          value={lengthPhrase(total.actualMs)}
          remark={dotted(decimalHours(total.actualMs), t('common.records', { count: recordCount }))}
        />
        {target && <Figure value={target.value} remark={target.label} />}
        {!target && hasPlan(total) && (
          <Figure
            label={t('statistics.planned')}
            value={lengthPhrase(total.plannedMs)}
            remark={
              total.unplannedMs > 0 &&
              t('statistics.partNotPlanned', { duration: total.unplannedMs })
            }
          />
        )}
      </Tiles>
      {remark ? (
        <Text variant="small" style={tw`px-1 pt-2`}>
          {remark}
        </Text>
      ) : null}
    </>
  );
}
