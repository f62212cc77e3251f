import type { ReactNode } from 'react';
import { DialScreen } from '@/features/dial/DialScreen';
import { UnderTimer } from '@/features/dial/UnderTimer';
import { FirstLaunchImport } from '@/features/export/FirstLaunchImport';
import { FirstLaunchSync } from '@/features/sync/FirstLaunchSync';
import { TimerTab } from '@/features/timer/TimerTab';

export default function DialRoute(): ReactNode {
  return (
    <>
      <TimerTab />
      <UnderTimer>
        <DialScreen
          firstLaunchOffer={
            <>
              <FirstLaunchSync />
              <FirstLaunchImport />
            </>
          }
        />
      </UnderTimer>
    </>
  );
}
