import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Slot } from '@/domain/limits';
import { RingSheet } from './RingSheet';
import { StartSheet } from './start/StartSheet';

interface OpenSheet {
  readonly categoryToStart?: string;
  readonly ringToChange?: Slot;
}

interface Sheets {
  /** A store, so that a sheet opens and closes without a render of the screen under it. */
  readonly open: StoreApi<OpenSheet>;
  readonly start: (categoryId: string) => void;
  readonly changeRing: (slot: Slot) => void;
  readonly close: () => void;
}

export function createSheets(): Sheets {
  const open = createStore<OpenSheet>(() => ({}));
  return {
    open,
    start: (categoryToStart) => open.setState({ categoryToStart }, true),
    changeRing: (ringToChange) => open.setState({ ringToChange }, true),
    close: () => open.setState(open.getInitialState(), true),
  };
}

export function DialSheets({ open, close }: Sheets): ReactNode {
  const { categoryToStart, ringToChange } = useStore(open);
  if (categoryToStart) return <StartSheet firstCategoryId={categoryToStart} onClose={close} />;
  return ringToChange && <RingSheet slot={ringToChange} onClose={close} />;
}
