import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/frame/Dock';
import { InLanguage } from '@/components/frame/InLanguage';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={({ state, navigation }) => (
        <InLanguage>
          <Dock current={state.routes[state.index]?.name} navigate={navigation.navigate} />
        </InLanguage>
      )}
      screenLayout={(props) => <InLanguage>{props.children}</InLanguage>}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
