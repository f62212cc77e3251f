import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { useTheme } from '@/hooks/useTheme';

/** At the usual text size. With larger text the tiles stack. */
const NARROWEST_TILE = 136;

/** A card for each figure, side by side. */
export function Tiles({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tile = [tw`shrink grow py-3 pr-1`, { flexBasis: NARROWEST_TILE * fontScale }];
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {Children.map(children, (figure) => figure && <Card style={tile}>{figure}</Card>)}
    </View>
  );
}
