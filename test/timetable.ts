import { DateTime } from 'luxon';
import type { PlanItem } from '@/domain/rows';
import type { TestDevice } from './testDevice';

const onTheWall = ({ start }: PlanItem, zone: string) =>
  DateTime.fromISO(start, { zone, locale: 'en-GB' });

/** Each item's start as the device shows it, such as "Mon 09:00". */
export const timetable = (device: TestDevice, format = 'ccc HH:mm') =>
  device.data().plan.all.map((item) => onTheWall(item, device.clock.zone).toFormat(format));

/** These entries of a timetable, for so many weeks. */
export const weeks = (count: number, ...entries: unknown[]) => Array(count).fill(entries).flat();

/** Takes the device to another zone, which the app reads on its return to the foreground. */
export function flyTo(device: TestDevice, zone: string) {
  device.foreground.set(false);
  device.clock.zone = zone;
  device.foreground.set(true);
}
