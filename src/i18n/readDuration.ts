import { accepted, refused, type Outcome } from '@/core/outcome';
import { canBePlanned } from '@/domain/limits';
import { t } from './strings';

export type DurationProblem = 'unreadable' | 'ambiguous' | 'outOfRange';

/** The sign that stands for each kind of word in the patterns below. */
const SIGNS = { hours: 'h', minutes: 'm', and: '&', half: '½' } as const;

/** The unit can come before a half, as in "1 hour and a half", or after: "1 and a half hours". */
const WITH_UNITS = /^(?:(\d*\.?\d+)(?:h[.&]*|&?(?=½)))?(?:(½)h?|(\d+)m?)?\.?$/;
const ON_A_CLOCK = /^(\d*):(\d+)?(?::([0-5]\d))?[hm]?\.?$/;
const BARE_DECIMAL = /^(\d*)\.(\d\d?)$/;
const PLAIN_FRACTIONS = ['25', '75'];

/** Full-width digits become plain ones, and a decimal comma a point. */
const tidied = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[,。、]/g, '.')
    .replace(/\s/g, '');

/** "1 Stunde und 30 Min." becomes "1h&30m.". */
function inSigns(typed: string): string {
  const signs = new Map(
    (['hours', 'minutes', 'and', 'half'] as const).flatMap((kind) =>
      t(`duration.typed.${kind}`)
        .split('|')
        .map((word) => [tidied(word), SIGNS[kind]] as const),
    ),
  );
  const longestFirst = [...signs.keys()].sort((a, b) => b.length - a.length);
  return tidied(typed).replace(
    new RegExp(longestFirst.join('|'), 'g'),
    (word) => signs.get(word) ?? word,
  );
}

/** The minutes that a typed length can mean: one for "90", "1:30" or "1.5 hours", two for "1.50". */
export function readingsOf(typed: string): number[] {
  // "1 30" must not be read as 130.
  if (/\d\s+\d/.test(typed.normalize('NFKC'))) return [];
  const text = inSigns(typed);
  if (!/[\d½]/.test(text)) return [];

  const decimal = BARE_DECIMAL.exec(text);
  if (decimal) {
    const [, hours, digits = ''] = decimal;
    const asHours = Math.round(Number(text) * 60);
    const canBeMinutes = /^[0-5]\d$/.test(digits) && !PLAIN_FRACTIONS.includes(digits);
    return canBeMinutes ? [...new Set([asHours, Number(hours) * 60 + Number(digits)])] : [asHours];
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

/** In minutes, for a field that asks for hours: there a bare "9" or "7.5" means hours. */
export function readHours(typed: string): number | undefined {
  const [minutes] = readingsOf(typed);
  const text = tidied(typed);
  return minutes !== undefined && /^[\d.]+$/.test(text) ? Math.round(Number(text) * 60) : minutes;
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
