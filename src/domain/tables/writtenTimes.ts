import { addDays } from '@/core/days';
import { snap } from '@/core/numbers';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/core/time';

/** A cell that holds a time of day, taken apart. */
export interface WrittenTime {
  /** What stands before the time, for `readDay`. Empty if nothing does. */
  readonly date: string;
  /** On the clock, since 00:00 of its date. */
  readonly ms: number;
  /** Milliseconds ahead of UTC, if the cell says. */
  readonly offset?: number;
}

const LONGEST_TIME = 64;
/** Under a date column, a Japanese timesheet writes a night shift as 22:00 to 30:00. */
const LATEST_UNDATED = 30 * HOUR;

const CLOCK = /(\d{1,2})(?:[:.](\d\d?)(?:[:.](\d\d?)([.,]\d+)?)?)?/;
const HALF_DAY = /(?:\s*([ap])\.?\s?m\.?)?/;
const ZONE = /\s*(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?/;
const AT = /(?:(?:at|um|a las?|às?)\s+)?/;
const TIME = new RegExp(
  `^(?:(.*?\\S)(?:t|,?\\s+${AT.source}))??${CLOCK.source}${HALF_DAY.source}${ZONE.source}$`,
  'i',
);
/** A spreadsheet's count of days, which it writes when a cell has lost its date format. */
const SERIAL = /^(\d{5})([.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';
const UNIX_SECONDS = /^1\d{9}(\.\d+)?$/;

const MAY_HAVE_WORDS = /[^ -~]|h/i;
const UNSPACED_AFTER_DATE = /(?<=[日)])\d/;
const WORD_AFTER_CLOCK = /(?<=[:.]\d\d) ?(?:uhr|h)$/i;
const CLOCK_IN_WORDS =
  /(?<=\d) ?(?:uhr|[h時时点])(?: ?(\d\d?)(?: ?min|分)?(?: ?(\d\d?) ?[s秒])?)?/i;
const HALF_DAY_IN_WORDS = /\s*(?:(午前|上午)|午後|下午)\s*([\d:]*)$/;

/** `9h30` and `9:30 Uhr` become `9:30`, and `午後９時３０分` becomes `9:30 pm`. */
const inDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(UNSPACED_AFTER_DATE, ' $&')
    .replace(WORD_AFTER_CLOCK, '')
    .replace(CLOCK_IN_WORDS, (_, minutes = 0, seconds = 0) => `:${minutes}:${seconds}`)
    .replace(HALF_DAY_IN_WORDS, (_, morning, clock) => ` ${clock} ${morning ? 'am' : 'pm'}`)
    .trim();

const fractionOf = (written = '.0'): number => Number(`0.${written.slice(1)}`);

function readClock(text: string): WrittenTime | null {
  const [, date = '', hours, minutes, seconds, fraction, half, utc, sign, ahead, aheadMin] =
    TIME.exec(text) ?? [];
  if (!minutes && !half) return null;
  const [hour, minute, second] = [Number(hours), Number(minutes ?? 0), Number(seconds ?? 0)];
  if (minute > 59 || second > 59 || (half && hour > 12)) return null;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  const ms =
    hourOfDay * HOUR + minute * MINUTE + Math.round((second + fractionOf(fraction)) * SECOND);
  if (ms > (date ? DAY : LATEST_UNDATED)) return null;
  if (!sign) return { date, ms, offset: utc ? 0 : undefined };
  const offset = Number(ahead) * HOUR + Number(aheadMin ?? 0) * MINUTE;
  return offset > 14 * HOUR ? null : { date, ms, offset: sign === '-' ? -offset : offset };
}

/** Such as `9:30 PM`, `31.01.2027 21:30`, `2027-01-31T21:30:00+01:00` or `46418.8958`. */
export function readTime(text: string): WrittenTime | null {
  if (text.length > LONGEST_TIME) return null;
  if (UNIX_SECONDS.test(text)) return readClock(toIso(Number(text) * SECOND));
  const [, days, fraction] = SERIAL.exec(text) ?? [];
  if (!days) return readClock(MAY_HAVE_WORDS.test(text) ? inDigits(text) : text);
  return { date: addDays(SERIAL_ZERO, Number(days)), ms: snap(fractionOf(fraction) * DAY, SECOND) };
}

/** A cell without its time of day. A spreadsheet may have added 00:00 to a plain date. */
export const dateIn = (text: string): string => readTime(text)?.date || text;
