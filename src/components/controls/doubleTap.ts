import type { NativeTouchEvent } from 'react-native';
import type { Instant } from '@/core/time';

const WINDOW_MS = 350;
const REACH = 20;

export interface Tap extends Pick<NativeTouchEvent, 'pageX' | 'pageY'> {
  readonly controlId: string;
  readonly time: Instant;
  /** A browser's own count of the clicks in a row. */
  readonly detail?: number;
}

let previous: Tap | undefined;

/** Notes each tap, and tells whether it is a double tap's second half on what the first revealed. */
export function isStrayTwin(tap: Tap): boolean {
  const first = previous;
  previous = tap;
  return (
    first !== undefined &&
    first.controlId !== tap.controlId &&
    (tap.detail ?? 2) > 1 &&
    Math.abs(tap.time - first.time) < WINDOW_MS &&
    Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < REACH
  );
}
