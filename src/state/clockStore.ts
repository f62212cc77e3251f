import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { LocalClock } from '@/core/localClock';
import { SECOND, type Instant } from '@/core/time';
import type { Unsubscribe } from '@/core/together';
import type { Services } from '@/services/services';

export interface ClockState {
  /** For painting only, as it is up to a second old. Actions take the time from `app.now`. */
  readonly now: Instant;
  readonly local: LocalClock;
  readonly isInForeground: boolean;
}

export type ClockStore = StoreApi<ClockState>;

export const createClockStore = ({ clock, foreground }: Services): ClockStore =>
  createStore(() => ({
    now: clock.now(),
    local: clock.local(),
    isInForeground: foreground.isActive(),
  }));

/** The app's one ticker. It rests in the background, and reads the zone again on return. */
export function runClock(store: ClockStore, { clock, foreground }: Services): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    const now = clock.now();
    store.setState({ now });
    timeout = setTimeout(tick, SECOND - (now % SECOND));
  }

  function followForeground(): void {
    clearTimeout(timeout);
    const local = clock.local();
    const isInForeground = foreground.isActive();
    store.setState((state) => ({
      now: clock.now(),
      local: shallow(local, state.local) ? state.local : local,
      isInForeground,
    }));
    if (isInForeground) tick();
  }

  followForeground();
  const unsubscribe = foreground.subscribe(followForeground);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}

export const onReturnToForeground = (store: ClockStore, listener: () => void): Unsubscribe =>
  store.subscribe((state, previous) => {
    if (state.isInForeground && !previous.isInForeground) listener();
  });

/** An incoming call takes the foreground without always cancelling a touch. */
export const onLeaveForeground = (store: ClockStore, listener: () => void): Unsubscribe =>
  store.subscribe((state, previous) => {
    if (previous.isInForeground && !state.isInForeground) listener();
  });
