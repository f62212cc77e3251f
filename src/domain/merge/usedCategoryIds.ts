import type { Row } from '../rows';

/** The categories that these rows name, with no merge followed. */
export const usedCategoryIds = (rows: readonly Row[]): ReadonlySet<unknown> =>
  new Set(rows.map((row) => 'categoryId' in row && row.categoryId));
