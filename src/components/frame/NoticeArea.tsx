import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** Under a screen's title. With large text it scrolls, so its button and the screen stay in reach. */
export function NoticeArea({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <ScrollView style={tw`max-h-[25%] shrink-0 grow-0`} contentContainerStyle={tw`px-4 py-1`}>
      {children}
    </ScrollView>
  );
}
