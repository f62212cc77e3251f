import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/Dock';
import { OnceWhole } from '@/components/OnceWhole';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <Dock {...props} />}
      screenLayout={(props) => <OnceWhole {...props} />}
      screenOptions={{ headerShown: false }}
    />
  );
}
