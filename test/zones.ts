import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@/core/time';

const YEAR = { start: Date.UTC(2027, 0, 1), end: Date.UTC(2028, 0, 1) };
const STRIDE = 14 * DAY;

/** A zone as Intl alone describes it, to check the app's own arithmetic against. */
function describeZone(zone: string) {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone: zone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const reading = (instant: number) => format.format(instant).replace(' ', 'T');
  const offset = (instant: number) => Date.parse(`${reading(instant)}Z`) - instant;

  function changesBetween(start: number, end: number): number[] {
    if (offset(start) === offset(end)) return [];
    if (end - start === MINUTE) return [end];
    const middle = start + Math.floor((end - start) / MINUTE / 2) * MINUTE;
    return [...changesBetween(start, middle), ...changesBetween(middle, end)];
  }
  const changes: number[] = [];
  for (let start = YEAR.start; start < YEAR.end; start += STRIDE)
    changes.push(...changesBetween(start, start + STRIDE));
  return { zone, reading, changes };
}

export const ZONES = Intl.supportedValuesOf('timeZone').map(describeZone);

/** Quarter hours, where days and clock changes begin, and the milliseconds either side of them. */
const near = (landmark: number) =>
  fc
    .tuple(
      fc.oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -120, max: 120 })),
      fc.oneof(fc.constantFrom(0, -1, 1), fc.nat(HOUR / 4)),
    )
    .map(([quarters, ms]) => landmark + (quarters * HOUR) / 4 + ms);

/** Checks spans around each of 2027's clock changes, and around its new year, in every IANA zone. */
export function inEveryZone(
  numRuns: number,
  check: (span: { start: number; end: number }, zone: (typeof ZONES)[number]) => void,
) {
  let seed = fc.readConfigureGlobal().seed ?? 0;
  for (const zone of ZONES) {
    for (const landmark of [YEAR.start, ...zone.changes]) {
      const property = fc.property(
        fc.constant(zone.zone),
        near(landmark),
        near(landmark),
        (_, a, b) => check({ start: Math.min(a, b - 1), end: Math.max(a, b) }, zone),
      );
      fc.assert(property, { numRuns, seed: seed++ });
    }
  }
}
