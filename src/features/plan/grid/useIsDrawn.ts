import { useDeferredValue } from 'react';
import { heightOf } from './geometry';
import type { GridScroller } from './gridScroller';

/** Whether to draw what lies between two minutes. What takes a scroll to reach follows the first frame. */
export function useIsDrawn(
  scroller: GridScroller,
): (minutes: { from: number; to: number }) => boolean {
  const isWhole = useDeferredValue(true, false);
  return ({ from, to }) => isWhole || scroller.shows(heightOf(from), heightOf(to));
}
