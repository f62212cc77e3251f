import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useTheme } from '@/hooks/useTheme';

interface BackdropProps {
  readonly label: string;
  /** Called for a tap outside, Android's back and the Escape key. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** Dims the app, and keeps focus and the keyboard's room for what it holds. */
export function Backdrop({ label, onDismiss, children }: BackdropProps): ReactNode {
  const { tw } = useTheme();
  const isAccidentalTap = useDoubleTapGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View
        style={tw`absolute inset-0 bg-scrim`}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          if (!isAccidentalTap(nativeEvent)) onDismiss();
        }}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={onDismiss}
        style={tw`flex-1`}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
