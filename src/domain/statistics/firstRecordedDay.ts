import { dayOf, type Zone } from '@/core/calendar';
import type { Day } from '@/core/days';
import { fromIso } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import type { UserData } from '../userData';

/** The day of the oldest record, or of one category's oldest. Undefined if there is none. */
export function firstRecordedDay(
  { sessions, categories }: UserData,
  zone: Zone,
  categoryId?: string,
): Day | undefined {
  const oldest = sessions.finished.all.find(
    (record) => !categoryId || canonicalId(categories, record.categoryId) === categoryId,
  );
  return oldest && dayOf(fromIso(oldest.actualStart), zone);
}
