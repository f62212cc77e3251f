import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { askToDiscardChanges } from '@/flows/askToDiscardChanges';
import { goBack } from '@/flows/navigation';

/**
 * Asks before any way out drops unsaved changes: Close, Android's back or the iOS swipe. The
 * result runs a last step and, unless that returns false, leaves without asking, and only once.
 */
export function useLeaveGuard(hasChanges: boolean): (lastStep: () => boolean) => void {
  const navigation = useNavigation();
  const isDone = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDone.current || (await askToDiscardChanges())) navigation.dispatch(data.action);
  });

  return (lastStep) => {
    if (isDone.current || !lastStep()) return;
    isDone.current = true;
    // The router's own way back waits a render, in which the whole form would be drawn again.
    if (navigation.canGoBack()) navigation.goBack();
    else goBack();
  };
}
