import { shortened } from '@/core/text';
import { MINUTE } from '@/core/time';
import type { Catalog } from '@/domain/categories/catalog';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { PlanItem } from '@/domain/rows';
import type { SessionPlan } from '@/domain/sessions/session';
import { categoryName } from './categoryName';
import type { Phrase } from './phrase';
import { t } from './strings';

/** A longer name would push the length off a button. */
const NAME_ROOM = 12;

export type PlanKey = 'then.plan' | 'then.named' | 'then.start';

/** Words for a category and a length, such as "Start Rest 5 m". Only speech has all of a long name. */
export function planWords(key: PlanKey, plan: SessionPlan, categories: Catalog): Phrase {
  const name = categoryName(categories, plan.categoryId);
  const duration = plan.durationMin * MINUTE;
  return {
    shown: t(key, { name: shortened(name, NAME_ROOM), duration }).shown,
    spoken: t(key, { name, duration }).spoken,
  };
}

/** What to call an item where there is room for one name: "Physics" says more than "Lectures". */
export const itemTitle = ({ label, categoryId }: PlanItem, categories: Catalog): string =>
  label ? shortened(label, MAX_NAME_LENGTH) : categoryName(categories, categoryId);
