import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/Dock';

export default function TabsLayout(): ReactNode {
  return <Tabs tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }} />;
}
