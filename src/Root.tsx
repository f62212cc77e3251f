import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppProvider } from '@/components/frame/AppProvider';
import { Themed } from '@/components/frame/Themed';
import { TroubleScreen } from '@/components/frame/TroubleScreen';
import { useLaunch } from '@/hooks/useLaunch';
import type { Services } from '@/services/services';
import { TYPEFACE_ASSETS } from '@/theme/typefaces';

const ROUTES = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { readonly services: Services }): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...TYPEFACE_ASSETS, ...Ionicons.font });
  const { launch, retry, skipUnreadable } = useLaunch(services, hasFonts || fontError !== null);

  useEffect(() => {
    if (launch) SplashScreen.hide();
  }, [launch]);

  if (!launch) return null;
  return launch.ok ? (
    <AppProvider app={launch.value}>
      <ExpoRoot context={ROUTES} />
    </AppProvider>
  ) : (
    <Themed appearance="system">
      <TroubleScreen trouble={launch.problem} onRetry={retry} onSkip={skipUnreadable} />
    </Themed>
  );
}
