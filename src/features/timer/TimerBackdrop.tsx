import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

export const TimerBackdrop = memo(function TimerBackdrop(): ReactNode {
  const { tw, colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={tw`absolute inset-0`}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors['timer-top']} />
            <Stop offset={1} stopColor={colors['timer-bottom']} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
