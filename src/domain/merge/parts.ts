import { dequal } from 'dequal/lite';
import { defaultsOf, ROW_KINDS } from '../rowKinds';
import type { LiveRow } from '../rows';

/** A field, or fields that only make sense together, named after the first. */
export type Part = string;

/** These say which version of which row this is, and belong to no part. */
const BOOKKEEPING = new Set(['kind', 'id', 'deleted', 'updatedAt', 'rev', 'stamps']);

function fieldsWith(field: string, { kind }: LiveRow): readonly [string, ...string[]] {
  const joint: readonly (readonly [string, ...string[]])[] = ROW_KINDS[kind].jointParts;
  return joint.find((fields) => fields.includes(field)) ?? [field];
}

const valueOf = (row: LiveRow, field: string): unknown =>
  Reflect.get(row, field) ?? Reflect.get(defaultsOf(row), field) ?? null;

const partsWith = (fields: readonly string[], row: LiveRow): Part[] => [
  ...new Set(
    fields.filter((field) => !BOOKKEEPING.has(field)).map((field) => fieldsWith(field, row)[0]),
  ),
];

/** The parts of a row, with each field that this version does not know. */
export const partsOf = (row: LiveRow): Part[] => partsWith(Object.keys(row), row);

export function changedParts(a: LiveRow, b: LiveRow): Part[] {
  const differs = (field: string): boolean => !dequal(valueOf(a, field), valueOf(b, field));
  return partsWith(Object.keys({ ...a, ...b }).filter(differs), a);
}

/** `row`, with these parts as `source` has them. */
export function withParts<Live extends LiveRow>(
  row: Live,
  parts: readonly Part[],
  source: Live,
): Live {
  const taken = new Set(parts.flatMap((part) => fieldsWith(part, row)));
  return Object.fromEntries([
    ...Object.entries(row).filter(([field]) => !taken.has(field)),
    ...Object.entries(source).filter(([field]) => taken.has(field)),
  ]) as Live;
}
