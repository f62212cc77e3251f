import type { WallTime } from '@/core/calendar';
import type { LocalClock } from '@/core/localClock';
import type { Catalog } from '@/domain/categories/catalog';
import type { EditProblem } from '@/domain/sessions/editing/sessionEdits';
import type { Occupant } from '@/domain/sessions/occupancy';
import { categoryName } from './categoryName';
import { dateText } from './dates';
import { t } from './strings';
import { clockText, spanText } from './times';

/** "Overlaps 09:00–09:40 Study". */
export const overlapText = (other: Occupant, catalog: Catalog, local: LocalClock): string =>
  t('record.problem.overlap', {
    times: spanText(other, local),
    name: categoryName(catalog, other.categoryId),
  });

export const skippedTimeText = ({ day, minute }: WallTime, local: LocalClock): string =>
  t('record.problem.skipped', { time: clockText(minute, local), date: dateText(day, day) });

export function editProblemText(problem: EditProblem, catalog: Catalog, local: LocalClock): string {
  switch (problem.code) {
    case 'skipped':
      return skippedTimeText(problem.time, local);
    case 'future':
      return t(`record.problem.future.${problem.field}`);
    case 'overlap':
      return overlapText(problem.other, catalog, local);
    default:
      return t(`record.problem.${problem.code}`);
  }
}
