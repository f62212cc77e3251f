import { use, useState, type ReactNode } from 'react';
import { Animated, View, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { NoteTouchContext } from './SwipeArea';

interface SwipeRowProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly onDelete: () => void;
  readonly style: ViewStyle;
  readonly children: ReactNode;
}

/** A row that a tap opens and a swipe to the left deletes. Screen readers get a Delete action. */
export function SwipeRow({ label, onPress, onDelete, style, children }: SwipeRowProps): ReactNode {
  const { tw } = useTheme();
  const noteTouch = use(NoteTouchContext);
  const [translateX, onPull] = useState<Animated.Value | null>(null);
  const layout = tw`pb-3 pl-13.5 pr-3.5 pt-2.5`;

  return (
    <Touchable
      aria-label={label}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageY } }) =>
        !translateX && noteTouch({ pageY, onPull, onDelete })
      }
      onPress={() => !translateX && onPress()}
      style={[style, layout]}
    >
      {children}
      {/* What slides is a copy over the row, so that a row at rest needs no views for it. */}
      {translateX && (
        <View
          aria-hidden
          style={tw`absolute inset-0 flex-row items-center justify-end gap-2 bg-alarm-tint px-4`}
        >
          <Icon name="trash-outline" color="alarm" />
          <Text weight="semibold" color="alarm">
            {t('common.delete')}
          </Text>
          <Animated.View
            style={[tw`absolute inset-0 bg-card`, layout, { transform: [{ translateX }] }]}
          >
            {children}
          </Animated.View>
        </View>
      )}
    </Touchable>
  );
}
