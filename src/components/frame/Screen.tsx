import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLostTimer } from '@/hooks/notices/useLostTimer';
import { useTheme } from '@/hooks/useTheme';
import { WIDE_COLUMN_WIDTH } from '@/theme/themes';
import { LostTimerNotice } from './LostTimerNotice';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageNotice } from './StorageNotice';

interface ScreenProps extends ScreenHeaderProps {
  /** Drawn edge to edge, behind everything. */
  readonly backdrop?: ReactNode;
  /** Makes room for two panes side by side. */
  readonly isWide?: boolean;
  readonly children: ReactNode;
}

/** The frame of every screen: a centred column that is clear of the status bar and the keyboard. */
export function Screen({ backdrop, isWide, children, ...header }: ScreenProps): ReactNode {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const lostTimer = useLostTimer();
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-page`}>
      {backdrop}
      <View
        role="main"
        style={[tw`column flex-1`, { paddingTop: top }, isWide && { maxWidth: WIDE_COLUMN_WIDTH }]}
      >
        <ScreenHeader {...header} />
        <StorageNotice />
        {lostTimer && <LostTimerNotice session={lostTimer} />}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
