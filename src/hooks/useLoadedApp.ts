import { use } from 'react';
import { isLoaded, whenLoaded, type LoadedApp } from '@/state/loadData';
import { useApp } from './useApp';

/** For a form whose times can reach any record. It suspends its screen until all are loaded. */
export function useLoadedApp(): LoadedApp {
  const app = useApp();
  return isLoaded(app) ? app : use(whenLoaded(app));
}
