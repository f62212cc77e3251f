import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { HOUR, MINUTE } from '@/core/time';
import { useThisMinute, useToday } from '@/hooks/useClock';
import type { GridScroller } from './gridScroller';

/** After an hour out of view, or a night, the grid shows the present again. It never moves in view. */
export function useReturnToNow(scroller: GridScroller, showsToday: boolean): void {
  const now = useThisMinute();
  const today = useToday();
  const seen = useRef({ now, today });
  useFocusEffect(
    useCallback(() => {
      const awayMs = now - seen.current.now;
      const isOutdated = awayMs >= HOUR || (awayMs > MINUTE && today !== seen.current.today);
      if (showsToday && isOutdated) scroller.focusOnNow();
      seen.current = { now, today };
    }, [scroller, showsToday, now, today]),
  );
}
