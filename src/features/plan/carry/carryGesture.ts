import {
  Gesture,
  PointerType,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import type { Point } from '@/domain/dial/geometry';
import type { Grid } from '../grid/geometry';
import type { ItemTime } from '../itemTime';
import type { Carrier } from './carrier';

const LONG_PRESS_MS = 300;
const MOUSE_SLOP = 5;

interface CarryOptions {
  readonly grid: Grid;
  /** A tablet's mouse does not scroll by dragging, so it need not wait for a long press. */
  readonly hasMouse: boolean;
  readonly setHasMouse: (hasMouse: boolean) => void;
  readonly itemTimeAt: (point: Point) => ItemTime | null;
  readonly onDrop: (itemTime: ItemTime) => void;
}

/** One gesture serves the whole grid, so a full week costs no more to set up than an empty one. */
export function carryGesture(
  carrier: Carrier,
  { grid, hasMouse, setHasMouse, itemTimeAt, onDrop }: CarryOptions,
): ComposedGesture {
  const notePointer = ({ pointerType }: { pointerType: PointerType }): void =>
    setHasMouse(pointerType === PointerType.MOUSE);

  const carrying = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin((touch) => {
        notePointer(touch);
        carrier.touch(touch);
      })
      .onStart(() => carrier.lift(grid, itemTimeAt))
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) carrier.letGo();
      })
      .onUpdate((touch) => carrier.follow(touch))
      // This also fires for a cancelled touch, with `isReleased` false.
      .onEnd((_, isReleased) => {
        const itemTime = carrier.letGo();
        if (itemTime && isReleased) onDrop(itemTime);
      });

  return Gesture.Simultaneous(
    Gesture.Hover().runOnJS(true).onBegin(notePointer),
    Gesture.Race(
      carrying().withTestId('plan-carry').activateAfterLongPress(LONG_PRESS_MS),
      carrying().enabled(hasMouse).minDistance(MOUSE_SLOP),
    ),
  );
}
