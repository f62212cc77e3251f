/**
 * Undo of adding a category leaves a tombstone, which has no name. Another device may have used the
 * category meanwhile, and only a complete pull can tell. So a linked device keeps it until then.
 */
import type { Catalog } from '@/domain/categories/catalog';
import { usedCategoryIds } from '@/domain/merge/usedCategoryIds';
import type { Category } from '@/domain/rows';
import { commit } from '../commit';
import type { SyncDevice } from './syncStores';

/** Returns the way to stop. */
export function keepDeletedCategories({ archive, data, link }: SyncDevice): () => void {
  function keep({ stored }: Catalog): void {
    const { isPaired, deletedCategories } = link.getState();
    const deleted = stored.filter((category) => archive.get(category)?.deleted);
    if (!isPaired || deleted.length === 0) return;
    const others = deletedCategories.filter(({ id }) => !deleted.some((one) => one.id === id));
    link.setState({ deletedCategories: [...others, ...deleted] });
  }
  return data.subscribe(
    ({ categories }, before) => categories !== before.categories && keep(before.categories),
  );
}

/** After a complete pull, brings back those that a record, a timer or a plan item still has. */
export function bringBackUsedCategories(device: SyncDevice): void {
  const { archive, link } = device;
  const { deletedCategories } = link.getState();
  if (deletedCategories.length === 0) return;
  const usedIds = usedCategoryIds(archive.rows());
  const isMissed = (category: Category): boolean =>
    usedIds.has(category.id) && Boolean(archive.get(category)?.deleted);
  commit(device, deletedCategories.filter(isMissed), 'app');
  link.setState({ deletedCategories: [] });
}
