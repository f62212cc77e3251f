import { createContext, use } from 'react';
import type { OpenApp } from '@/state/openApp';

export const AppContext = createContext<OpenApp | null>(null);

export function useApp(): OpenApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppProvider above it.');
  return app;
}
