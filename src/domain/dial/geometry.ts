import { clockMinute, type Zone } from '@/core/calendar';
import { lengthOf, MINUTE, type Instant, type Span } from '@/core/time';
import type { Slot } from '../limits';

/** In points on a phone 390 wide. The dial scales as a whole. */
export const DIAL = { size: 374, outerRing: 152, ringWidth: 25 };

/** A ring as drawn, with a gap to its neighbours. */
export const BAND_WIDTH = DIAL.ringWidth - 3;

/** From the dial's centre, with y growing downward. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export const MINUTES_PER_DEGREE = 2;

export const degreesIn = (ms: number): number => ms / MINUTE / MINUTES_PER_DEGREE;

/** The turn that covers so many points of a circle. */
export const degreesAlong = (radius: number, points: number): number =>
  ((points / radius) * 180) / Math.PI;

/** The radius of the middle of a slot's ring. */
export const ringRadius = (slot: Slot): number => DIAL.outerRing - (slot - 1) * DIAL.ringWidth;

/** The radii between which the rings are drawn. */
export const RINGS = { hole: ringRadius(5) - BAND_WIDTH / 2, rim: ringRadius(1) + BAND_WIDTH / 2 };

/** Where the hour hand points, in degrees clockwise from 12. */
export const handAngle = (instant: Instant, zone: Zone): number =>
  (clockMinute(instant, zone) / MINUTES_PER_DEGREE) % 360;

/** The shorter way from one bearing to another, so that 12 o'clock is like any other place. */
export const turnBetween = (from: number, to: number): number =>
  ((((to - from) % 360) + 540) % 360) - 180;

/** A slice of the face, in degrees clockwise from 12. */
export interface Sector {
  readonly from: number;
  readonly degrees: number;
}

/**
 * Where a span lies on the face, by the clock: as clocks go forward, 30 minutes from 01:30 reach to
 * the 3. One that ends earlier on the clock than it starts keeps its end and its true length.
 */
export function sectorOf(span: Span, zone: Zone): Sector {
  const [from, to] = [handAngle(span.start, zone), handAngle(span.end, zone)];
  const elapsed = degreesIn(lengthOf(span));
  const onClock = elapsed + Math.round(turnBetween(from + elapsed, to));
  return onClock > 0 ? { from, degrees: onClock } : { from: to - elapsed, degrees: elapsed };
}

export const angleOf = ({ x, y }: Point): number => (Math.atan2(x, -y) * 180) / Math.PI;

export function pointAt(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}
