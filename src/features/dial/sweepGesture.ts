import {
  Gesture,
  type ComposedGesture,
  type TapGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DIAL, type Point } from '@/domain/dial/geometry';
import {
  aimOf,
  beginSweep,
  continueSweep,
  isOnFace,
  tappedRing,
  type Sweep,
} from '@/domain/dial/sweep';
import type { Slot } from '@/domain/limits';

/** A drag begins past `farthest`. One that only rolls, and sets no length, was still a tap. */
const TAP = { longestMs: 500, farthest: 2, roll: 8 };

/** The drag under way, or null. It is a store, so that a move renders only what shows it. */
export type SweepStore = StoreApi<Sweep | null>;

export const createSweepStore = (): SweepStore => createStore<Sweep | null>(() => null);

export interface SweepHandlers {
  readonly onRingChange: () => void;
  readonly onRelease: (slot: Slot, durationMin: number) => void;
  readonly onTap: (slot: Slot, place: { pageX: number; pageY: number }) => void;
}

export function sweepGesture(
  store: SweepStore,
  size: number,
  handlers: SweepHandlers,
): ComposedGesture {
  const onDial = ({ x, y }: Point): Point => ({
    x: (x / size - 0.5) * DIAL.size,
    y: (y / size - 0.5) * DIAL.size,
  });

  function moveTo(touch: Point): Sweep | null {
    const sweep = store.getState();
    if (!sweep) return null;
    const moved = continueSweep(sweep, onDial(touch));
    if (moved.slot !== sweep.slot) handlers.onRingChange();
    store.setState(moved, true);
    return moved;
  }

  // A second finger cancels the drag, and must not count as a tap either.
  let hadSecondFinger = false;
  let reach = 0;

  function tapAt(touch: TapGestureHandlerEventPayload): void {
    const slot = tappedRing(onDial(touch));
    if (slot && !hadSecondFinger)
      handlers.onTap(slot, { pageX: touch.absoluteX, pageY: touch.absoluteY });
  }

  const drag = Gesture.Pan()
    .withTestId('sweep')
    .runOnJS(true)
    .minDistance(TAP.farthest)
    .onBegin((touch) => {
      hadSecondFinger = false;
      reach = 0;
      store.setState(isOnFace(onDial(touch)) ? beginSweep(onDial(touch)) : null, true);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      hadSecondFinger = numberOfTouches > 1;
      if (hadSecondFinger) store.setState(null);
    })
    .onUpdate((touch) => {
      reach = Math.max(reach, Math.hypot(touch.translationX, touch.translationY));
      moveTo(touch);
    })
    // This also fires for a cancelled touch, with `isReleased` false.
    .onEnd((touch, isReleased) => {
      const sweep = isReleased && moveTo(touch);
      if (!sweep) return;
      const { slot, durationMin } = aimOf(sweep);
      if (durationMin) handlers.onRelease(slot, durationMin);
      else if (reach <= TAP.roll) tapAt(touch);
    })
    .onFinalize(() => store.setState(null));

  const tap = Gesture.Tap()
    .withTestId('ring-tap')
    .runOnJS(true)
    .maxDuration(TAP.longestMs)
    .maxDistance(TAP.farthest)
    .onEnd((touch, isReleased) => {
      if (isReleased) tapAt(touch);
    });

  return Gesture.Race(drag, tap);
}
