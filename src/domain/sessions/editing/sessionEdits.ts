import { accepted, refused, type Outcome } from '@/core/outcome';
import { countCodePoints } from '@/core/text';
import { DAY, fromIso, lengthOf, toIso, type Span } from '@/core/time';
import { MAX_NOTE_LENGTH, SHORTEST_RECORD_MS } from '../../limits';
import type { FinishedSession, RunningSession } from '../../rows';
import { newRow } from '../../stamps';
import { actualSpan } from '../session';
import {
  isMoved,
  pickedStart,
  type PickedTimes,
  type StandingSpan,
  type EditContext,
  type TimeProblem,
} from './pickedTimes';
import { spanByWayOut, type WayOut } from './waysOut';

/** What a form shows before anything is changed. */
export interface SessionFacts extends StandingSpan {
  readonly categoryId: string;
  readonly note?: string | null;
}

/** Only the fields that the user changed, so that the rest keep whatever sync has brought. */
export interface SessionChanges extends PickedTimes {
  readonly categoryId?: string;
  readonly note?: string;
  /** Without one, an overlap is refused. */
  readonly wayOut?: WayOut;
}

export type EditProblem = TimeProblem | { readonly field: 'note'; readonly code: 'tooLong' };

type Editable = Pick<FinishedSession, 'categoryId' | 'actualStart' | 'actualEnd' | 'note'>;

export const actualTimes = ({ start, end }: Span): Pick<Editable, 'actualStart' | 'actualEnd'> => ({
  actualStart: toIso(start),
  actualEnd: toIso(end),
});

/** Most likely a slip in a date, so the user is asked first. */
export const growsPastADay = (standing: StandingSpan, span: Span): boolean =>
  lengthOf(span) > Math.max(DAY, standing.id ? lengthOf(standing) : 0);

/** A note as it is stored: trimmed, and null if that leaves nothing. */
export function checkedNote(typed: string): Outcome<string | null, EditProblem> {
  const note = typed.trim();
  return countCodePoints(note) > MAX_NOTE_LENGTH
    ? refused({ field: 'note', code: 'tooLong' })
    : accepted(note || null);
}

function editableFields(
  span: Outcome<Span, TimeProblem>,
  { categoryId, note: typed }: SessionChanges & { readonly categoryId: string },
): Outcome<Editable, EditProblem> {
  if (!span.ok) return span;
  const note = checkedNote(typed ?? '');
  if (!note.ok) return note;
  return accepted({
    categoryId,
    ...actualTimes(span.value),
    ...(typed !== undefined && { note: note.value }),
  });
}

/** Times that stay are not checked again, so a new note or category always saves. */
export function editedRecord(
  record: FinishedSession,
  changes: SessionChanges,
  around: EditContext,
): Outcome<FinishedSession, EditProblem> {
  const standing = { id: record.id, ...actualSpan(record) };
  const isRetimed =
    changes.wayOut ||
    isMoved(standing.start, changes.start, around.zone) ||
    isMoved(standing.end, changes.finish, around.zone);
  const fields = editableFields(
    isRetimed ? spanByWayOut(standing, changes, around) : accepted(standing),
    { ...changes, categoryId: changes.categoryId ?? record.categoryId },
  );
  return fields.ok ? accepted({ ...record, ...fields.value }) : fields;
}

/** Its planned times only fill the fields that every session has. */
export const unplannedRecord = (id: string, fields: Editable): FinishedSession => ({
  kind: 'session',
  ...newRow(id),
  ...fields,
  plannedStart: fields.actualStart,
  plannedEnd: fields.actualEnd,
  state: 'finished',
  unplanned: true,
});

/** A past session, added by hand. */
export function addedRecord(
  suggested: SessionFacts,
  changes: SessionChanges,
  around: EditContext,
  id: string,
): Outcome<FinishedSession, EditProblem> {
  const fields = editableFields(spanByWayOut(suggested, changes, around), {
    ...changes,
    categoryId: changes.categoryId ?? suggested.categoryId,
  });
  return fields.ok ? accepted(unplannedRecord(id, fields.value)) : fields;
}

/** A running session has no finish yet, so its planned end is offered as one. */
export function runningFacts({
  id,
  categoryId,
  actualStart,
  plannedEnd,
}: RunningSession): SessionFacts {
  const start = fromIso(actualStart);
  return { id, categoryId, start, end: Math.max(fromIso(plannedEnd), start + SHORTEST_RECORD_MS) };
}

export function correctedSession(
  session: RunningSession,
  changes: SessionChanges,
  around: EditContext,
): Outcome<RunningSession, EditProblem> {
  const start = pickedStart(session, changes, around);
  if (!start.ok) return start;
  const note = checkedNote(changes.note ?? '');
  if (!note.ok) return note;
  return accepted({
    ...session,
    categoryId: changes.categoryId ?? session.categoryId,
    actualStart: toIso(start.value),
    ...(changes.note !== undefined && { note: note.value }),
  });
}
