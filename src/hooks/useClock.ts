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

// Most components use these. A selector that lasts spares each of their renders an effect.
const localOf = ({ local }: ClockState): LocalClock => local;
const todayOf = ({ now, local }: ClockState): Day => dayOf(now, local.zone);
const minuteOf = ({ now }: ClockState): Instant => floorToMinute(now);

export const useLocalClock = (): LocalClock => useStore(useApp().clock, localOf);

export const useToday = (): Day => useStore(useApp().clock, todayOf);

export const useThisMinute = (): Instant => useStore(useApp().clock, minuteOf);
