import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

interface ChipGroupProps {
  readonly label: string;
  readonly children: ReactNode;
}

/** Chips of which one is chosen. */
export function ChipGroup({ label, children }: ChipGroupProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
      {children}
    </View>
  );
}
