import { useLayoutEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppContext } from '@/hooks/useApp';
import type { OpenApp } from '@/state/openApp';
import { Themed } from './Themed';

interface AppProviderProps {
  readonly app: OpenApp;
  readonly children: ReactNode;
}

/** Hands the screens their stores and the appearance that the user chose. */
export function AppProvider({ app, children }: AppProviderProps): ReactNode {
  const appearance = useStore(app.data, ({ settings }) => settings.appearance);

  useLayoutEffect(() => {
    app.services.applyAppearance(appearance);
  }, [app, appearance]);

  return (
    <AppContext value={app}>
      <Themed appearance={appearance}>{children}</Themed>
    </AppContext>
  );
}
