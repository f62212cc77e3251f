import { EmptyState } from '@/components/EmptyState';
import { Themed } from '@/components/frame/Themed';
import { Root } from '@/Root';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { browserServices } from './browserServices';
import { sampleRows } from './sampleRows';
import { seedIfEmpty } from './seedIfEmpty';

declare global {
  /** Rows to load into an empty store, set by a test or a benchmark before the page runs. */
  var sweephandSeed: unknown[] | undefined;
}

const IS_SAMPLE = process.env.EXPO_PUBLIC_SAMPLE === '1';
const STORE_NAME = IS_SAMPLE ? 'sweephand-sample' : 'sweephand';

const services = browserServices(STORE_NAME);
const useStage = create<'starting' | 'openElsewhere' | 'ready'>(() => 'starting');

function seedRows(): unknown[] | undefined {
  if (!IS_SAMPLE) return globalThis.sweephandSeed;
  const { clock } = services;
  return sampleRows({ sessionCount: 600, now: clock.now(), zone: clock.local().zone });
}

/** Never resolves, so that this tab holds the lock until it closes. */
async function takeOverStore(): Promise<never> {
  const rows = seedRows();
  if (rows) await seedIfEmpty(services.storage, rows).catch(reportError);
  useStage.setState('ready');
  return new Promise(() => {});
}

// Two tabs would overwrite each other's chunks, so a second one waits for the first to close.
void navigator.locks.request(STORE_NAME, { ifAvailable: true }, (lock) => {
  if (lock) return takeOverStore();
  useStage.setState('openElsewhere');
  return navigator.locks.request(STORE_NAME, takeOverStore);
});

export function DevRoot(): ReactNode {
  const stage = useStage();
  if (stage === 'starting') return null;
  if (stage === 'ready') return <Root services={services} />;
  return (
    <Themed appearance="system">
      <EmptyState text="Sweephand is open in another tab. Close that one to go on here." />
    </Themed>
  );
}
