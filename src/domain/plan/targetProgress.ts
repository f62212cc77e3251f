import { sum } from '@/core/numbers';
import { overlapOf, type Instant, type Span } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import type { Category, WeeklyTarget } from '../rows';
import type { SpanData } from '../userData';
import { isStartable, planAsLived } from './verdicts';

export interface TargetProgress {
  readonly category: Category;
  readonly target: WeeklyTarget;
  /** The week's records, as Statistics counts them. */
  readonly doneMs: number;
  /** The running session, and the items that can still be begun. */
  readonly plannedMs: number;
}

/** How a week stands for each category in use that has a target, outermost ring first. */
export function targetsOfWeek(data: SpanData, week: Span, now: Instant): TargetProgress[] {
  const targets = data.categories.all.flatMap((category) =>
    category.weeklyTarget && !category.archived ? { category, target: category.weeklyTarget } : [],
  );
  if (targets.length === 0) return [];

  const { items, sessions } = planAsLived(data, week, now);
  const times = [
    ...sessions.map((lived) => ({
      categoryId: lived.session.categoryId,
      isDone: lived.session.state === 'finished',
      ms: overlapOf(lived, week),
    })),
    ...items
      .filter(({ verdict }) => verdict === 'coming' || isStartable(verdict))
      .map((planned) => ({
        categoryId: planned.item.categoryId,
        isDone: false,
        ms: overlapOf(planned, week),
      })),
  ];
  return targets
    .sort((a, b) => a.category.slot - b.category.slot)
    .map((each) => {
      const own = times.filter(
        ({ categoryId }) => canonicalId(data.categories, categoryId) === each.category.id,
      );
      const total = (isDone: boolean): number =>
        sum(own.map((time) => (time.isDone === isDone ? time.ms : 0)));
      return { ...each, doneMs: total(true), plannedMs: total(false) };
    });
}
