import { useStore } from 'zustand';
import { isTravelOffered } from '@/state/travel';
import { useApp } from './useApp';

export function useIsTravelOffered(): boolean {
  const app = useApp();
  const travel = useStore(app.hints, (hints) => hints.travel);
  return useStore(app.data, () => travel !== undefined && isTravelOffered(app));
}
