import { eachSlice, type Steps } from '@/core/steps';
import { catalogOf, type Catalog } from '../categories/catalog';
import { nameKey } from '../categories/category';
import { hasDuplicate } from '../merge/duplicates';
import { mergeRow } from '../merge/mergeRow';
import { changedParts } from '../merge/parts';
import { settledCategories } from '../merge/settleCategories';
import { usedCategoryIds } from '../merge/usedCategoryIds';
import type { Category, LiveRow, Row } from '../rows';
import { stampsOf } from '../stamps';
import { isLive, type UserData } from '../userData';

/** What a restore would do to a device. */
export interface RestorePlan {
  readonly added: readonly LiveRow[];
  /** The device has these, and the backup has later changes to them. */
  readonly updated: readonly LiveRow[];
  /** They come back only if the user says so. */
  readonly deletedSince: readonly LiveRow[];
  /** Deletions of rows that the device never had, kept so that sync does not bring those back. */
  readonly deletions: readonly Row[];
  /** Categories that the device has under another id. They are stored, and then folded. */
  readonly namesakes: readonly LiveRow[];
  readonly alreadyHere: readonly LiveRow[];
}

type Stored = (row: Pick<Row, 'kind' | 'id'>) => Row | undefined;

/** A deleted category keeps its row, in case another device has used it. */
export const isGone = (row: Row): boolean =>
  row.deleted || (row.kind === 'category' && Boolean(row.removed));

/** As against taken away by the app, as when an import is undone. */
export const wasDeletedByHand = (deletion: Row, row: Row): boolean =>
  stampsOf(deletion).hand > stampsOf(row).hand;

const withCategories = ({ stored }: Catalog, others: readonly Category[]): Catalog =>
  catalogOf([...new Map([...stored, ...others].map((one) => [one.id, one])).values()]);

/** Both sides' categories, with namesakes folded as they will be. */
function jointCatalog(own: Catalog, rows: readonly Row[]): Catalog {
  const brought = catalogOf(rows.filter((row) => isLive(row, 'category')));
  const both = withCategories(brought, own.stored);
  return withCategories(both, settledCategories(both, []));
}

/** A deletion in the backup never takes away what the device has: a restore replaces nothing. */
export function* planRestore(
  rows: readonly Row[],
  data: UserData,
  stored: Stored,
): Steps<RestorePlan> {
  const catalog = jointCatalog(data.categories, rows);
  const ownNames = new Set(data.categories.all.map(({ name }) => nameKey(name)));
  const deletions: Row[] = [];
  const fates: Record<Exclude<keyof RestorePlan, 'deletions'>, LiveRow[]> = {
    added: [],
    updated: [],
    deletedSince: [],
    namesakes: [],
    alreadyHere: [],
  };

  function fateOf(row: LiveRow, own?: Row): keyof typeof fates {
    if (own && !own.deleted && !isGone(own)) {
      const merged = mergeRow(row, own, '') as LiveRow;
      return merged !== own && changedParts(own, merged).length > 0 ? 'updated' : 'alreadyHere';
    }
    if (hasDuplicate(row, data, catalog)) return 'alreadyHere';
    if (own && wasDeletedByHand(own, row)) return 'deletedSince';
    return row.kind === 'category' && ownNames.has(nameKey(row.name)) ? 'namesakes' : 'added';
  }

  yield 0;
  yield* eachSlice(rows, (slice) => {
    for (const row of slice) {
      if (!row.deleted && !isGone(row)) fates[fateOf(row, stored(row))].push(row);
      else if (!stored(row)) deletions.push(row);
    }
  });
  yield 1;

  // A record that is added needs its category, whatever the answer about the rest.
  const usedIds = usedCategoryIds(fates.added);
  return {
    ...fates,
    deletions,
    added: fates.deletedSince.filter(({ id }) => usedIds.has(id)).concat(fates.added),
    deletedSince: fates.deletedSince.filter(({ id }) => !usedIds.has(id)),
  };
}
