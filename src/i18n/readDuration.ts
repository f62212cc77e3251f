import { accepted, refused, type Outcome } from '@/core/outcome';
import { canBePlanned } from '@/domain/limits';
import { inSigns } from './lengthSigns';

export type DurationProblem = 'unreadable' | 'ambiguous' | 'outOfRange';

/** The unit can come before a half, as in "1 hour and a half", or after: "1 and a half hours". */
const WITH_UNITS = /^(?:(\d*\.?\d+)(?:h[.&]*|&?(?=½)))?(?:(½)h?|(\d+)[m'′]?)?\.?$/;
const ON_A_CLOCK = /^(\d*):(\d+)?(?::([0-5]\d))?[hm]?\.?$/;
const DECIMAL = /^(\d*)\.(\d\d?)(?:h\.?)?$/;
/** "1.30 h" is often 1:30, but "1.25" and "1.50 h" are plain fractions. */
const MAY_END_IN_MINUTES = /\.(?!25|50h)[0-5]\d/;

/** The minutes that a typed length can mean: one for "90", "1:30" or "1.5 hours", two for "1.50". */
export function readingsOf(typed: string): number[] {
  const text = inSigns(typed);
  if (!/[\d½]/.test(text)) return [];

  const decimal = DECIMAL.exec(text);
  if (decimal) {
    const [, hours, digits] = decimal;
    const asFraction = Math.round(Number(`${hours}.${digits}`) * 60);
    const asMinutes = Number(hours) * 60 + Number(digits);
    return MAY_END_IN_MINUTES.test(text) ? [...new Set([asFraction, asMinutes])] : [asFraction];
  }
  const clock = ON_A_CLOCK.exec(text);
  if (clock) {
    const [, hours, minutes = 0, seconds = 0] = clock;
    return [Math.round(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60)];
  }
  const units = WITH_UNITS.exec(text);
  if (!units) return [];
  const [, hours = 0, half, minutes = half ? 30 : 0] = units;
  return [Math.round(Number(hours) * 60) + Number(minutes)];
}

/**
 * In minutes, for a field that asks for hours and shows what it has read. There a bare "9" means
 * hours, and both "7.30" and "7.50" mean seven and a half.
 */
export function readHours(typed: string): number | undefined {
  const readings = readingsOf(typed);
  const reading = readings.find((minutes) => minutes % 15 === 0) ?? readings[0];
  return reading !== undefined && /^\d+\.?$/.test(inSigns(typed)) ? reading * 60 : reading;
}

export const checkDuration = (minutes: number): Outcome<number, DurationProblem> =>
  canBePlanned(minutes) ? accepted(minutes) : refused('outOfRange');

/** A typed length that a plan can have, in minutes. */
export function readDuration(typed: string): Outcome<number, DurationProblem> {
  const readings = readingsOf(typed);
  if (readings.length > 1) return refused(readings.some(canBePlanned) ? 'ambiguous' : 'unreadable');
  const [minutes] = readings;
  return minutes === undefined ? refused('unreadable') : checkDuration(minutes);
}
