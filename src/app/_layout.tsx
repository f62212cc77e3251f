import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { InLanguage } from '@/components/frame/InLanguage';
import { TroubleScreen } from '@/components/frame/TroubleScreen';
import { DialogOutlet } from '@/components/overlays/DialogOutlet';
import { ToastOutlet } from '@/components/overlays/ToastOutlet';
import { useCalmMotion } from '@/hooks/motion/useCalmMotion';
import { ScreenKeyContext, watchTransitions } from '@/hooks/motion/useHasSlidIn';
import { useOutsideRequests } from '@/hooks/useOutsideRequests';
import { useTheme } from '@/hooks/useTheme';
import { PALETTES } from '@/theme/palette';

/** The router paints behind the screens, which shows while one slides. */
const ROUTER_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

/** Screens rise like modals but stay cards, since a native modal would cover the toast. */
const entranceOf = (route: string): 'slide_from_right' | 'slide_from_bottom' =>
  /^(category|settings)\/(?!index)/.test(route) ? 'slide_from_right' : 'slide_from_bottom';

export { Loading as SuspenseFallback } from '@/components/Loading';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <TroubleScreen trouble="crash" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const { tw, scheme } = useTheme();
  const isCalm = useCalmMotion();
  useOutsideRequests();
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-page`}>
      <ThemeProvider value={ROUTER_THEMES[scheme]}>
        <Stack
          screenLayout={(props) => (
            <ScreenKeyContext value={props.route.key}>
              {props.route.name === '(tabs)' ? (
                props.children
              ) : (
                <InLanguage>{props.children}</InLanguage>
              )}
            </ScreenKeyContext>
          )}
          screenListeners={watchTransitions}
          screenOptions={({ route }) => ({
            headerShown: false,
            freezeOnBlur: true,
            animation: isCalm ? 'none' : entranceOf(route.name),
            animationDuration: 240,
          })}
        />
      </ThemeProvider>
      <ToastOutlet />
      <DialogOutlet />
    </GestureHandlerRootView>
  );
}
