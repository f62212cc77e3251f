import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogOutlet } from '@/components/DialogOutlet';
import { ToastOutlet } from '@/components/ToastOutlet';
import { TroubleScreen } from '@/components/TroubleScreen';
import { useCalmMotion } from '@/hooks/useCalmMotion';
import { useTheme } from '@/hooks/useTheme';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <TroubleScreen trouble="crash" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const { tw } = useTheme();
  // Screens rise like modals but stay cards, since a native modal would cover the toast.
  const animation = useCalmMotion() ? 'none' : 'slide_from_bottom';
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-page`}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation,
          animationDuration: 240,
          contentStyle: tw`bg-page`,
        }}
      />
      <ToastOutlet />
      <DialogOutlet />
    </GestureHandlerRootView>
  );
}
