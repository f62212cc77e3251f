import { createContext, use } from 'react';
import type { App } from '@/state/app';
import { useApp } from './useApp';

export type ShownStores = Pick<App, 'data' | 'clock'>;

export const ShownStoresContext = createContext<ShownStores | null>(null);

/** What a component draws from: its screen's copy of the stores, or the app's own outside a screen. */
export function useShownStores(): ShownStores {
  const app = useApp();
  return use(ShownStoresContext) ?? app;
}
