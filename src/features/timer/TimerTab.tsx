import type { ReactNode } from 'react';
import { DialTabActions } from '@/components/controls/DialTabActions';
import { useDockHeight } from '@/hooks/useDockHeight';
import { ActiveTimer } from './ActiveTimer';

/** What the Dial tab shows while a session runs. */
export function TimerTab(): ReactNode {
  return <ActiveTimer actions={<DialTabActions />} covered={useDockHeight({ hasPill: false })} />;
}
