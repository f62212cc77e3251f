import { dayOf } from '@/core/calendar';
import type { Day } from '@/core/days';
import type { LocalClock } from '@/core/localClock';
import { fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import type { PlanItem } from '@/domain/rows';
import { dateText, shortWeekdayText, weekdayText } from '@/i18n/dates';
import { spokenDuration } from '@/i18n/durations';
import { spokenList, t } from '@/i18n/strings';
import { spanText, timeText } from '@/i18n/times';
import { zoneOf, type App } from '@/state/app';

/** "7 April", for a toast or a question. */
export const dateTextNow = (app: App, day: Day): string =>
  dateText(day, dayOf(app.now(), zoneOf(app)));

/** "Friday 09:15". */
export const weekdayAndTimeText = (instant: Instant, local: LocalClock): string =>
  t('time.onDay', { day: weekdayText(dayOf(instant, local.zone)), time: timeText(instant, local) });

/** "Fri 09:15–10:45". */
export const weekdayAndSpanText = (span: Span, local: LocalClock): string =>
  t('time.onDay', {
    day: shortWeekdayText(dayOf(span.start, local.zone)),
    time: spanText(span, local),
  });

/** "Study, Algebra, Friday 09:15, 1 hour 30 minutes". */
export function spokenItem(
  item: PlanItem,
  { name, isStarted }: { name: string; isStarted: boolean },
  local: LocalClock,
): string {
  const start = weekdayAndTimeText(fromIso(item.start), local);
  const spoken = spokenList(name, item.label, start, spokenDuration(item.durationMin * MINUTE));
  return isStarted ? t('plan.startedSpoken', { item: spoken }) : spoken;
}
