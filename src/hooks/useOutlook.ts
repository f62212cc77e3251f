import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Zone } from '@/core/calendar';
import type { Instant } from '@/core/time';
import { together } from '@/core/together';
import type { Records } from '@/domain/records';
import type { ClockState } from '@/state/clockStore';
import { useShownStores } from './useShownStores';

/** Reads the records as time passes, and renders only when the result shallowly changes. */
export function useOutlook<Reading>(
  read: (records: Records, now: Instant, zone: Zone) => Reading,
): Reading {
  const { records, clock } = useShownStores();
  const select = useShallow(({ now, local }: ClockState) =>
    read(records.getState(), now, local.zone),
  );
  const subscribe = useCallback(
    (onChange: () => void) => together(records.subscribe(onChange), clock.subscribe(onChange)),
    [records, clock],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getState()));
}
