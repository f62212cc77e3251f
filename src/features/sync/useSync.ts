import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { addressInUse, type SyncLink, type SyncStatus } from '@/state/sync/syncStores';

export const useSyncLink = <Selection>(select: (link: SyncLink) => Selection): Selection =>
  useStore(useApp().sync.link, select);

export const useSyncStatus = <Selection>(select: (status: SyncStatus) => Selection): Selection =>
  useStore(useApp().sync.status, select);

export function useServerAddress(): string | null {
  const chosen = useSyncLink(({ address }) => address);
  return addressInUse(chosen, useApp().services);
}

/** Looks for a key that has outlived the records that it went with, as after a reinstall. */
export function useCanRestore(): boolean {
  const { sync } = useApp();
  useEffect(() => void sync.lookForKey(), [sync]);
  const isPaired = useSyncLink((link) => link.isPaired);
  return useSyncStatus(({ key, isChanging }) => key !== null && !isPaired && !isChanging);
}
