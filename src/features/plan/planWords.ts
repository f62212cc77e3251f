import { dayOf } from '@/core/calendar';
import type { LocalClock } from '@/core/localClock';
import { fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import type { PlanItem } from '@/domain/rows';
import { shortWeekdayText, weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { spanText, timeText } from '@/i18n/times';

/** "Friday 09:15". */
export const weekdayAndTimeText = (instant: Instant, local: LocalClock): string =>
  t('time.onDay', { day: weekdayText(dayOf(instant, local.zone)), time: timeText(instant, local) });

/** "Fri 09:15–10:45". */
export const weekdayAndSpanText = (span: Span, local: LocalClock): string =>
  t('time.onDay', {
    day: shortWeekdayText(dayOf(span.start, local.zone)),
    time: spanText(span, local),
  });

/** "Study, Friday 09:15, 1 hour 30 minutes". */
export function spokenItem(
  item: PlanItem,
  { name, isStarted }: { name: string; isStarted: boolean },
  local: LocalClock,
): string {
  const spoken = t('plan.itemSpoken', {
    name,
    start: weekdayAndTimeText(fromIso(item.start), local),
    duration: item.durationMin * MINUTE,
  }).spoken;
  return isStarted ? t('plan.startedSpoken', { item: spoken }) : spoken;
}
