import { useMemo } from 'react';
import { fromIso } from '@/core/time';
import { spanOfPeriod, type DateRange } from '@/domain/period';
import { baselineOf } from '@/domain/statistics/comparison';
import { categoryDrifts } from '@/domain/statistics/estimates';
import { onlyCategories } from '@/domain/statistics/narrowed';
import { recordsIn } from '@/domain/statistics/recordsDuring';
import { actualMsByCategory, type CategoryTotal } from '@/domain/statistics/totals';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useAllData, useDataDuring } from '@/hooks/useDataDuring';
import type { Words } from '@/i18n/phrase';
import { dotted } from '@/i18n/strings';
import { changeWords, driftText } from './wording';

/**
 * A category's change from the range before, and its usual pace. Both need older records, so each
 * joins in once those are loaded, and nothing waits for them.
 */
export function useRemarks(
  range: DateRange,
  totals: readonly CategoryTotal[],
): (total: CategoryTotal) => Words {
  const { zone } = useLocalClock();
  const now = useThisMinute();
  // A running timer is in no total yet, so its hours are left out of the range before too.
  const timedSince = useData(({ sessions }) => sessions.running?.actualStart);
  const span = spanOfPeriod(range, zone);
  const recordedUntil = timedSince && now < span.end ? Math.min(now, fromIso(timedSince)) : now;
  const baseline = baselineOf(range, recordedUntil, zone);

  const { start, end } = baseline ?? span;
  const data = useDataDuring({ start, end }, (whole) => baseline && whole);
  const ids = useMemo(() => totals.map(({ categoryId }) => categoryId), [totals]);
  const before = useMemo(() => {
    if (!data) return null;
    const sums = actualMsByCategory(onlyCategories(data, ids), { start, end });
    // Someone's first week is not "more than" the weeks before they had the app.
    return sums.size > 0 || recordsIn(data.sessions, { start, end }).length > 0 ? sums : null;
  }, [data, ids, start, end]);
  const all = useAllData((whole) => whole);
  const drifts = useMemo(() => all && categoryDrifts(all, ids), [all, ids]);

  return ({ categoryId, actualMs }) => {
    const drift = drifts?.get(categoryId);
    return dotted(
      baseline && before && changeWords(actualMs, before.get(categoryId) ?? 0, baseline),
      drift !== undefined && driftText(drift),
    );
  };
}
