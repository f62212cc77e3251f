import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './text/Text';

interface EmptyStateProps {
  readonly text: string;
  /** One-tap ways forward. */
  readonly children?: ReactNode;
}

export function EmptyState({ text, children }: EmptyStateProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-3 px-6 py-12`}>
      <Text color="soft" style={tw`text-center`}>
        {text}
      </Text>
      {children}
    </View>
  );
}
