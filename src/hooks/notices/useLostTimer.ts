import { useStore } from 'zustand';
import type { EndedSession } from '@/domain/sessions/session';
import { lostTimer } from '@/state/lostTimer';
import { useApp } from '../useApp';

export function useLostTimer(): EndedSession | undefined {
  const app = useApp();
  const id = useStore(app.hints, ({ lostTimerId }) => lostTimerId);
  return useStore(app.data, () => (id ? lostTimer(app) : undefined));
}
