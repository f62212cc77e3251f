import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';

/** Reports no scroll while it has no size, when it would wrongly seem to be back at its top. */
export function SizedScrollView({ onScroll, ...props }: ScrollViewProps): ReactNode {
  const { tw } = useTheme();
  const scrollPaddingBottom = useDockHeight();
  return (
    <ScrollView
      scrollEventThrottle={1}
      {...props}
      style={[props.style, tw.style({ scrollPaddingBottom })]}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}
