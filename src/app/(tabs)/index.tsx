import type { ReactNode } from 'react';
import { DialScreen } from '@/features/dial/DialScreen';
import { FirstLaunchImport } from '@/features/export/FirstLaunchImport';
import { FirstLaunchSync } from '@/features/sync/FirstLaunchSync';
import { TimerTab } from '@/features/timer/TimerTab';
import { useData } from '@/hooks/useData';

export default function DialRoute(): ReactNode {
  const running = useData(({ sessions }) => sessions.running);
  return running ? (
    <TimerTab session={running} />
  ) : (
    <DialScreen
      firstLaunchOffer={
        <>
          <FirstLaunchSync />
          <FirstLaunchImport />
        </>
      }
    />
  );
}
