import { clamp } from '@/core/numbers';
import { fromIso, toIso } from '@/core/time';
import type { LiveRow, Row } from '../rows';
import { EARLIEST_STAMP, stampsOf, supersedes, withStamps } from '../stamps';
import { changedParts } from './parts';

/** Each Undo, and each restore after one, uses up a millisecond. */
const HEAD_START_MS = 100;

/**
 * What a linked device stores of a backup's row. The server or another device may hold the original,
 * so the copy is dated just before it: the original replaces the copy wherever they meet, and
 * outlives the copy's Undo.
 */
export function restoredCopy(row: LiveRow, own?: Row): LiveRow {
  const written = fromIso(row.updatedAt);
  // It must still follow the Undo of an earlier copy.
  const floor = fromIso(own && supersedes(row, own) ? own.updatedAt : EARLIEST_STAMP);
  const updatedAt = toIso(clamp(floor + 1, written - HEAD_START_MS, written));
  // Stamps are stored as ages, so they move back with it.
  return { ...withStamps(row, stampsOf(row), written, row.rev), updatedAt };
}

export const isRestoredCopyOf = (original: LiveRow, row: LiveRow): boolean =>
  row.rev === original.rev && supersedes(original, row) && changedParts(original, row).length === 0;
