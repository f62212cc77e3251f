import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Point } from '@/domain/dial/geometry';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useTheme } from '@/hooks/useTheme';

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

interface TapAreaProps {
  readonly testID: string;
  readonly onTap: (point: Point) => void;
  readonly children: ReactNode;
}

function TapArea({ testID, onTap, children }: TapAreaProps): ReactNode {
  const { tw } = useTheme();
  const isAccidentalTap = useDoubleTapGuard();
  const tap = Gesture.Tap()
    .withTestId(testID)
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((touch, isReleased) => {
      if (isReleased && !isAccidentalTap({ pageX: touch.absoluteX, pageY: touch.absoluteY }))
        onTap(touch);
    });

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={tw`flex-1`}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Where a chart is drawn and tapped, once its width is known. */
export function ChartSurface({
  summary,
  height,
  testID,
  onTap,
  children: draw,
}: ChartSurfaceProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID={testID}
      style={{ height }}
      // A hidden tab has no width, and must not lose its drawing for that.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <TapArea testID={`${testID}-tap`} onTap={(point) => onTap?.(point, width)}>
          {draw(width)}
        </TapArea>
      )}
    </View>
  );
}
