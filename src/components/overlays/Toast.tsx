import { memo, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, useWindowDimensions } from 'react-native';
import { useEntrance } from '@/hooks/motion/useEntrance';
import { useTheme } from '@/hooks/useTheme';
import { spoken } from '@/i18n/phrase';
import { hideToast, type ToastMessage } from '@/state/toastStore';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

const TIME_TO_READ_MS = 4000;
const TIME_TO_ACT_MS = 7000;
/** With less room for the words, as with large text, the button goes under them. */
const NARROWEST_WORDS = 140;

export const Toast = memo(function Toast({
  message,
}: {
  readonly message: ToastMessage;
}): ReactNode {
  const { tw } = useTheme();
  const translateY = useEntrance(12, 0);
  const { text, action } = message;
  const flexBasis = NARROWEST_WORDS * useWindowDimensions().fontScale;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken(message.text));
    const timeout = setTimeout(hideToast, message.action ? TIME_TO_ACT_MS : TIME_TO_READ_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <Animated.View
      style={[
        tw`floating min-h-12 flex-row flex-wrap items-center justify-end content-center rounded-control bg-toast`,
        { transform: [{ translateY }] },
      ]}
    >
      <Text variant="row" color="on-toast" style={[tw`shrink grow px-4 py-2`, { flexBasis }]}>
        {text}
      </Text>
      {action && (
        <Touchable
          haptic="press"
          style={tw`min-h-12 justify-center px-4`}
          onPress={() => {
            hideToast();
            action.run();
          }}
        >
          <Text variant="row" weight="heavy" color="toast-action">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
});
