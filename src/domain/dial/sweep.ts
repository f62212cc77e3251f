import { snap } from '@/core/numbers';
import { MAX_PLAN_MIN, MIN_PLAN_MIN, PLAN_STEP_MIN, SLOTS, type Slot } from '../limits';
import {
  angleOf,
  DIAL,
  MINUTES_PER_DEGREE,
  ringRadius,
  RINGS,
  turnBetween,
  type Point,
} from './geometry';

/** A ring holds the finger this far past its edge, so that a wobble changes nothing. */
const RING_GRIP = 7;
/** Summed steps fall a rounding error short of an exact angle. */
const TOLERANCE_MIN = 1e-6;

/** A thumb rolls as it taps, and on the inner ring 3 points of that are already five minutes. */
export const TAP = { farthest: 8, longestMs: 500, longestWithLengthMs: 250 };

/** A drag on the dial, so far. */
export interface Sweep {
  readonly slot: Slot;
  /** Clockwise travel since the finger came down. It can be negative, or more than a turn. */
  readonly degrees: number;
  /** The finger's bearing, or null in the blank centre. */
  readonly angle: number | null;
}

/** What letting go would choose. */
export interface Aim {
  readonly slot: Slot;
  /** Null if letting go would cancel. */
  readonly durationMin: number | null;
}

const radiusOf = ({ x, y }: Point): number => Math.hypot(x, y);

const bearingOf = (point: Point): number | null =>
  radiusOf(point) < RINGS.hole ? null : angleOf(point);

const nearestRing = (point: Point): Slot =>
  SLOTS.find((slot) => radiusOf(point) >= ringRadius(slot) - DIAL.ringWidth / 2) ?? 5;

export const isOnFace = (point: Point): boolean => radiusOf(point) <= DIAL.size / 2;

/** The ring that a tap means. Null at the centre and off the face. */
export const tappedRing = (point: Point): Slot | null =>
  isOnFace(point) && bearingOf(point) !== null ? nearestRing(point) : null;

export const beginSweep = (point: Point): Sweep => ({
  slot: nearestRing(point),
  degrees: 0,
  angle: bearingOf(point),
});

export function continueSweep(sweep: Sweep, point: Point): Sweep {
  const angle = bearingOf(point);
  const isHeld =
    Math.abs(radiusOf(point) - ringRadius(sweep.slot)) <= DIAL.ringWidth / 2 + RING_GRIP;
  const turn = sweep.angle === null || angle === null ? 0 : turnBetween(sweep.angle, angle);
  return { slot: isHeld ? sweep.slot : nearestRing(point), degrees: sweep.degrees + turn, angle };
}

export function aimOf({ slot, degrees, angle }: Sweep): Aim {
  const minutes = degrees * MINUTES_PER_DEGREE + TOLERANCE_MIN;
  const cancels = angle === null || minutes < MIN_PLAN_MIN;
  return {
    slot,
    durationMin: cancels ? null : Math.min(MAX_PLAN_MIN, snap(minutes, PLAN_STEP_MIN)),
  };
}

/** Whether a touch that got `reach` points from where it came down was a tap, whatever it aims at. */
export const isTap = ({ durationMin }: Aim, reach: number, heldMs: number): boolean =>
  reach < TAP.farthest && heldMs < (durationMin ? TAP.longestWithLengthMs : TAP.longestMs);
