import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Text } from '@/components/text/Text';
import { dayOf, spanOfDays } from '@/core/calendar';
import type { LocalClock } from '@/core/localClock';
import type { Instant } from '@/core/time';
import type { PlanEnd } from '@/domain/plan/planEnd';
import { actualMsDuring } from '@/domain/statistics/totals';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useThisMinute, useToday } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { dotted, t } from '@/i18n/strings';
import { timeAndDayText, timeText } from '@/i18n/times';
import { usePlanEnd } from '../usePlanEnd';

function planEndText({ plannedEnd, likelyEnd }: PlanEnd, now: Instant, local: LocalClock): string {
  const time = timeAndDayText(plannedEnd, now, local);
  if (likelyEnd === null) return t('dial.planEnds', { time });
  const isSameDay = dayOf(likelyEnd, local.zone) === dayOf(plannedEnd, local.zone);
  // Either side of midnight, "00:10, probably 23:50" is plain without any day.
  return t('dial.planProbablyEnds', {
    time: isSameDay ? time : timeText(plannedEnd, local),
    likely: timeText(likelyEnd, local),
  });
}

/** The time, over the day so far and how the rest of it will probably go. */
export function RestingCaption({ isOneLine }: { readonly isOneLine: boolean }): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const now = useThisMinute();
  const today = useToday();
  const planEnd = usePlanEnd();
  const hasSwept = useStore(useApp().hints, (hints) => hints.hasSwept);
  const finished = useDataDuring(
    spanOfDays(today, 1, local.zone),
    ({ sessions }) => sessions.finished,
  );
  const duration = useMemo(
    () => (finished ? actualMsDuring(finished, spanOfDays(today, 1, local.zone)) : 0),
    [finished, today, local],
  );
  const day = dotted(
    duration > 0 && t(planEnd ? 'dial.recordedBriefly' : 'dial.recordedToday', { duration }),
    planEnd && planEndText(planEnd, now, local),
  );

  return (
    <>
      {!isOneLine && (
        <Text variant="heading" isTight>
          {timeText(now, local)}
        </Text>
      )}
      {(day !== '' || !hasSwept) && (
        <Text
          variant="small"
          isTight
          style={tw`text-center`}
          {...(isOneLine && { numberOfLines: 1, adjustsFontSizeToFit: true })}
        >
          {hasSwept || duration > 0 ? day : t('dial.hint')}
        </Text>
      )}
    </>
  );
}
