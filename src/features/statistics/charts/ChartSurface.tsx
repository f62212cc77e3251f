import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Point } from '@/domain/dial/geometry';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

/** A finger that moves farther is scrolling. */
const TAP_SLOP = 10;

interface ChartSurfaceProps {
  /** What a screen reader says in place of the picture. */
  readonly summary: string;
  readonly height: number;
  readonly testID: string;
  readonly onTap?: (point: Point, width: number) => void;
  readonly children: (width: number) => ReactNode;
}

/** Where a chart is drawn, once its width is known, and tapped. */
export function ChartSurface({
  summary,
  height,
  testID,
  onTap,
  children: draw,
}: ChartSurfaceProps): ReactNode {
  const isAccidentalTap = useDoubleTapGuard();
  const [width, setWidth] = useState(0);
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .runOnJS(true)
    .enabled(width > 0)
    .maxDistance(TAP_SLOP)
    .onEnd((touch, isReleased) => {
      if (isReleased && !isAccidentalTap({ pageX: touch.absoluteX, pageY: touch.absoluteY }))
        onTap?.(touch, width);
    });

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={summary}
        testID={testID}
        style={{ height }}
        // A hidden tab has no width, and must not lose its drawing for that.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 && draw(width)}
      </View>
    </GestureDetector>
  );
}
