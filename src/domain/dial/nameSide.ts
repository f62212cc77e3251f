import { sum } from '@/core/numbers';
import { overlapOf } from '@/core/time';
import type { Slot } from '../limits';
import type { FaceArc } from './face';
import { degreesAlong, ringRadius, turnBetween } from './geometry';

export type NameSide = 'top' | 'bottom';

const BEARINGS = { top: 0, bottom: 180 };
/** The knob's radius, and a little air. */
const HAND_CLEARANCE = 17;

/** Short enough that the hand cannot touch a name at both 12 and 6 o'clock. */
export const WIDEST_NAME_DEGREES = 140;

/** How much of its ring a name takes. */
export interface NameSize {
  readonly slot: Slot;
  readonly degrees: number;
}

/** Where the rings' names stand: never under the hand, and else where fewer records lie. */
export function nameSide(
  names: readonly NameSize[],
  hand: number,
  arcs: readonly FaceArc[],
): NameSide {
  const isUnderHand = (side: NameSide): boolean =>
    names.some(
      ({ slot, degrees }) =>
        Math.abs(turnBetween(BEARINGS[side], hand)) <
        degrees / 2 + degreesAlong(ringRadius(slot), HAND_CLEARANCE),
    );

  function degreesCovered(side: NameSide, { kind, slot, from, degrees }: FaceArc): number {
    const name = names.find((each) => each.slot === slot);
    if (!name || kind === 'plan') return 0;
    const middle = turnBetween(BEARINGS[side], from + degrees / 2);
    return overlapOf(
      { start: middle - degrees / 2, end: middle + degrees / 2 },
      { start: -name.degrees / 2, end: name.degrees / 2 },
    );
  }
  const cover = (side: NameSide): number => sum(arcs.map((arc) => degreesCovered(side, arc)));

  if (isUnderHand('top')) return 'bottom';
  return isUnderHand('bottom') || cover('top') <= cover('bottom') ? 'top' : 'bottom';
}
