/**
 * Merging changes made apart
 *
 * The server keeps one version of each row, the one with the newest `updatedAt`. Left at that, a
 * note typed on one phone would be erased by a finish corrected on another. So the devices merge,
 * and two changes conflict only when they change the same thing.
 *
 * A row is made of parts: single fields, or fields that only make sense together (`rowKinds.ts`).
 * `commit` compares a row with the one before, and stamps the parts that differ with the time, or
 * with 1 ms past the row's `updatedAt` if that is later. So even on a slow clock an edit beats what
 * it was made on. Creating a row stamps no part, so a default or a copy loses to any edit.
 *
 * A device that pulls a row takes each part from the side with the newer stamp, and on a tie from
 * the pulled one:
 *
 *                  note                 category
 *     own          "Budget"  10:05      Work     never
 *     pulled       none      never      Study    10:07
 *     merged       "Budget"  10:05      Study    10:07
 *
 * If nothing of its own won, it keeps the pulled row and has nothing to send, which is why the
 * exchange ends. Otherwise it sends the result, dated 1 ms past both so that the server takes it.
 * The parts keep their stamps: a merge is no edit. Every pulled row is merged, even where the
 * device's own was sent long ago, since the server may have dropped that for a newer one.
 *
 * In three places the newer change is not the right one:
 *
 * - A session's end. A phone that still shows a stopped timer must not undo its record, so ends
 *   have an order: running, worked out by the app, Discard, Stop, edited by hand. Of two Stops the
 *   first wins, because the second stopped nothing.
 * - A deletion. It loses only to a later edit by hand, or to Undo, and never to a stale Stop. Each
 *   row carries the stamp of the last thing that was done to it by hand, and those are compared.
 *   Undoing a copy deletes only that copy, and not the same one made on another device.
 * - A start and a finish that make no record together. Both come from the side that changed one of
 *   them last.
 *
 * Stamps name the `rev` that they were written for. A row without them, or with another `rev`, is
 * from a writer that knows nothing of parts, and counts as written whole at its `updatedAt`. If
 * that is also its finish, it was a Stop.
 *
 * What spans several rows, such as two running timers, is left to `state/reconcile.ts`.
 */
import { fromIso, type Instant } from '@/core/time';
import type { LiveRow, Row } from '../rows';
import {
  isAsMade,
  isSameVersion,
  stampOf,
  stampsOf,
  supersedes,
  withStamps,
  type Stamps,
} from '../stamps';
import { areTwoImports } from './importedTwice';
import { changedParts, partsOf, withParts, type Part } from './parts';
import { isRestoredCopyOf } from './restoredCopy';
import { END, endBeats, isTooShort, START } from './sessionEnd';

interface Side {
  readonly row: LiveRow;
  readonly stamps: Stamps;
}

const sideOf = (row: LiveRow): Side => ({ row, stamps: stampsOf(row) });

const pastBoth = (a: Row, b: Row): Instant =>
  Math.max(fromIso(a.updatedAt), fromIso(b.updatedAt)) + 1;

/** With those that were emptied, which only their stamps still name. */
const partsOfBoth = (a: Side, b: Side): Part[] => [
  ...new Set([a, b].flatMap(({ row, stamps }) => [...partsOf(row), ...stamps.parts.keys()])),
];

const hasLabel = ({ row }: Side): boolean => row.kind === 'planItem' && Boolean(row.label);

function beats(a: Side, b: Side, part: Part): boolean {
  if (part === END && a.row.kind === 'session' && b.row.kind === 'session')
    return endBeats(a.row, a.stamps, b.row, b.stamps);
  const lead = stampOf(a.stamps, part) - stampOf(b.stamps, part);
  // Two devices copy an item, and only one had labelled it. Neither copy has a stamp.
  return lead > 0 || (lead === 0 && part === 'label' && hasLabel(a) && !hasLabel(b));
}

const addsTo = (side: Side, merged: Side): boolean =>
  merged.stamps.hand > side.stamps.hand ||
  partsOfBoth(merged, side).some((part) => beats(merged, side, part)) ||
  changedParts(merged.row, side.row).length > 0;

