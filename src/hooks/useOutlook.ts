import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Zone } from '@/core/calendar';
import type { Instant } from '@/core/time';
import { together } from '@/core/together';
import type { Records } from '@/domain/records';
import { zoneOf, type App } from '@/state/app';
import { useApp } from './useApp';

/** Reads the records as time passes, and renders only when the result shallowly changes. */
export function useOutlook<Reading>(
  read: (records: Records, now: Instant, zone: Zone) => Reading,
): Reading {
  const app = useApp();
  const select = useShallow(({ records, clock }: App) =>
    read(records.getState(), clock.getState().now, zoneOf(app)),
  );
  const subscribe = useCallback(
    (onChange: () => void) =>
      together(app.records.subscribe(onChange), app.clock.subscribe(onChange)),
    [app],
  );
  return useSyncExternalStore(subscribe, () => select(app));
}
