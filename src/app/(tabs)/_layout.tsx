import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/frame/Dock';
import { RouteFrame } from '@/components/frame/RouteFrame';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <Dock {...props} />}
      screenLayout={(props) => <RouteFrame {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
