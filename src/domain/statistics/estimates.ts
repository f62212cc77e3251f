import type { Zone } from '@/core/calendar';
import type { Day } from '@/core/days';
import { median } from '@/core/numbers';
import { addPeriods, periodAround, type Period } from '../period';
import type { Category } from '../rows';
import type { UserData } from '../userData';
import { paceOf, usualPace } from './habits';
import { recordsOfPeriod } from './recordsOfPeriod';

const WEEKS_SHOWN = 8;

export interface CategoryDrift {
  readonly category: Category;
  /** How far it usually runs over its first estimate, or under if negative, in whole percent. */
  readonly percentOver: number;
}

export interface WeekError {
  readonly week: Period;
  readonly sessionCount: number;
  /** The median of |actual − first estimate| ÷ first estimate, in whole percent. */
  readonly percentOff: number | null;
}

/** The categories in use that have enough sessions to tell, in the dial's order. */
export const categoryDrifts = ({ categories, sessions }: UserData): CategoryDrift[] =>
  categories.all
    .filter(({ archived }) => !archived)
    .sort((a, b) => a.slot - b.slot)
    .flatMap((category) => {
      const pace = usualPace(sessions.finished.all, categories, category.id);
      return pace === null ? [] : { category, percentOver: Math.round(100 * pace) - 100 };
    });

/** The last eight weeks, ending with today's. */
export const weeklyErrors = (
  { sessions, settings }: UserData,
  today: Day,
  zone: Zone,
): WeekError[] =>
  Array.from({ length: WEEKS_SHOWN }, (_, index) => {
    const week = periodAround(
      addPeriods(today, index + 1 - WEEKS_SHOWN, 'week'),
      'week',
      settings.firstWeekday,
    );
    const errors = recordsOfPeriod(sessions, week, zone)
      .flatMap((record) => paceOf(record, sessions.finished.all) ?? [])
      .map((pace) => Math.abs(pace - 1));
    return {
      week,
      sessionCount: errors.length,
      percentOff: errors.length > 0 ? Math.round(100 * median(errors)) : null,
    };
  });