function partByPart(own: Side, pulled: Side): Side {
  const parts = partsOfBoth(own, pulled);
  const won = parts.filter((part) => beats(own, pulled, part));
  const winner = (part: Part): Stamps => (won.includes(part) ? own : pulled).stamps;
  return {
    row: withParts(pulled.row, won, own.row),
    stamps: {
      ...winner(END),
      parts: new Map(parts.map((part) => [part, stampOf(winner(part), part)])),
      rest: Math.max(own.stamps.rest, pulled.stamps.rest),
      hand: Math.max(own.stamps.hand, pulled.stamps.hand),
    },
  };
}

const retimedAt = ({ stamps }: Side): Instant =>
  Math.max(stampOf(stamps, START), stampOf(stamps, END));

/** A timer that still runs has no finish to give, so it never takes a record's times away. */
const isRecord = ({ row }: Side): boolean => row.kind === 'session' && row.state === 'finished';

function withTimesOfOneSide(merged: Side, own: Side, pulled: Side): Side {
  const source = [pulled, own]
    .filter(isRecord)
    .reduce((a, b) => (retimedAt(b) > retimedAt(a) ? b : a));
  const row = withParts(merged.row, [START, END], source.row);
  const [overruled] = changedParts(merged.row, row);
  if (!overruled) return merged;
  // Stamped past the value that it overrules, or three devices could overrule each other for ever.
  const at = Math.max(retimedAt(own), retimedAt(pulled)) + 1;
  const parts = new Map(merged.stamps.parts).set(overruled, at);
  return { row, stamps: { ...merged.stamps, parts, ...(overruled === END && { end: undefined }) } };
}

function mergeEdits(own: LiveRow, pulled: LiveRow, rev: string): Row {
  if (isRestoredCopyOf(pulled, own)) return pulled;
  if (isRestoredCopyOf(own, pulled)) return own;
  const [ours, theirs] = [sideOf(own), sideOf(pulled)];
  const mixed = partByPart(ours, theirs);
  const merged = isTooShort(mixed.row) ? withTimesOfOneSide(mixed, ours, theirs) : mixed;
  if (areTwoImports(own, pulled))
    return withStamps(merged.row, { ...merged.stamps, twice: true }, pastBoth(own, pulled), rev);
  if (!addsTo(theirs, merged)) return pulled;
  if (!addsTo(ours, merged) && supersedes(own, pulled)) return own;
  return withStamps(merged.row, merged.stamps, pastBoth(own, pulled), rev);
}

function outlives(copy: Row, deletion: Row): boolean {
  if (!isAsMade(copy)) return false;
  // One whose stamps were dropped may have been an Undo, with this copy made after it.
  if (!deletion.stamps) return supersedes(copy, deletion);
  return Boolean(stampsOf(deletion).unmade) && copy.rev !== deletion.rev;
}

function mergeWithDeletion(own: Row, pulled: Row, rev: string): Row {
  const stamps = stampsOf(own);
  if (outlives(pulled, own)) return pulled;
  if (outlives(own, pulled))
    return supersedes(own, pulled) ? own : withStamps(own, stamps, pastBoth(own, pulled), own.rev);

  const lead = stamps.hand - stampsOf(pulled).hand;
  if (lead >= 0 && supersedes(own, pulled)) return own;
  if (lead <= 0) return pulled;
  // On the server a deletion wins a tie, so it need not be any newer than the row that it beat.
  const at = pulled.deleted ? pastBoth(own, pulled) : fromIso(pulled.updatedAt);
  return withStamps(own, stamps, at, rev);
}

/** The version to keep. Unless that is `pulled` itself, the server has yet to get it. */
export function mergeRow(own: Row | undefined, pulled: Row, rev: string): Row {
  if (!own || isSameVersion(own, pulled)) return pulled;
  return own.deleted || pulled.deleted
    ? mergeWithDeletion(own, pulled, rev)
    : mergeEdits(own, pulled, rev);
}
