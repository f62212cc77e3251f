import { useDeferredValue } from 'react';
import type { Day } from '@/core/days';
import { heightOf } from './geometry';
import type { GridScroller } from './gridScroller';

/** Whether to draw what lies between two minutes. What takes a scroll to reach follows a day's first frame. */
export function useIsDrawn(
  scroller: GridScroller,
  day: Day = '',
): (minutes: { from: number; to: number }) => boolean {
  const isWhole = useDeferredValue(day, null) === day;
  return ({ from, to }) => isWhole || scroller.shows(heightOf(from), heightOf(to));
}
