import { daysBetween } from '@/core/days';
import { accepted, refused, type Outcome } from '@/core/outcome';
import { asking, type DateOrder, type Interruption } from './tableReading';
import { readDay, type DayReadings } from './writtenDays';
import { dateIn } from './writtenTimes';

const STARTS_WITH_YEAR = /^\d{4}/;

interface SeenDate extends DayReadings {
  readonly text: string;
  /** The first that has it. */
  readonly line: number;
}

const countDistinct = (values: readonly unknown[]): number => new Set(values).size;

/** One 31/01 settles every 03/04, unless the table also has a 01/31. */
function ordersWithYearLast(dates: readonly SeenDate[]): DateOrder[] {
  const isDayFirst = dates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const isMonthFirst = dates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (isDayFirst === isMonthFirst) return ['dayFirst', 'monthFirst'];
  return [isDayFirst ? 'dayFirst' : 'monthFirst'];
}

/** The days from the first date to the last, if the order can read them all. */
function spreadOf(dates: readonly SeenDate[], order: DateOrder): number {
  const days = dates.flatMap((date) => date[order] ?? []).sort();
  const [first, last] = [days[0], days[dates.length - 1]];
  return first && last ? daysBetween(first, last) : Infinity;
}

/** 26/01/05 and 26/01/06 are more likely a day apart than a year. A mistyped date proves nothing. */
function mayBeYearFirst(dates: readonly SeenDate[], others: readonly DateOrder[]): boolean {
  // A lone 31.01.26 shows nothing, but dates with dots seldom begin with the year.
  if (dates.length === 1 && dates[0]?.text.includes('.')) return false;
  const readable = dates.filter(({ yearFirst }) => yearFirst);
  return (
    readable.length > dates.length / 2 &&
    others.every((order) => spreadOf(readable, 'yearFirst') <= spreadOf(readable, order))
  );
}

/** Learns from a table's dates whether the day, the month or the year comes first. */
export class OrderOfDates {
  private readonly texts = new Set<string>();
  /** Those that depend on the order. */
  private readonly dates: SeenDate[] = [];
  private lastSeen = '';

  see(cell: string, line: number): void {
    if (cell === this.lastSeen || STARTS_WITH_YEAR.test(cell)) return;
    this.lastSeen = cell;
    const text = dateIn(cell);
    if (this.texts.has(text)) return;
    this.texts.add(text);
    const readings = readDay(text);
    if (countDistinct(Object.values(readings)) > 1) this.dates.push({ ...readings, text, line });
  }

  verdict(): Outcome<DateOrder, Interruption> {
    const orders = ordersWithYearLast(this.dates);
    if (mayBeYearFirst(this.dates, orders)) orders.unshift('yearFirst');
    for (const date of this.dates) {
      const days = Object.fromEntries(
        orders.filter((order) => date[order]).map((order) => [order, date[order]]),
      );
      if (countDistinct(Object.values(days)) > 1)
        return refused(asking({ topic: 'dateOrder', line: date.line, text: date.text, days }));
    }
    return accepted(orders[0] as DateOrder);
  }
}
