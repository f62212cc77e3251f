import { firstPassing } from '@/core/search';
import { compareText } from '@/core/text';
import { canonicalId, type Catalog } from '../categories/catalog';
import { isDerivedId } from '../derivedId';
import type { Category, FinishedSession, LiveRow, PlanItem } from '../rows';
import { isRecord, type UserData } from '../userData';
import { changedParts, type Part } from './parts';

/** A record that was timed and a copy that was typed or imported differ in these, and are one. */
const PLAN_OF_A_RECORD: readonly Part[] = [
  'plannedStart',
  'plannedEnd',
  'sourcePlanItemId',
  'unplanned',
  'continuesId',
  'followedBy',
];

/** Items with one start can still differ in where it was chosen, and in what moved or made them. */
const ORIGIN_OF_AN_ITEM: readonly Part[] = ['start', 'series', 'movedFor'];

const IGNORED = new Set(['categoryId', ...PLAN_OF_A_RECORD, ...ORIGIN_OF_AN_ITEM]);

type Timed = FinishedSession | PlanItem;

const areOne = (a: Timed, b: Timed, catalog: Catalog): boolean =>
  canonicalId(catalog, a.categoryId) === canonicalId(catalog, b.categoryId) &&
  changedParts(a, b).every((part) => IGNORED.has(part));

const startOf = (row?: Timed): string =>
  row?.kind === 'session' ? row.actualStart : (row?.start ?? '');

const isUnplanned = (row: Timed): boolean => row.kind === 'session' && Boolean(row.unplanned);

/** The original must stay, since a record that resumed it names its id. */
const isImported = (row: Timed): boolean => row.kind === 'session' && isDerivedId(row.id);

const seriesOf = (row: Timed): string => (row.kind === 'planItem' && row.series?.id) || '';

/** Going by series first leaves one of two like series whole, where ids would leave half of each. */
const worthiestFirst = (a: Timed, b: Timed): number =>
  Number(isUnplanned(a)) - Number(isUnplanned(b)) ||
  Number(isImported(a)) - Number(isImported(b)) ||
  compareText(seriesOf(b), seriesOf(a));

export interface Duplicate {
  readonly row: Timed;
  /** The row that it repeats, which stays. */
  readonly original: Timed;
  /** The merged categories without which the two might differ. */
  readonly merges: readonly Category[];
}

const mergesBetween = (a: Timed, b: Timed, catalog: Catalog): Category[] =>
  a.categoryId === b.categoryId
    ? []
    : catalog.stored.filter(
        ({ id, mergedInto }) =>
          mergedInto && canonicalId(catalog, id) === canonicalId(catalog, a.categoryId),
      );

/** Most pulls bring nothing, and need not walk ten years again. */
const foundCleanWith = new WeakMap<readonly Timed[], Catalog>();

/**
 * Takes rows in order of start and id, and returns those that repeat another. The one that stays
 * is the first of the worthiest, on every device.
 */
export function duplicatesAmong(rows: readonly Timed[], catalog: Catalog): Duplicate[] {
  if (foundCleanWith.get(rows) === catalog) return [];
  const duplicates: Duplicate[] = [];
  for (let from = 0, to = 1; from < rows.length; from = to++) {
    while (startOf(rows[to]) === startOf(rows[from])) to++;
    if (to - from === 1) continue;
    const peers = rows.slice(from, to).sort(worthiestFirst);
    for (const row of peers) {
      const original = peers.find((peer) => areOne(peer, row, catalog)) ?? row;
      if (original !== row)
        duplicates.push({ row, original, merges: mergesBetween(row, original, catalog) });
    }
  }
  if (duplicates.length === 0) foundCleanWith.set(rows, catalog);
  return duplicates;
}

/** Whether the device has the same record or plan item under another id. */
export function hasDuplicate(
  row: LiveRow,
  { plan, sessions }: UserData,
  catalog: Catalog,
): boolean {
  if (row.kind !== 'planItem' && !isRecord(row)) return false;
  const all: readonly Timed[] = row.kind === 'session' ? sessions.finished.all : plan.all;
  const start = startOf(row);
  return all
    .slice(
      firstPassing(all, (peer) => startOf(peer) >= start),
      firstPassing(all, (peer) => startOf(peer) > start),
    )
    .some((peer) => duplicatesAmong([peer, row], catalog).length > 0);
}
