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

/** Null until the secret store has answered with a key. */
export function useHeldKey(): string | null {
  const { sync } = useApp();
  useEffect(() => void sync.lookForKey(), [sync]);
  return useSyncStatus(({ key }) => key);
}

/** Whether a key has outlived the records that it went with, as after a reinstall. */
export function useCanRestore(): boolean {
  const isPaired = useSyncLink((link) => link.isPaired);
  const isChanging = useSyncStatus((status) => status.isChanging);
  return useHeldKey() !== null && !isPaired && !isChanging;
}
