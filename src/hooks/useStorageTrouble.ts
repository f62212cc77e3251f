import { useStore } from 'zustand';
import { useApp } from './useApp';

/** A save that is failing, or damage that the user has not acknowledged. */
export function useStorageTrouble(): 'saving' | 'damage' | null {
  const { saving, hints, archive, isWhole } = useApp();
  const isFailing = useStore(saving, (state) => state.isFailing);
  const known = useStore(hints, (state) => state.knownDamage);
  const hasNewDamage = useStore(
    isWhole,
    (whole) => whole && archive.damaged.some((name) => !known.includes(name)),
  );
  return isFailing ? 'saving' : hasNewDamage ? 'damage' : null;
}
