import { rememberingLast } from '@/core/remembering';
import { MINUTE } from '@/core/time';
import type { Category, Session } from '../rows';
import { recentRecords } from '../sessions/recentRecords';
import { firstEstimateMs } from '../sessions/session';
import type { SessionLog } from '../sessions/sessionLog';
import { canonicalId, type Catalog } from './catalog';

export interface CategoryUse {
  readonly category: Category;
  /** What its latest timer was started with, before any Extend. Null if it has had none lately. */
  readonly lastLengthMin: number | null;
}

/** Nobody chose a length for a record that was added by hand, or for what a Resume had left. */
const chosenLengthMin = (session: Session): number | null =>
  session.unplanned || session.continuesId ? null : Math.round(firstEstimateMs(session) / MINUTE);

function orderByRecentUse(
  catalog: Catalog,
  { running, finished }: Pick<SessionLog, 'running' | 'finished'>,
): readonly CategoryUse[] {
  const categories = catalog.all.filter(({ archived }) => !archived);
  const lackingLength = new Map(categories.map((category) => [category.id, category]));
  const uses = new Map<string, CategoryUse>();

  function count(session: Session | null | undefined): void {
    const category = session && lackingLength.get(canonicalId(catalog, session.categoryId));
    if (!category) return;
    const lastLengthMin = chosenLengthMin(session);
    uses.set(category.id, { category, lastLengthMin });
    if (lastLengthMin !== null) lackingLength.delete(category.id);
  }

  count(running);
  const records = recentRecords(finished.all);
  for (let index = records.length - 1; index >= 0 && lackingLength.size > 0; index--)
    count(records[index]);

  const unused = categories.filter(({ id }) => !uses.has(id));
  return [...uses.values(), ...unused.map((category) => ({ category, lastLengthMin: null }))];
}

/**
 * Every category that is not archived: the last used first, then those not used lately, oldest
 * first. Several parts of a form ask at once.
 */
export const categoriesByRecentUse = rememberingLast(orderByRecentUse);
