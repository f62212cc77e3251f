import { useDeferredValue, useMemo } from 'react';
import { spanOfDays } from '@/core/calendar';
import { addDays, type Day } from '@/core/days';
import { EMPTY_SESSION_LOG, type SessionLog } from '@/domain/sessions/sessionLog';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useAllData, useDataDuring } from '@/hooks/useDataDuring';

const DAYS_AT_FIRST = 7;

export interface ListedSessions {
  /** Undefined while there is nothing to show yet. */
  readonly log?: SessionLog;
  /** Given while only the days from this one on are whole. */
  readonly firstDay?: Day;
}

/** Every session, or while a launch is still reading the older ones, those of the last days. */
export function useListedSessions(): ListedSessions {
  const { zone } = useLocalClock();
  const firstDay = addDays(useToday(), 1 - DAYS_AT_FIRST);
  const span = useMemo(() => spanOfDays(firstDay, DAYS_AT_FIRST, zone), [firstDay, zone]);
  const whole = useAllData(({ sessions }) => sessions);
  const recent = useDataDuring(span, ({ sessions }) => sessions);

  const latest = useMemo((): ListedSessions => {
    if (whole || !recent) return { log: whole };
    const finished = EMPTY_SESSION_LOG.finished.changed([], recent.finished.within(span));
    if (finished.all.length === 0) return {};
    return { log: { ...EMPTY_SESSION_LOG, running: recent.running, finished }, firstDay };
  }, [whole, recent, span, firstDay]);
  // A saved form starts to slide away before the list under it is drawn again.
  const deferred = useDeferredValue(latest);
  // The first rows cannot wait, since each step of loading would put them off again.
  return deferred.log ? deferred : latest;
}
