import { use } from 'react';
import type { App } from '@/state/app';
import { isLoaded, whenLoaded, type LoadedApp } from '@/state/loadData';
import { useApp } from './useApp';

/** React replays a render that has waited, and fails unless that calls `use` again. */
const waits = new WeakMap<App, Promise<LoadedApp>>();

/** For a form whose times can reach any record. It suspends its screen until all are loaded. */
export function useLoadedApp(): LoadedApp {
  const app = useApp();
  if (isLoaded(app) && !waits.has(app)) return app;
  const wait = waits.get(app) ?? whenLoaded(app);
  waits.set(app, wait);
  return use(wait);
}
