import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/frame/Dock';
import { InLanguage } from '@/components/frame/InLanguage';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => (
        <InLanguage>
          <Dock {...props} />
        </InLanguage>
      )}
      screenLayout={(props) => <InLanguage>{props.children}</InLanguage>}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
