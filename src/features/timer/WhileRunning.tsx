import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import type { RunningSession } from '@/domain/rows';
import { useData } from '@/hooks/useData';

interface WhileRunningProps {
  readonly children: (session: RunningSession) => ReactNode;
}

/** A part of the timer that shows the session. The frame around it outlasts each session. */
export function WhileRunning({ children }: WhileRunningProps): ReactNode {
  const session = useData(({ sessions }) => sessions.running);
  return useIsFocused() && session && children(session);
}
