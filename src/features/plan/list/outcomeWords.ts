import type { LocalClock } from '@/core/localClock';
import { overlapOf } from '@/core/time';
import type { Catalog } from '@/domain/categories/catalog';
import { planItemSpan } from '@/domain/plan/planTimeline';
import type { JudgedItem, LivedSession } from '@/domain/plan/verdicts';
import { categoryName } from '@/i18n/categoryName';
import { t } from '@/i18n/strings';
import { spanText, timeText } from '@/i18n/times';

/** What became of an item: its verdict, then when it was done or what took its place. */
export function outcomeWords(
  { item, verdict, doneBy }: JudgedItem,
  sessions: readonly LivedSession[],
  categories: Catalog,
  local: LocalClock,
): string[] {
  const timesOf = (lived: LivedSession): string =>
    lived.session.state === 'running'
      ? t('plan.lived.since', { time: timeText(lived.start, local) })
      : spanText(lived, local);

  if (verdict === 'kept' || verdict === 'late')
    return [t(`plan.lived.${verdict}`), ...doneBy.map(timesOf)];
  if (verdict !== 'skipped') return [];
  const instead = sessions
    .filter((lived) => overlapOf(lived, planItemSpan(item)) > 0)
    .map((lived) => {
      const name = categoryName(categories, lived.session.categoryId);
      return t('plan.lived.instead', { name, times: timesOf(lived) });
    });
  return [t('plan.lived.skipped'), ...instead];
}
