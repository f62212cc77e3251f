import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Zone } from '@/core/calendar';
import { rememberingLast, rememberingWeakly } from '@/core/remembering';
import { SECOND, type Instant, type Span } from '@/core/time';
import { together, type Unsubscribe } from '@/core/together';
import { daysAround } from '@/domain/partialData';
import type { SpanData } from '@/domain/userData';
import type { ClockStore } from '@/state/clockStore';
import { useApp } from './useApp';

export type Read<Reading> = (data: SpanData, now: Instant, zone: Zone) => Reading;

/** React asks several times for each render, and several components ask the same. */
const shared: <Reading>(read: Read<Reading>) => Read<Reading> = rememberingWeakly(rememberingLast);

/** A change sets the clock just before the data, which would have everything read twice. */
const onTick = (clock: ClockStore, listener: () => void): Unsubscribe =>
  clock.subscribe(({ now, local }, before) => {
    if (Math.floor(now / SECOND) !== Math.floor(before.now / SECOND) || local !== before.local)
      listener();
  });

/**
 * Reads a span's data as time passes, and renders only when the result shallowly changes. Undefined
 * while the span is loading. By default that is yesterday to tomorrow, which the launch loads.
 */
export function useDataNow<Reading>(read: Read<Reading>, span?: Span): Reading | undefined {
  const { data, clock } = useApp();
  const keepIfAlike = useShallow((reading: Reading | undefined) => reading);
  const subscribe = useCallback(
    (onChange: () => void) => together(data.subscribe(onChange), onTick(clock, onChange)),
    [data, clock],
  );
  return useSyncExternalStore(subscribe, () => {
    const { now, local } = clock.getState();
    const whole = data.getState().during(span ?? daysAround(now));
    return keepIfAlike(whole && shared(read)(whole, now, local.zone));
  });
}
