import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { CategoriesButton } from '@/components/controls/CategoriesButton';
import { SettingsButton } from '@/components/controls/SettingsButton';
import type { RunningSession } from '@/domain/rows';
import { useDockHeight } from '@/hooks/useDockHeight';
import { ActiveTimer } from './ActiveTimer';

const ACTIONS = (
  <>
    <CategoriesButton />
    <SettingsButton />
  </>
);

/** What the Dial tab shows while a session runs. Under the timer's own screen it draws nothing. */
export function TimerTab({ session }: { readonly session: RunningSession }): ReactNode {
  const covered = useDockHeight({ hasPill: false });
  return useIsFocused() && <ActiveTimer session={session} actions={ACTIONS} covered={covered} />;
}
