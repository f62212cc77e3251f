import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { onLeaveForeground } from '@/state/clockStore';
import { GRID_HEIGHT, GUTTER, type Grid } from '../grid/geometry';
import { itemTimeAt, type ItemTime } from '../itemTime';
import type { Carrier } from './carrier';
import { carryGesture } from './carryGesture';
import { HeldBlock } from './HeldBlock';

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
  // Nobody reaches for an item before it shows, so the first frame sets up no gestures.
  const isDrawn = useDeferredValue(true, false);

  const gesture = useMemo(() => {
    if (!isDrawn) return Gesture.Race();
    return carryGesture(carrier, {
      grid,
      hasMouse,
      setHasMouse,
      itemTimeAt: (point) => itemTimeAt(app, grid, point),
      onDrop,
    });
  }, [app, carrier, grid, hasMouse, isDrawn, onDrop]);

  useEffect(() => onLeaveForeground(app.clock, () => carrier.letGo()), [app, carrier]);

  // A drag does not outlive the columns that it began on.
  useEffect(() => () => void carrier.letGo(), [carrier, grid]);

  return (
    <View style={{ marginLeft: GUTTER }}>
      <GestureDetector gesture={gesture}>
        <View
          testID="plan-grid"
          collapsable={false}
          style={[tw`flex-row`, { height: GRID_HEIGHT }]}
        >
          {children}
          {isDrawn && <HeldBlock grid={grid} carrier={carrier} />}
        </View>
      </GestureDetector>
    </View>
  );
}
