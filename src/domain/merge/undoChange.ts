import type { Row } from '../rows';
import { tombstoneOf } from '../stamps';
import { changedParts, withParts } from './parts';
import { END, isTooShort, START } from './sessionEnd';

export interface Change {
  readonly before: Row | undefined;
  readonly after: Row;
}

interface Reversal {
  readonly row: Row;
  /** False if some of the change stays, because it has been changed again since. */
  readonly isWhole: boolean;
}

/** Takes a change back part by part, and leaves whatever has been done to the row since. */
export function undoChange({ before, after }: Change, current: Row): Reversal {
  if (after.deleted) return { row: current.deleted ? (before ?? current) : current, isWhole: true };
  const wasAdded = !before || before.deleted;
  if (current.deleted) return { row: current, isWhole: wasAdded };

  const changedSince = changedParts(after, current);
  if (wasAdded) {
    const isWhole = changedSince.length === 0;
    return { row: isWhole ? tombstoneOf(current) : current, isWhole };
  }

  const changed = changedParts(before, after);
  const standing = changed.filter((part) => !changedSince.includes(part));
  const undone = isTooShort(withParts(current, standing, before))
    ? standing.filter((part) => part !== START && part !== END)
    : standing;
  return { row: withParts(current, undone, before), isWhole: undone.length === changed.length };
}
