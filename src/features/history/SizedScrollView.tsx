import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Reports no scroll while it has no size, when it would wrongly seem to be back at its top. */
export function SizedScrollView({ onScroll, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      scrollEventThrottle={1}
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}
