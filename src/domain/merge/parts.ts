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

/** The parts of these versions of a row, with each field that this version does not know. */
export function partsOf(...versions: readonly LiveRow[]): Part[] {
  const parts = versions.flatMap((row) =>
    Object.keys(row).flatMap((field) => (BOOKKEEPING.has(field) ? [] : fieldsWith(field, row)[0])),
  );
  return [...new Set(parts)];
}

export const changedParts = (a: LiveRow, b: LiveRow): Part[] =>
  partsOf(a, b).filter((part) =>
    fieldsWith(part, a).some((field) => !dequal(valueOf(a, field), valueOf(b, field))),
  );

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
