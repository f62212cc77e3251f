import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { DialTabActions } from '@/components/controls/DialTabActions';
import { useData } from '@/hooks/useData';
import { useDockHeight } from '@/hooks/useDockHeight';
import { ActiveTimer } from './ActiveTimer';

/** What the Dial tab shows while a session runs. Under the timer's own screen it draws nothing. */
export function TimerTab(): ReactNode {
  const session = useData(({ sessions }) => sessions.running);
  const covered = useDockHeight({ hasPill: false });
  if (!useIsFocused() || !session) return null;
  return <ActiveTimer session={session} actions={<DialTabActions />} covered={covered} />;
}
