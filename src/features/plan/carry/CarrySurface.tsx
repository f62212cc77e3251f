import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { onLeaveForeground } from '@/state/clockStore';
import { GRID_HEIGHT, GUTTER, type Grid } from '../grid/geometry';
import { itemTimeAt, type ItemTime } from '../itemTime';
import type { Carrier } from './carrier';
import { carryGesture } from './carryGesture';

const CLAIMED_EVENTS = ['touchmove', 'touchend', 'contextmenu'];

/**
 * On a phone, a gesture that begins takes its touch from the scroll view. A browser goes on to
 * scroll with that touch, and cancels the gesture, unless each of its events is claimed.
 */
function claimLiftingTouches(surface: unknown, carrier: Carrier): () => void {
  const target = surface as Partial<EventTarget> | null;
  const claim = (event: Event): void => {
    if (carrier.hasLifted && event.cancelable) event.preventDefault();
  };
  CLAIMED_EVENTS.forEach((type) => target?.addEventListener?.(type, claim, { passive: false }));
  return () => CLAIMED_EVENTS.forEach((type) => target?.removeEventListener?.(type, claim));
}

interface CarrySurfaceProps {
  readonly grid: Grid;
  readonly carrier: Carrier;
  readonly onDrop: (itemTime: ItemTime) => void;
  readonly children: ReactNode;
}

/** The columns' ground, where a long press picks an item up and any other touch scrolls. */
export function CarrySurface({ grid, carrier, onDrop, children }: CarrySurfaceProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const [hasMouse, setHasMouse] = useState(false);
  const claimTouches = useCallback(
    (surface: View | null) => claimLiftingTouches(surface, carrier),
    [carrier],
  );

  const gesture = useMemo(
    () =>
      carryGesture(carrier, {
        grid,
        hasMouse,
        itemTimeAt: (point) => itemTimeAt(app, grid, point),
        onDrop,
      }),
    [app, carrier, grid, hasMouse, onDrop],
  );

  useEffect(() => onLeaveForeground(app.clock, () => carrier.letGo()), [app, carrier]);

  // A drag does not outlive the columns that it began on.
  useEffect(() => () => void carrier.letGo(), [carrier, grid]);

  return (
    <View
      ref={claimTouches}
      style={{ marginLeft: GUTTER }}
      onPointerEnter={({ nativeEvent }) => setHasMouse(nativeEvent.pointerType === 'mouse')}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="plan-grid"
          collapsable={false}
          style={[tw`flex-row`, { height: GRID_HEIGHT }]}
        >
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
