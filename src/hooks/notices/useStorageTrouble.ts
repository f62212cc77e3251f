import { useStore } from 'zustand';
import { useApp } from '../useApp';
import { useAllData } from '../useDataDuring';

/** A save that is failing, or damage that the user has not acknowledged. */
export function useStorageTrouble(): 'saving' | 'damage' | 'syncDamage' | null {
  const { saving, hints, archive, sync } = useApp();
  const isFailing = useStore(saving, (state) => state.isFailing);
  const known = useStore(hints, (state) => state.knownDamage);
  const hasNewDamage = useAllData(() => archive.damaged.some((name) => !known.includes(name)));
  const hasLostSync = useStore(sync.link, (link) => link.wasDamaged);
  if (isFailing) return 'saving';
  return hasNewDamage ? 'damage' : hasLostSync ? 'syncDamage' : null;
}
