import type { Catalog } from '@/domain/categories/catalog';
import type { Slot } from '@/domain/limits';
import { t } from '@/i18n/strings';

export interface CategoryLook {
  readonly name: string;
  readonly slot: Slot | null;
}

const NOT_ARRIVED: CategoryLook = {
  get name() {
    return t('common.unknownCategory');
  },
  slot: null,
};

/** A name and a colour for any id, since sync can bring a session before its category. */
export const categoryLook = (catalog: Catalog, id: string): CategoryLook =>
  catalog.byId.get(id) ?? NOT_ARRIVED;
