import { instantAt, spanOfDays, type WallTime } from '@/core/calendar';
import { gapsDuring, suggestionIn } from '@/domain/sessions/gaps';
import { recordsDuring } from '@/domain/statistics/recordsDuring';
import { openRecord } from '@/flows/navigation';
import type { OpenNewRecord } from '@/hooks/useOpenNewRecord';
import { zoneOf, type App } from '@/state/app';

/**
 * What only looks like a gap, as its category is left out, opens its record. Does nothing for a time
 * that is still to come, or that the running session covers.
 */
export function addInGapAt(app: App, time: WallTime, openNewRecord: OpenNewRecord): void {
  const zone = zoneOf(app);
  const instant = instantAt(time, zone);
  const day = spanOfDays(time.day, 1, zone);
  const data = app.data.getState().during(day);
  if (!data) return;
  const [hidden] = recordsDuring(data.sessions, { start: instant, end: instant + 1 });
  if (hidden) return openRecord(hidden.record.id);
  const gap = gapsDuring(data.sessions, day, app.now()).find(
    ({ start, end }) => start <= instant && instant < end,
  );
  if (gap) openNewRecord(suggestionIn(gap, instant));
}
