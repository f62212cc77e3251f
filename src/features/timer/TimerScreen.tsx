import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/controls/IconButton';
import { goBack } from '@/flows/navigation';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { ActiveTimer } from './ActiveTimer';

/** So that the toast after a switch covers no button. */
const TOAST_ROOM = 44;

/** The timer over the whole screen. It closes once no session runs, whatever ended it. */
export function TimerScreen(): ReactNode {
  const session = useData(({ sessions }) => sessions.running);
  const { bottom } = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      if (!session) goBack();
    }, [session]),
  );

  const hide = <IconButton icon="chevron-down" label={t('timer.hide')} onPress={goBack} />;
  return session && <ActiveTimer session={session} actions={hide} covered={bottom + TOAST_ROOM} />;
}
