import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Zone } from '@/core/calendar';
import type { Instant } from '@/core/time';
import { together } from '@/core/together';
import type { UserData } from '@/domain/userData';
import type { ClockState } from '@/state/clockStore';
import { useApp } from './useApp';

/** Reads the data as time passes, and renders only when the result shallowly changes. */
export function useDataNow<Reading>(
  read: (data: UserData, now: Instant, zone: Zone) => Reading,
): Reading {
  const { data, clock } = useApp();
  const select = useShallow(({ now, local }: ClockState) => read(data.getState(), now, local.zone));
  const subscribe = useCallback(
    (onChange: () => void) => together(data.subscribe(onChange), clock.subscribe(onChange)),
    [data, clock],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getState()));
}
