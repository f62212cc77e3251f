import type { Catalog } from '@/domain/categories/catalog';
import { t } from './strings';

/** A name for any id, since sync can bring a session before its category. */
export const categoryName = (catalog: Catalog, id: string): string =>
  catalog.byId.get(id)?.name ?? t('common.unknownCategory');
