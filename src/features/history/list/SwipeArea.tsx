import { createContext, useState, type ReactNode } from 'react';
import { Animated, Dimensions, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useCalmMotion } from '@/hooks/motion/useCalmMotion';
import { useTheme } from '@/hooks/useTheme';

/** In points. A flick deletes from half the distance, at `flick` points a second. */
const SWIPE = { slop: 12, deletes: 110, flick: 800 };
const SETTLE_MS = 160;

interface TouchedRow {
  /** Where the finger came down. */
  readonly pageY: number;
  /** Called with how far the row is pulled aside, and with null once it is back in place. */
  readonly onPull: (translateX: Animated.Value | null) => void;
  readonly onDelete: () => void;
}

/** Notes the row that a touch begins on, or that there is none, and declines the touch itself. */
type NoteTouch = (row?: TouchedRow) => false;

export const NoteTouchContext = createContext<NoteTouch>(() => false);

function settle(translateX: Animated.Value, toValue: number, then: () => void): void {
  const duration = useCalmMotion.getState() ? 0 : SETTLE_MS;
  Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start();
  // Never at once, so that the release which ends a swipe is not also taken for a tap.
  setTimeout(then, duration);
}

function createSwipe(): { gesture: PanGesture; noteTouch: NoteTouch } {
  let touched: TouchedRow | undefined;
  let beganAtY = 0;
  let pulled: (TouchedRow & { translateX: Animated.Value }) | undefined;

  const gesture = Gesture.Pan()
    .withTestId('history-swipe')
    .runOnJS(true)
    .activeOffsetX(-SWIPE.slop)
    .failOffsetY([-SWIPE.slop, SWIPE.slop])
    .maxPointers(1)
    .onBegin(({ absoluteY }) => (beganAtY = absoluteY))
    .onStart(() => {
      // A busy phone reports all waiting touches first, so the last may be a later one elsewhere.
      const row = touched && Math.abs(touched.pageY - beganAtY) < SWIPE.slop ? touched : undefined;
      pulled = row && { ...row, translateX: new Animated.Value(0) };
      pulled?.onPull(pulled.translateX);
    })
    .onUpdate(({ translationX }) => pulled?.translateX.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      if (!pulled) return;
      const { translateX, onPull, onDelete } = pulled;
      const needed = -velocityX > SWIPE.flick ? SWIPE.deletes / 2 : SWIPE.deletes;
      if (isReleased && -translationX >= needed)
        settle(translateX, -Dimensions.get('window').width, onDelete);
      else settle(translateX, 0, () => onPull(null));
    })
    // A swipe whose touch goes unreported must not delete the row that was tapped before it.
    .onFinalize(() => (touched = undefined));

  function noteTouch(row?: TouchedRow): false {
    touched = row;
    return false;
  }

  return { gesture, noteTouch };
}

/** One gesture for all the `SwipeRow`s inside, since one for each slows opening and scrolling. */
export function SwipeArea({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const [{ gesture, noteTouch }] = useState(createSwipe);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={() => noteTouch()}
        style={tw`flex-1`}
      >
        <NoteTouchContext value={noteTouch}>{children}</NoteTouchContext>
      </View>
    </GestureDetector>
  );
}
