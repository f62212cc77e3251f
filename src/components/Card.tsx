import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { tw } = useTheme();
  return <View style={[tw`outlined rounded-card p-4`, style]} {...props} />;
}
