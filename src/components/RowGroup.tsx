import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Card } from './Card';

/** One card of rows, with a line between each two. */
export function RowGroup({ children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`overflow-hidden p-0`} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && tw`border-t border-line`}>
            {row}
          </View>
        ))}
    </Card>
  );
}
