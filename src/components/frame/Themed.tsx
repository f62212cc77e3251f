import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { bestEffort } from '@/core/bestEffort';
import type { Appearance } from '@/domain/limits';
import { SchemeContext } from '@/hooks/useTheme';
import { PALETTES } from '@/theme/palette';

interface ThemedProps {
  readonly appearance: Appearance;
  readonly children: ReactNode;
}

/** Themes its children, the status bar and the window behind them. */
export function Themed({ appearance, children }: ThemedProps): ReactNode {
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  const scheme = isDark ? 'dark' : 'light';

  useEffect(() => {
    void bestEffort(() => setBackgroundColorAsync(PALETTES[scheme].page));
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
