import type { ReactNode } from 'react';
import { KeptMounted } from '@/components/frame/KeptMounted';
import { DialScreen } from '@/features/dial/DialScreen';
import { FirstLaunchImport } from '@/features/export/FirstLaunchImport';
import { FirstLaunchSync } from '@/features/sync/FirstLaunchSync';
import { TimerTab } from '@/features/timer/TimerTab';
import { useIsIdle } from '@/hooks/useData';

// Made once, so that a start or a stop renders neither as a whole.
const TIMER = <TimerTab />;
const DIAL = (
  <DialScreen
    firstLaunchOffer={
      <>
        <FirstLaunchSync />
        <FirstLaunchImport />
      </>
    }
  />
);

export default function DialRoute(): ReactNode {
  const isIdle = useIsIdle();
  return (
    <>
      <KeptMounted isShown={!isIdle}>{TIMER}</KeptMounted>
      <KeptMounted isShown={isIdle}>{DIAL}</KeptMounted>
    </>
  );
}
