import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { DIAL } from '@/domain/dial/geometry';
import { useTheme } from '@/hooks/useTheme';

const VIEW_BOX = `${-DIAL.size / 2} ${-DIAL.size / 2} ${DIAL.size} ${DIAL.size}`;

/** A drawing in dial units that fills its square parent. Each layer repaints on its own. */
export function FaceLayer({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden pointerEvents="none" style={tw`absolute inset-0`}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}
