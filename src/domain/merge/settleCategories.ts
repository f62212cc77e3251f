import { groupsOf } from '@/core/groups';
import { catalogOf, type Catalog } from '../categories/catalog';
import { isSameName, tidyName } from '../categories/category';
import type { Category } from '../rows';

type Step = (catalog: Catalog) => Category[];

/**
 * Names that share this key merge unasked, so it overlooks only case and spacing. "Maße" and "Masse",
 * or "TOEIC" in two widths, may have been kept apart on purpose. "Straße" still joins "STRASSE".
 */
function namesakeKeyAmong(all: readonly Category[]): (category: Category) => string {
  const names = new Set(all.map(({ name }) => name));
  return ({ name }) => {
    const inCapitals = name.toUpperCase();
    return tidyName(names.has(inCapitals) ? inCapitals : name).toLowerCase();
  };
}

/** A new phone's starters must not push what has been in use for months off the dial. */
function givenWay({ all }: Catalog, establishedIds: readonly string[]): Category[] {
  const isEstablished = ({ id }: Category): boolean => establishedIds.includes(id);
  const dial = Object.values(catalogOf(all.filter(isEstablished)).active);
  const keyOf = namesakeKeyAmong(all);
  return all
    .filter((category) => category.isActiveInSlot && !isEstablished(category))
    .filter((own) => dial.some((one) => one.slot === own.slot || keyOf(one) === keyOf(own)))
    .map((category) => ({ ...category, isActiveInSlot: false }));
}

/** One device merged two of "Work" while another, offline, renamed its own to "Thesis". */
const noLongerNamesakes: Step = ({ stored }) =>
  stored
    .filter(({ name, mergedAs }) => mergedAs && !isSameName(name, mergedAs))
    .map((category) => ({ ...category, mergedInto: null, mergedAs: null }));

const foldedNamesakes: Step = ({ all, active }) =>
  groupsOf(all, namesakeKeyAmong(all)).flatMap((namesakes) => {
    const [oldest, ...others] = namesakes;
    if (others.length === 0) return [];
    const onRing = namesakes.find((category) => active[category.slot] === category);
    return [
      {
        ...oldest,
        archived: namesakes.every(({ archived }) => archived),
        slot: (onRing ?? oldest).slot,
        isActiveInSlot: onRing !== undefined,
        weeklyTarget: namesakes.find(({ weeklyTarget }) => weeklyTarget)?.weeklyTarget,
      },
      ...others.map((other) => ({ ...other, mergedInto: oldest.id, mergedAs: other.name })),
    ];
  });

const offTheirRings: Step = ({ all, active }) =>
  all
    .filter((category) => category.isActiveInSlot && active[category.slot] !== category)
    .map((category) => ({ ...category, isActiveInSlot: false }));

function afterStep(catalog: Catalog, step: Step): Catalog {
  const changed = new Map(step(catalog).map((category) => [category.id, category]));
  if (changed.size === 0) return catalog;
  return catalogOf(catalog.stored.map((category) => changed.get(category.id) ?? category));
}

/** The changes that leave one category of each name, and one on each ring. */
export function settledCategories(catalog: Catalog, establishedIds: readonly string[]): Category[] {
  const steps: Step[] = [
    (current) => givenWay(current, establishedIds),
    noLongerNamesakes,
    foldedNamesakes,
    offTheirRings,
  ];
  const { stored } = steps.reduce(afterStep, catalog);
  return stored.filter((category, index) => category !== catalog.stored[index]);
}
