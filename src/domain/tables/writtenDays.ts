import { isDay, type Day } from '@/core/days';
import { folded } from '@/core/folded';
import type { DateOrder } from './tableReading';

// In each of the app's languages that has names for them, since a file may be in any.
const MONTHS = [
  'january januar janner enero janvier janeiro',
  'february februar febrero fevrier fevereiro',
  'march marz mrz marzo mars marco',
  'april abril avril',
  'may mai mayo maio',
  'june juni junio juin junho',
  'july juli julio juillet julho',
  'august agosto aout',
  'september septiembre setiembre septembre setembro',
  'october oktober octubre octobre outubro',
  'november noviembre novembre novembro',
  'december dezember diciembre decembre dezembro',
];
const WEEKDAYS = [
  'monday montag lunes lundi segunda-feira',
  'tuesday dienstag martes mardi terca-feira',
  'wednesday weds mittwoch miercoles mercredi quarta-feira',
  'thursday donnerstag jueves jeudi quinta-feira',
  'friday freitag viernes vendredi sexta-feira',
  'saturday samstag sabado samedi',
  'sunday sonntag domingo dimanche',
];

const LONGEST_DATE = 64;

/** The "st" of "1st", the "de" of "5 de enero", and a Japanese or Chinese weekday. */
const FILLER =
  /(?<=\d)(?:st|nd|rd|th|er|\.?o)\b|\b(?:de|del|den|of)\s|\s*(?:\(.\)|.曜日|星期.|周.)$/g;
const FIRST_WORD = /^([a-z]{2,}(?:-feira)?)[.,\s]+/;
const YEAR_FIRST = /^(\d{4}|\d\d(?=年))[-/.年]\s?(\d\d?)[-/.月]\s?(\d\d?)[.日]?$/;
const SHORT_YEAR_FIRST = /^(\d\d)[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?|[a-z]{3,})[-/.\s]+(\d\d?|[a-z]{3,})[-/.,\s]+(\d{4}|\d\d)\.?$/;

const beginsOneOf = (names: string, word: string): boolean => ` ${names}`.includes(` ${word}`);

/** From 1 to 12. It is 0 for "jui", which begins both June and July in French. */
function monthNamed(word: string): number {
  const [names = '', other] = MONTHS.filter((each) => beginsOneOf(each, word));
  return other ? 0 : MONTHS.indexOf(names) + 1;
}

function dayFrom(year: string, month = '', date = ''): Day | null {
  const parts = [String(monthNamed(month) || month), date].map((part) => part.padStart(2, '0'));
  const day = [year.padStart(4, '20'), ...parts].join('-');
  return isDay(day) ? day : null;
}

/** "mar" is Tuesday in Spanish and French, but not in "Mar 5 2027". */
function withoutWeekday(date: string): string {
  const [whole = '', word] = FIRST_WORD.exec(date) ?? [];
  const isWeekday = word && WEEKDAYS.some((names) => beginsOneOf(names, word));
  return isWeekday && !YEAR_LAST.test(date) ? date.slice(whole.length) : date;
}

/** The day that a date is in each order. */
export type DayReadings = Readonly<Record<DateOrder, Day | null>>;

const inAnyOrder = (day: Day | null): DayReadings => ({
  yearFirst: day,
  dayFirst: day,
  monthFirst: day,
});

function readYearFirst(pattern: RegExp, date: string): Day | null {
  const [, year, month, dayOfMonth] = pattern.exec(date) ?? [];
  return year ? dayFrom(year, month, dayOfMonth) : null;
}

/** `31/01/2027` has one reading, `03/04/27` three that differ, and `2027-01-31` the same in each. */
export function readDay(text: string): DayReadings {
  if (text.length > LONGEST_DATE) return inAnyOrder(null);
  const date = withoutWeekday(folded(text).replace(FILLER, ''));
  if (YEAR_FIRST.test(date)) return inAnyOrder(readYearFirst(YEAR_FIRST, date));
  const [, first, second, year] = YEAR_LAST.exec(date) ?? [];
  const dayFirst = year ? dayFrom(year, second, first) : null;
  const monthFirst = year ? dayFrom(year, first, second) : null;
  // "3 April" says nothing of how the same file means 03/04.
  if (/[a-z]/.test(date)) return inAnyOrder(dayFirst ?? monthFirst);
  return { yearFirst: readYearFirst(SHORT_YEAR_FIRST, date), dayFirst, monthFirst };
}
