import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/frame/Dock';
import { InLanguage } from '@/components/frame/InLanguage';
import { RouteFrame } from '@/components/frame/RouteFrame';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => (
        <InLanguage>
          <Dock {...props} />
        </InLanguage>
      )}
      screenLayout={(props) => (
        <InLanguage>
          <RouteFrame {...props} />
        </InLanguage>
      )}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
