import { dayOf, type Zone } from '@/core/calendar';
import { HOUR, MINUTE, overlapOf, type Instant, type Span } from '@/core/time';
import type { Catalog } from '../categories/catalog';
import type { Slot } from '../limits';
import { planItemSpan } from '../plan/planTimeline';
import type { FinishedSession, PlanItem } from '../rows';
import { actualSpan, plannedSpan } from '../sessions/session';
import type { SpanData } from '../userData';
import { degreesIn, handAngle, sectorOf, turnBetween, type Sector } from './geometry';

const LONGEST_PAST_MS = 8 * HOUR;
/** A break this long that began before midnight was the night. */
const NIGHT_MS = 4 * HOUR;
/** Keeps the seam from looking like the first record's edge. */
const SEAM_MARGIN_DEGREES = 10;

export interface FaceArc extends Sector {
  readonly kind: 'record' | 'overrun' | 'plan';
  readonly slot: Slot;
  /** False for another category of the colour, which must not pass for the one that the ring names. */
  readonly isRingsOwn: boolean;
}

/** The 12 hours around now, as the dial draws them. */
export interface Face {
  readonly arcs: readonly FaceArc[];
  readonly sinceStop: Sector | null;
  /** The bearing at which the past meets what is to come. Null with no past to show. */
  readonly seam: number | null;
}

export interface FaceRows {
  readonly records: readonly FinishedSession[];
  readonly items: readonly PlanItem[];
  readonly categories: Catalog;
}

/** The records of the last 8 hours. A night shift runs on over midnight, but last evening is gone. */
export function recordsOnFace({ sessions }: SpanData, now: Instant, zone: Zone): FinishedSession[] {
  const past = { start: now - LONGEST_PAST_MS, end: now };
  const records = sessions.finished
    .within(past)
    .filter((record) => overlapOf(actualSpan(record), past) > 0);
  const spans = records.map(actualSpan);
  const lastBeforeNight = spans.findLastIndex(
    ({ end }, index) =>
      (spans[index + 1]?.start ?? now) - end >= NIGHT_MS && dayOf(end - 1, zone) < dayOf(now, zone),
  );
  return records.slice(lastBeforeNight + 1);
}

/** Where a record's overrun begins, or with less than a minute of that, its end. */
function overrunStart(record: FinishedSession): Instant {
  const { start, end } = actualSpan(record);
  const due = Math.max(start, plannedSpan(record).end);
  return record.unplanned || end - due < MINUTE ? end : due;
}

export function faceOf({ records, items, categories }: FaceRows, now: Instant, zone: Zone): Face {
  const hand = handAngle(now, zone);

  /** Bearings run on from the hand's without wrapping, so that 07:00 and 19:00 are a turn apart. */
  function place(span: Span): Sector {
    const { from, degrees } = sectorOf(span, zone);
    const unwrapped = hand + degreesIn(span.start - now);
    return { from: unwrapped + turnBetween(unwrapped, from), degrees };
  }

  function arcOf(kind: FaceArc['kind'], categoryId: string, span: Span): FaceArc[] {
    const category = categories.byId.get(categoryId);
    if (!category) return [];
    const { id, slot } = category;
    return [{ kind, slot, isRingsOwn: categories.active[slot]?.id === id, ...place(span) }];
  }

  const lived = records.flatMap((record) => [
    ...arcOf('record', record.categoryId, { ...actualSpan(record), end: overrunStart(record) }),
    ...arcOf('overrun', record.categoryId, { ...actualSpan(record), start: overrunStart(record) }),
  ]);
  const planned = items.flatMap((item) => arcOf('plan', item.categoryId, planItemSpan(item)));

  // The face takes only the past that it needs, so a morning shows the whole day's plan.
  const starts = [
    ...lived.map(({ from }) => from - SEAM_MARGIN_DEGREES),
    ...planned.map(({ from }) => from),
  ];
  const seam = Math.max(hand - degreesIn(LONGEST_PAST_MS), Math.min(hand, ...starts));

  function shownPart<Part extends Sector>(whole: Part): Part[] {
    const degrees = overlapOf(
      { start: whole.from, end: whole.from + whole.degrees },
      { start: seam, end: seam + 360 },
    );
    return degrees > 0 ? [{ ...whole, from: Math.max(whole.from, seam), degrees }] : [];
  }

  const arcs = [...lived, ...planned].flatMap(shownPart);
  if (lived.length === 0) return { arcs, sinceStop: null, seam: null };
  const lastStop = Math.max(...records.map((record) => actualSpan(record).end));
  const [sinceStop = null] = shownPart(place({ start: Math.min(lastStop, now), end: now }));
  return { arcs, sinceStop, seam };
}
