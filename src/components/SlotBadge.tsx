import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Slot } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './text/Text';

interface SlotBadgeProps {
  readonly slot: Slot | null;
  readonly size?: number;
}

/** A slot's colour with its digit, so that colour is never the only cue. */
export const SlotBadge = memo(function SlotBadge({ slot, size = 22 }: SlotBadgeProps): ReactNode {
  const { tw, slotColor } = useTheme();
  const { fill, onFill } = slotColor(slot);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color: onFill, fontSize: 7 + size / 4 }}
      >
        {slot ?? '?'}
      </Text>
    </View>
  );
});
