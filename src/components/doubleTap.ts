import type { NativeTouchEvent } from 'react-native';
import type { Instant } from '@/core/time';

const WINDOW_MS = 400;
const REACH = 20;

interface Tap extends Pick<NativeTouchEvent, 'pageX' | 'pageY'> {
  readonly controlId: string;
  readonly time: Instant;
  readonly absorbsDoubleTap?: boolean;
}

let previous: Tap | undefined;

/** Notes each tap, and tells whether it is the twin of one whose control has since gone. */
export function isStrayTwin(tap: Tap): boolean {
  const first = previous;
  previous = tap;
  return (
    first?.absorbsDoubleTap === true &&
    first.controlId !== tap.controlId &&
    Math.abs(tap.time - first.time) < WINDOW_MS &&
    Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < REACH
  );
}
