import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Zone } from '@/core/calendar';
import type { Instant, Span } from '@/core/time';
import { together } from '@/core/together';
import { daysAround } from '@/domain/partialData';
import type { SpanData } from '@/domain/userData';
import type { ClockState } from '@/state/clockStore';
import { useApp } from './useApp';

/**
 * Reads a span's data as time passes, and renders only when the result shallowly changes. Undefined
 * while the span is loading. By default that is yesterday to tomorrow, which the launch loads.
 */
export function useDataNow<Reading>(
  read: (data: SpanData, now: Instant, zone: Zone) => Reading,
  span?: Span,
): Reading | undefined {
  const { data, clock } = useApp();
  const select = useShallow(({ now, local }: ClockState) => {
    const whole = data.getState().during(span ?? daysAround(now));
    return whole && read(whole, now, local.zone);
  });
  const subscribe = useCallback(
    (onChange: () => void) => together(data.subscribe(onChange), clock.subscribe(onChange)),
    [data, clock],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getState()));
}
