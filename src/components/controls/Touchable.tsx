import { use, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { AppContext } from '@/hooks/useApp';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { Haptic } from '@/services/services';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly haptic?: Haptic;
}

/** Anything that can be tapped. It dims while pressed, and is a button unless given a role. */
export function Touchable({
  onPress,
  style,
  haptic,
  disabled,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  // The screen that reports a failed launch has no app.
  const services = use(AppContext)?.services;
  const isAccidentalTap = useDoubleTapGuard();

  function press(event?: GestureResponderEvent): void {
    if (isAccidentalTap(event?.nativeEvent)) return;
    if (haptic) services?.playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }]}
      onPress={press}
      {...props}
    />
  );
}
