import { useState, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/text/Text';
import { useCalmMotion } from '@/hooks/motion/useCalmMotion';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

/** In points. A flick deletes from half the distance, at `flick` points a second. */
const SWIPE = { slop: 12, deletes: 110, flick: 800 };
const SETTLE_MS = 160;

interface SwipeRowProps {
  readonly id: string;
  readonly label: string;
  readonly onPress: () => void;
  readonly onDelete: () => void;
  readonly style: ViewStyle;
  readonly children: ReactNode;
}

/** A row that a tap opens and a swipe to the left deletes. Screen readers get a Delete action. */
export function SwipeRow({
  id,
  label,
  onPress,
  onDelete,
  style,
  children,
}: SwipeRowProps): ReactNode {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const isCalm = useCalmMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiped, setIsSwiped] = useState(false);

  function settle(toValue: number, then: () => void): void {
    const duration = isCalm ? 0 : SETTLE_MS;
    Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start();
    // Never at once, so that the release which ends a swipe is not also taken for a tap.
    setTimeout(then, duration);
  }

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .runOnJS(true)
    .activeOffsetX(-SWIPE.slop)
    .failOffsetY([-SWIPE.slop, SWIPE.slop])
    .maxPointers(1)
    .onStart(() => setIsSwiped(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const needed = -velocityX > SWIPE.flick ? SWIPE.deletes / 2 : SWIPE.deletes;
      if (isReleased && -translationX >= needed) settle(-width, onDelete);
      else settle(0, () => setIsSwiped(false));
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={style}>
        {isSwiped && (
          <View
            aria-hidden
            style={tw`absolute inset-0 flex-row items-center justify-end gap-2 bg-alarm-tint px-4`}
          >
            <Icon name="trash-outline" color="alarm" />
            <Text weight="semibold" color="alarm">
              {t('common.delete')}
            </Text>
          </View>
        )}
        <Animated.View style={[tw`bg-card`, { transform: [{ translateX }] }]}>
          <Touchable
            aria-label={label}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete()
            }
            onPress={() => !isSwiped && onPress()}
            style={tw`flex-row gap-3 px-3.5 pb-3 pt-2.5`}
          >
            {children}
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
