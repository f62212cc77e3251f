import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/frame/Dock';
import { OnceWhole } from '@/components/frame/OnceWhole';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <Dock {...props} />}
      screenLayout={(props) => <OnceWhole {...props} />}
      screenOptions={{ headerShown: false }}
    />
  );
}
