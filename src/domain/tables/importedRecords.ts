import { accepted, refused, type Outcome } from '@/core/outcome';
import { eachSlice, type Steps } from '@/core/steps';
import { floorToMinute, fromIso, overlapOf, toIso, type Span } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import { derivedId } from '../derivedId';
import type { FinishedSession, Row } from '../rows';
import { actualTimes, unplannedRecord } from '../sessions/editing/sessionEdits';
import { actualSpan } from '../sessions/session';
import { newRow, stampsOf } from '../stamps';
import type { Entry } from './entries';
import { CategoryMatcher, type Match } from './importedCategories';
import type { Entries } from './readEntries';
import { resumeFinder, type Interrupted } from './resumeLinks';
import {
  addLine,
  MAX_NEW_CATEGORIES,
  refusal,
  type Destination,
  type Interruption,
  type KeptReason,
  type LeftOutReason,
  type LinesByReason,
  type TableFindings,
  type TableSource,
} from './tableReading';

type Additions = Pick<TableFindings, 'categories' | 'records' | 'leftOut' | 'remarks'>;

function recordOf(
  entry: Entry,
  id: string,
  categoryId: string,
  resumed?: Interrupted,
): FinishedSession {
  const { note, plan } = entry;
  const fields = { categoryId, ...actualTimes(entry), ...(note && { note }) };
  if (!plan) return unplannedRecord(id, fields);
  const firstEnd = plan.firstEnd && (resumed ? plan.start + resumed.leftMs : plan.firstEnd);
  return {
    kind: 'session',
    ...newRow(id),
    ...fields,
    plannedStart: plan.start === entry.start ? fields.actualStart : toIso(plan.start),
    plannedEnd: toIso(plan.end),
    state: 'finished',
    ...(firstEnd && { firstPlannedEnd: toIso(firstEnd) }),
    ...(resumed && { continuesId: resumed.id }),
  };
}

/** To the minute, since a spreadsheet drops the seconds when it saves. */
const isSameSpan = (a: Span, b: Span): boolean =>
  floorToMinute(a.start) === floorToMinute(b.start) &&
  floorToMinute(a.end) === floorToMinute(b.end);

/** A record that was deleted by hand stays away. One whose import was undone can come again. */
function fateOf(imported: Row | undefined): LeftOutReason | null {
  if (!imported) return null;
  if (!imported.deleted) return 'alreadyHere';
  return stampsOf(imported).hand === fromIso(imported.updatedAt) ? 'deleted' : null;
}

/** The records and categories that the entries add to what the device has. */
export function* importedRecords(
  { entries, leftOut }: Entries,
  source: TableSource,
  { data, stored, now, fallbackName }: Destination,
): Steps<Outcome<Additions, Interruption>> {
  const matcher = new CategoryMatcher(data.categories, fallbackName);
  const resumedBy = resumeFinder();
  const records: FinishedSession[] = [];
  const remarks: LinesByReason<KeptReason> = {};
  /** The ids of the entries so far that share the latest start. */
  const peers = new Set<string>();
  /** The last one added, unless it is known to overlap. */
  let alone: Entry | undefined;
  let latestStart = -Infinity;
  let latestEnd = -Infinity;

  /** The same record, which was timed here or came from another copy of the file. */
  function isTwin(record: FinishedSession, entry: Entry, { id, isNew }: Match): boolean {
    if (peers.has(record.id) || !isSameSpan(actualSpan(record), entry)) return false;
    const wasRenamed = source === 'sweephand' && isNew && (record.note ?? '') === entry.note;
    return wasRenamed || canonicalId(data.categories, record.categoryId) === id;
  }

  function markOverlaps(entry: Entry, neighbours: readonly FinishedSession[]): void {
    if (alone && alone.end > entry.start) addLine(remarks, 'overlap', alone.line);
    const overlaps =
      latestEnd > entry.start || neighbours.some((one) => overlapOf(actualSpan(one), entry) > 0);
    if (overlaps) addLine(remarks, 'overlap', entry.line);
    alone = overlaps ? undefined : entry;
    latestEnd = Math.max(latestEnd, entry.end);
  }

  function add(entry: Entry, id: string, resumed?: Interrupted): LeftOutReason | null {
    const match = matcher.matchOf(entry.name);
    const neighbours = data.sessions.finished.within(entry);
    if (neighbours.some((record) => isTwin(record, entry, match))) return 'alreadyHere';
    match.uses++;
    records.push(recordOf(entry, id, match.id, resumed));
    for (const remark of entry.remarks) addLine(remarks, remark, entry.line);
    markOverlaps(entry, neighbours);
    return null;
  }

  function take(entry: Entry): void {
    if (entry.start !== latestStart) peers.clear();
    latestStart = entry.start;
    const id = derivedId(
      'record',
      entry.name.key,
      entry.writtenStart,
      entry.writtenEnd,
      entry.note,
    );
    const resumed = resumedBy(entry, id);
    const reason = peers.has(id)
      ? 'repeated'
      : (fateOf(stored({ kind: 'session', id })) ?? add(entry, id, resumed));
    if (reason) addLine(leftOut, reason, entry.line);
    peers.add(id);
  }

  entries.sort((a, b) => a.start - b.start);
  yield* eachSlice(entries, (slice) => slice.forEach(take));
  if (matcher.missing().length > MAX_NEW_CATEGORIES)
    return refused(refusal({ cause: 'tooManyCategories' }));
  for (const lines of [...Object.values(leftOut), ...Object.values(remarks)])
    lines.sort((a, b) => a - b);
  return accepted({ categories: matcher.newCategories(now), records, leftOut, remarks });
}
