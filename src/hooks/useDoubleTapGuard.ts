import { use, useCallback, useId } from 'react';
import { AppContext } from './useApp';

const WINDOW_MS = 350;
const REACH = 20;

/** A key or a screen reader presses at no place. */
interface Tap {
  readonly pageX?: number;
  readonly pageY?: number;
}

let previous: { controlId: string; time: number; pageX: number; pageY: number } | undefined;

/** Notes each tap, and tells whether it is a double tap's second half on what the first revealed. */
export function useDoubleTapGuard(): (tap?: Tap) => boolean {
  // The screen that reports a failed launch has no app.
  const clock = use(AppContext)?.services.clock;
  const controlId = useId();
  return useCallback(
    ({ pageX = NaN, pageY = NaN } = {}) => {
      const first = previous;
      previous = { controlId, time: clock?.tapTime() ?? NaN, pageX, pageY };
      return (
        first !== undefined &&
        first.controlId !== controlId &&
        Math.abs(previous.time - first.time) < WINDOW_MS &&
        Math.hypot(pageX - first.pageX, pageY - first.pageY) < REACH
      );
    },
    [clock, controlId],
  );
}
