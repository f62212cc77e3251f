import type { CategoryDraft } from '@/domain/categories/category';
import { t } from './strings';

/** The categories suggested to someone who has none. */
export const starters = (): readonly CategoryDraft[] => [
  { slot: 1, name: t('starters.work') },
  { slot: 2, name: t('starters.study') },
  { slot: 3, name: t('starters.rest') },
];
