import { clockMinute, type Zone } from '@/core/calendar';
import { MINUTE, type Instant } from '@/core/time';
import type { Slot } from '../limits';

/** In points on a phone 390 wide. The dial scales as a whole. */
export const DIAL = { size: 374, outerRing: 152, ringWidth: 25 };

/** From the dial's centre, with y growing downward. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export const MINUTES_PER_DEGREE = 2;

export const degreesIn = (ms: number): number => ms / MINUTE / MINUTES_PER_DEGREE;

/** The radius of the middle of a slot's ring. */
export const ringRadius = (slot: Slot): number => DIAL.outerRing - (slot - 1) * DIAL.ringWidth;

/** Where the hour hand points, in degrees clockwise from 12. */
export const handAngle = (instant: Instant, zone: Zone): number =>
  (clockMinute(instant, zone) / MINUTES_PER_DEGREE) % 360;

export const angleOf = ({ x, y }: Point): number => (Math.atan2(x, -y) * 180) / Math.PI;

export function pointAt(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}
