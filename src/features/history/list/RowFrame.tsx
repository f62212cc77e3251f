import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** The rows of a day join up into one card, which the first opens and the last closes. */
export interface RowPlace {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export function RowFrame({
  isFirst,
  isLast,
  children,
}: RowPlace & { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'overflow-hidden border-l-[1.5px] border-r-[1.5px] border-line bg-card',
        isFirst ? 'rounded-t-card border-t-[1.5px]' : 'border-t',
        isLast && 'rounded-b-card border-b-[1.5px]',
      )}
    >
      {children}
    </View>
  );
}
