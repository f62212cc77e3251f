import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { bestEffort } from '@/core/bestEffort';
import type { Appearance } from '@/domain/limits';
import { ThemeContext } from '@/hooks/useTheme';
import { THEMES } from '@/theme/themes';

interface ThemedProps {
  readonly appearance: Appearance;
  readonly children: ReactNode;
}

/** Themes its children, the status bar and the window behind them. */
export function Themed({ appearance, children }: ThemedProps): ReactNode {
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;

  useEffect(() => {
    void bestEffort(() => setBackgroundColorAsync(theme.colors.page));
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
