import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dayOf } from '@/core/calendar';
import type { Day } from '@/core/days';
import type { LocalClock } from '@/core/localClock';
import { floorToMinute, type Instant } from '@/core/time';
import type { ClockState } from '@/state/clockStore';
import { useApp } from './useApp';

/** `read` runs each second, and the component renders only when its result shallowly changes. */
export const useClock = <Reading>(read: (now: Instant, local: LocalClock) => Reading): Reading =>
  useStore(
    useApp().clock,
    useShallow(({ now, local }: ClockState) => read(now, local)),
  );

export const useLocalClock = (): LocalClock => useClock((_, local) => local);

export const useToday = (): Day => useClock((now, { zone }) => dayOf(now, zone));

export const useThisMinute = (): Instant => useClock(floorToMinute);
