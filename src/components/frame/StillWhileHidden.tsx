import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { together } from '@/core/together';
import { useApp } from '@/hooks/useApp';
import { ShownStoresContext } from '@/hooks/useShownStores';
import type { Unsubscribe } from '@/services/services';

function follow<State>(source: StoreApi<State>, copy: StoreApi<State>): Unsubscribe {
  copy.setState(source.getState(), true);
  return source.subscribe((state) => copy.setState(state, true));
}

/** Gives a screen copies of the stores that follow only while it is in view, so a hidden one is free. */
export function StillWhileHidden({ children }: { readonly children: ReactNode }): ReactNode {
  const { data, clock } = useApp();
  const isFocused = useIsFocused();
  const [copies] = useState(() => ({
    data: createStore(data.getState),
    clock: createStore(clock.getState),
  }));

  useLayoutEffect(() => {
    if (isFocused) return together(follow(clock, copies.clock), follow(data, copies.data));
  }, [isFocused, data, clock, copies]);

  return <ShownStoresContext value={copies}>{children}</ShownStoresContext>;
}
