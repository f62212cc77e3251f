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
  isTap,
  TAP,
  tappedRing,
  type Sweep,
} from '@/domain/dial/sweep';
import type { Slot } from '@/domain/limits';

/** The finger has moved once it is this many points from where it came down. */
const STILL_WITHIN = 2;

/** The drag under way, or null. It is a store, so that a move renders only what shows it. */
export type SweepStore = StoreApi<Sweep | null>;

export const createSweepStore = (): SweepStore => createStore<Sweep | null>(() => null);

interface SweepHandlers {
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

  // Android starts a pan's translation anew as it activates, so the reach is measured from here.
  let down = { x: 0, y: 0, time: 0 };
  let reach = 0;

  function moveTo(touch: Point): Sweep | null {
    reach = Math.max(reach, Math.hypot(touch.x - down.x, touch.y - down.y));
    const sweep = store.getState();
    if (!sweep) return null;
    const moved = continueSweep(sweep, onDial(touch));
    if (moved.slot !== sweep.slot) handlers.onRingChange();
    store.setState(moved, true);
    return moved;
  }

  // A second finger cancels the drag, and must not count as a tap either.
  let hadSecondFinger = false;

  function tapAt(place: Point, touch: TapGestureHandlerEventPayload): void {
    const slot = tappedRing(onDial(place));
    if (slot && !hadSecondFinger)
      handlers.onTap(slot, { pageX: touch.absoluteX, pageY: touch.absoluteY });
  }

  const drag = Gesture.Pan()
    .withTestId('sweep')
    .runOnJS(true)
    .minDistance(STILL_WITHIN)
    .onBegin((touch) => {
      hadSecondFinger = false;
      down = { x: touch.x, y: touch.y, time: performance.now() };
      reach = 0;
      store.setState(isOnFace(onDial(touch)) ? beginSweep(onDial(touch)) : null, true);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      hadSecondFinger = numberOfTouches > 1;
      if (hadSecondFinger) store.setState(null);
    })
    .onUpdate(moveTo)
    // This also fires for a cancelled touch, with `isReleased` false.
    .onEnd((touch, isReleased) => {
      const sweep = isReleased && moveTo(touch);
      if (!sweep) return;
      const aim = aimOf(sweep);
      if (isTap(aim, reach, performance.now() - down.time)) tapAt(down, touch);
      else if (aim.durationMin) handlers.onRelease(aim.slot, aim.durationMin);
    })
    .onFinalize(() => store.setState(null));

  const tap = Gesture.Tap()
    .withTestId('ring-tap')
    .runOnJS(true)
    .maxDuration(TAP.longestMs)
    .maxDistance(STILL_WITHIN)
    .onEnd((touch, isReleased) => {
      if (isReleased) tapAt(touch, touch);
    });

  return Gesture.Race(drag, tap);
}
