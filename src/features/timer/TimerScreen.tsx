import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/controls/IconButton';
import { goBack } from '@/flows/navigation';
import { useIsIdle } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { ActiveTimer } from './ActiveTimer';

/** So that the toast after a switch covers no button. */
const TOAST_ROOM = 44;

/** The timer over the whole screen. It closes once no session runs, whatever ended it. */
export function TimerScreen(): ReactNode {
  const isIdle = useIsIdle();
  const { bottom } = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      if (isIdle) goBack();
    }, [isIdle]),
  );

  const hide = <IconButton icon="chevron-down" label={t('timer.hide')} onPress={goBack} />;
  return !isIdle && <ActiveTimer actions={hide} covered={bottom + TOAST_ROOM} />;
}
