import type { NativeTouchEvent } from 'react-native';
import type { Instant } from '@/core/time';

const WINDOW_MS = 400;
const REACH = 20;

interface Tap extends Pick<NativeTouchEvent, 'pageX' | 'pageY'> {
  readonly time: Instant;
}

let guarded: Tap | null = null;

/** For a tap that changes the screen, whose twin would land on whatever comes next. */
export function guardAgainstTwin(tap: Tap): void {
  guarded = tap;
}

export const isUnwantedTwin = (tap: Tap): boolean =>
  guarded !== null &&
  Math.abs(tap.time - guarded.time) < WINDOW_MS &&
  Math.hypot(tap.pageX - guarded.pageX, tap.pageY - guarded.pageY) < REACH;
