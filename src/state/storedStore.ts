import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Disk } from '@/data/disk';

/** A small store kept as one document. Its writes share the rows' queue, and so their order. */
export function createStoredStore<State extends object>(
  disk: Disk,
  name: string,
  defaults: State,
): StoreApi<State> {
  const store = createStore<State>(() => ({ ...defaults, ...disk.documents.get(name) }));
  store.subscribe((state, previous) => {
    if (!shallow(state, previous)) disk.write(name, state);
  });
  return store;
}
