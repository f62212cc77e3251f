import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useCalmMotion } from '@/hooks/motion/useCalmMotion';
import { useTheme } from '@/hooks/useTheme';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const TRAVEL = 20;
const SLIDE_MS = 140;

interface ToggleProps {
  readonly label: string;
  /** Writes the label beside the switch, where it can be tapped too. */
  readonly showsLabel?: boolean;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** Drawn here, since the system's switch is too small a target and too faint when off. */
export function Toggle({ label, showsLabel, isOn, onChange }: ToggleProps): ReactNode {
  const { tw } = useTheme();
  const duration = useCalmMotion() ? 0 : SLIDE_MS;
  const toValue = isOn ? TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  const target = useRef(toValue);

  useEffect(() => {
    if (target.current === toValue) return;
    target.current = toValue;
    Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start();
  }, [translateX, toValue, duration]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      haptic="tick"
      onPress={() => onChange(!isOn)}
      style={tw`min-h-11 flex-row items-center gap-3 px-1`}
    >
      {showsLabel && <Text variant="row">{label}</Text>}
      <View style={tw.style('w-12.5 rounded-full p-0.75', isOn ? 'bg-action' : 'bg-edge')}>
        <Animated.View
          style={[tw`h-6 w-6 rounded-full bg-on-action`, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}
