import {
  clockRangeOf,
  MINUTES_PER_DAY,
  spanOfDays,
  type DayPiece,
  type Zone,
} from '@/core/calendar';
import type { Day } from '@/core/days';
import { overlapOf, partWithin, type Instant, type Span } from '@/core/time';
import type { PlanItem } from '../rows';
import type { ItemSpan } from './planTimeline';
import type { LivedSession, PlanAsLived } from './verdicts';

/** A shorter item is drawn this long, so that it can be read and tapped. */
export const SHORTEST_BLOCK_MIN = 30;

/** The share of a column, at its right, where the day's records stand beside the plan. */
const RECORD_SHARE = 0.2;

/** In minutes on the clock. */
interface Stretch {
  readonly from: number;
  readonly to: number;
}

/** A place in a day's column. `left` and `width` are shares of the column. */
export interface Place extends Stretch {
  readonly left: number;
  readonly width: number;
}

export interface Block extends Place {
  readonly item: PlanItem;
}

/** Stands for overlapping items that the column has no room for. */
export interface Crowd extends Place {
  readonly count: number;
}

export interface RecordBar extends Place {
  readonly categoryId: string;
}

interface Piece extends Stretch {
  readonly item: PlanItem;
}

/** Where an item's time on one day is drawn. */
export function stretchOf(piece: DayPiece, zone: Zone): Stretch {
  const { from, to } = clockRangeOf(piece, zone);
  const top = Math.min(from, MINUTES_PER_DAY - SHORTEST_BLOCK_MIN);
  return { from: top, to: Math.max(to, top + SHORTEST_BLOCK_MIN) };
}

const wholeDay = (day: Day, zone: Zone): DayPiece => ({ day, ...spanOfDays(day, 1, zone) });

const partOn = (whole: DayPiece, span: Span): DayPiece => ({
  day: whole.day,
  ...partWithin(span, whole),
});

const overlap = (a: Stretch, b: Stretch): boolean => a.from < b.to && b.from < a.to;

/** The runs of pieces that are joined by overlaps, each with its earliest and longest first. */
function clustersOf(pieces: readonly Piece[]): (Stretch & { pieces: Piece[] })[] {
  const clusters: { from: number; to: number; pieces: Piece[] }[] = [];
  for (const piece of [...pieces].sort((a, b) => a.from - b.from || b.to - a.to)) {
    const last = clusters.at(-1);
    if (last && overlap(last, piece)) {
      last.pieces.push(piece);
      last.to = Math.max(last.to, piece.to);
    } else clusters.push({ from: piece.from, to: piece.to, pieces: [piece] });
  }
  return clusters;
}

function lanesOf(cluster: readonly Piece[]): Piece[][] {
  const lanes: Piece[][] = [];
  for (const piece of cluster) {
    const free = lanes.find((lane) => !lane.some((other) => overlap(other, piece)));
    if (free) free.push(piece);
    else lanes.push([piece]);
  }
  return lanes;
}

function sideBySide(
  cluster: readonly Piece[],
  mostLanes: number,
  share: number,
): (Block | Crowd)[] {
  if (cluster.length === 1) return cluster.map((piece) => ({ ...piece, left: 0, width: share }));
  const lanes = lanesOf(cluster);
  const count = Math.min(lanes.length, mostLanes);
  const lastLane = clustersOf(lanes.splice(count - 1).flat()).flatMap<
    Piece | (Stretch & { count: number })
  >(({ from, to, pieces }) => (pieces.length === 1 ? pieces : { from, to, count: pieces.length }));

  return [...lanes, lastLane].flatMap((lane, index, all) =>
    lane.map((piece) => {
      // A piece widens up to the first lane on its right that is taken.
      const taken = all.findIndex(
        (others, at) => at > index && others.some((other) => overlap(other, piece)),
      );
      return {
        ...piece,
        left: (share * index) / count,
        width: (share * ((taken < 0 ? count : taken) - index)) / count,
      };
    }),
  );
}

/**
 * Arranges the items that touch a day so that none covers another, at most `mostLanes` abreast.
 * What starts before the minute `recordedUntil` leaves room for the records.
 */
export function layOutDay(
  items: readonly ItemSpan[],
  day: Day,
  zone: Zone,
  mostLanes: number,
  recordedUntil = 0,
): (Block | Crowd)[] {
  const whole = wholeDay(day, zone);
  const pieces = items.map((planned) => ({
    item: planned.item,
    ...stretchOf(partOn(whole, planned), zone),
  }));
  return clustersOf(pieces).flatMap((cluster) => {
    const share = cluster.from < recordedUntil ? 1 - RECORD_SHARE : 1;
    return sideBySide(cluster.pieces, mostLanes, share);
  });
}

/** What really happened on a day, at its true length. A running session reaches to now. */
const recordBarsOf = (
  sessions: readonly LivedSession[],
  day: DayPiece,
  now: Instant,
  zone: Zone,
): RecordBar[] =>
  sessions.flatMap(({ session: { categoryId, state }, start, end }) => {
    const part = partOn(day, { start, end: state === 'running' ? now : end });
    if (part.end <= part.start) return [];
    const { from, to } = clockRangeOf(part, zone);
    return { from, to, left: 1 - RECORD_SHARE, width: RECORD_SHARE, categoryId };
  });

export interface Column {
  readonly day: Day;
  readonly places: readonly (Block | Crowd)[];
  readonly bars: readonly RecordBar[];
}

/** Everything in each day's column. */
export function columnsOf(
  { items, sessions }: PlanAsLived,
  days: readonly Day[],
  { now, zone, mostLanes }: { now: Instant; zone: Zone; mostLanes: number },
): Column[] {
  return days.map((day) => {
    const whole = wholeDay(day, zone);
    const isOnDay = (span: Span): boolean => overlapOf(span, whole) > 0;
    const bars = recordBarsOf(sessions.filter(isOnDay), whole, now, zone);
    const recordedUntil = Math.max(0, ...bars.map(({ to }) => to));
    const planned = items.filter(isOnDay);
    return { day, bars, places: layOutDay(planned, day, zone, mostLanes, recordedUntil) };
  });
}
