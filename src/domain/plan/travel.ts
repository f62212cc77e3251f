import { instantAt, wallTimeOf, type Zone } from '@/core/calendar';
import { DAY, fromIso, toIso, type Instant, type IsoTime, type Span } from '@/core/time';
import type { PlanItem } from '../rows';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS, movedPlanItem, zoneOfItem } from './planItem';
import { onwardFrom, planItemsStartingIn } from './planTimeline';
import { isStarted } from './verdicts';

export interface DeviceZones {
  readonly zone: Zone;
  /** The first zone that this device knew. An item that names no zone was planned there. */
  readonly homeZone: Zone;
}

/** After a flight west, an item can be over at home and still to come here. */
export const spanOfTravel = (now: Instant): Span => onwardFrom(now - 2 * DAY);

/**
 * The items still to come, each at the clock time that it had where it was planned. An item then
 * names this zone, so a second device that does the same moves it no further.
 */
export function* itemsAtClockTimes(
  data: SpanData,
  now: Instant,
  { zone, homeZone }: DeviceZones,
): Generator<PlanItem> {
  for (const item of planItemsStartingIn(data.plan, spanOfTravel(now))) {
    const from = zoneOfItem(item, homeZone);
    if (from === zone) continue;
    const here = (time: IsoTime): Instant => instantAt(wallTimeOf(fromIso(time), from), zone);
    const [before, start] = [fromIso(item.start), here(item.start)];
    if (start === before || start < now) continue;
    if (before <= now + DUE_WITHIN_MS && isStarted(item, data, now)) continue;
    const moved = movedPlanItem(item, start, zone);
    yield item.usualStart ? { ...moved, usualStart: toIso(here(item.usualStart)) } : moved;
  }
}

export const hasClockTimesToKeep = (data: SpanData, now: Instant, where: DeviceZones): boolean =>
  !itemsAtClockTimes(data, now, where).next().done;
