import { instantsAt, wallTimeOf, type WallTime, type Zone } from '@/core/calendar';
import { accepted, refused, type Outcome } from '@/core/outcome';
import { floorToMinute, fromIso, lengthOf, MINUTE, type Instant, type Span } from '@/core/time';
import { SHORTEST_RECORD_MS } from '../../limits';
import type { RunningSession } from '../../rows';
import type { SpanSessions } from '../../userData';
import { occupantsOf, type Occupant } from '../occupancy';

/** Anything earlier is a slip in the year. */
export const EARLIEST_START = Date.UTC(2000, 0, 1);

export type Edge = 'start' | 'finish';

/** An edge that is left out was not touched. */
export type PickedTimes = Readonly<Partial<Record<Edge, WallTime>>>;

export type TimeProblem = { readonly field: Edge } & (
  | { readonly code: 'ancient' | 'order' | 'future' | 'tooShort' }
  | { readonly code: 'skipped'; readonly time: WallTime }
  | { readonly code: 'overlap'; readonly other: Occupant }
);

/** What a session's times have to fit in with. */
export interface EditContext {
  readonly log: SpanSessions;
  readonly now: Instant;
  readonly zone: Zone;
}

/** The times as they stand before the change. A session that is being added has no id. */
export interface StandingSpan extends Span {
  readonly id?: string;
}

interface Verdict {
  readonly span: Span;
  readonly problem: TimeProblem | null;
}

export function isMoved(instant: Instant, picked: WallTime | undefined, zone: Zone): boolean {
  const { day, minute } = wallTimeOf(instant, zone);
  return picked !== undefined && (picked.day !== day || picked.minute !== minute);
}

const othersDuring = (span: Span, { id }: StandingSpan, { log, now }: EditContext): Occupant[] =>
  occupantsOf(span, log, now).filter((other) => other.id !== id);

/** The instant, moved within its minute where that keeps it off a neighbour or out of the future. */
function fitted(field: Edge, at: Instant, standing: StandingSpan, around: EditContext): Instant {
  const minute = { start: floorToMinute(at), end: floorToMinute(at) + MINUTE };
  const isInMinute = (edge: Instant): boolean => floorToMinute(edge) === minute.start;
  const others = othersDuring(minute, standing, around);
  return field === 'start'
    ? Math.max(at, ...others.map(({ end }) => end).filter(isInMinute))
    : Math.min(at, ...[around.now, ...others.map(({ start }) => start)].filter(isInMinute));
}

/**
 * A picker has no seconds, so a changed end takes the other's: from 22:00:21 to a picked 23:30 is
 * the 1 h 30 m that the two fields say.
 */
function withSeconds(minutes: Span, standing: StandingSpan, around: EditContext): Span {
  const isEndKept = minutes.end === standing.end;
  const start =
    minutes.start === standing.start
      ? standing.start
      : fitted('start', minutes.start + (isEndKept ? standing.end % MINUTE : 0), standing, around);
  if (isEndKept) return { start, end: standing.end };
  return { start, end: fitted('finish', minutes.end + (start % MINUTE), standing, around) };
}

/** What a field can mean: two instants as the clocks go back, the nearer to its old value first. */
function readingsOf(
  field: Edge,
  standing: StandingSpan,
  { [field]: time }: PickedTimes,
  around: EditContext,
): Outcome<[Instant, ...Instant[]], TimeProblem> {
  const old = field === 'start' ? standing.start : standing.end;
  if (!time || !isMoved(old, time, around.zone)) return accepted([old]);
  const [nearer, ...farther] = instantsAt(time, around.zone).sort(
    (a, b) => Math.abs(a - old) - Math.abs(b - old),
  );
  if (nearer === undefined) return refused({ field, code: 'skipped', time });
  if (nearer < EARLIEST_START) return refused({ field, code: 'ancient' });
  return accepted([nearer, ...farther]);
}

/** The first rule that the span breaks, at the field that can best mend it. */
function problemWith(
  span: Span,
  touched: Edge,
  standing: StandingSpan,
  around: EditContext,
): TimeProblem | null {
  if (span.end <= span.start) return { field: touched, code: 'order' };
  if (span.end > around.now) return { field: 'finish', code: 'future' };
  if (lengthOf(span) < SHORTEST_RECORD_MS) return { field: touched, code: 'tooShort' };
  const [other] = othersDuring(span, standing, around);
  if (!other) return null;
  if (other.start <= span.start) return { field: 'start', code: 'overlap', other };
  return { field: other.end >= span.end ? 'finish' : touched, code: 'overlap', other };
}

/** The span that the two fields most likely mean, whether or not it keeps the rules. */
function meantSpan(
  standing: StandingSpan,
  picked: PickedTimes,
  around: EditContext,
): Outcome<Verdict, TimeProblem> {
  const starts = readingsOf('start', standing, picked, around);
  if (!starts.ok) return starts;
  const ends = readingsOf('finish', standing, picked, around);
  if (!ends.ok) return ends;

  const touched = picked.start && !picked.finish ? 'start' : 'finish';
  function judge(minutes: Span): Verdict {
    const span = withSeconds(minutes, standing, around);
    return { span, problem: problemWith(span, touched, standing, around) };
  }
  // The farther reading serves where the nearer cannot be meant, never to pad a short record.
  const meant = starts.value
    .flatMap((start) => ends.value.map((end) => judge({ start, end })))
    .find(({ problem }) => !problem || problem.code === 'tooShort');
  return accepted(meant ?? judge({ start: starts.value[0], end: ends.value[0] }));
}

/** The times of a finished session, or the first rule that they break. */
export function pickedSpan(
  standing: StandingSpan,
  picked: PickedTimes,
  around: EditContext,
): Outcome<Span, TimeProblem> {
  const meant = meantSpan(standing, picked, around);
  if (!meant.ok) return meant;
  return meant.value.problem ? refused(meant.value.problem) : accepted(meant.value.span);
}

/** The times to show while the fields are being changed, or null while they make no span. */
export function previewedSpan(
  standing: StandingSpan,
  picked: PickedTimes,
  around: EditContext,
): Span | null {
  const meant = meantSpan(standing, picked, around);
  return meant.ok && meant.value.problem?.code !== 'order' ? meant.value.span : null;
}

/** The start of a running session, which has no least length as it is still growing. */
export function pickedStart(
  { id, actualStart }: RunningSession,
  picked: PickedTimes,
  around: EditContext,
): Outcome<Instant, TimeProblem> {
  const standing = { id, start: fromIso(actualStart), end: around.now };
  const starts = readingsOf('start', standing, picked, around);
  if (!starts.ok) return starts;

  function check(minute: Instant): Outcome<Instant, TimeProblem> {
    if (minute === standing.start) return accepted(minute);
    const start = fitted('start', minute, standing, around);
    if (start > around.now) return refused({ field: 'start', code: 'future' });
    const [other] = othersDuring({ start, end: around.now }, standing, around);
    return other ? refused({ field: 'start', code: 'overlap', other }) : accepted(start);
  }

  return starts.value.map(check).find(({ ok }) => ok) ?? check(starts.value[0]);
}
