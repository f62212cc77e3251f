import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { askToDiscardChanges } from '@/flows/askToDiscardChanges';
import type { RecordFormState } from './useRecordForm';

/**
 * Asks before any way out drops unsaved changes: Close, Android's back or the iOS swipe. It is a
 * component, since the hook makes the router render again, also for a form with nothing to lose.
 */
export function LeaveGuard({ isDone }: Pick<RecordFormState, 'isDone'>): ReactNode {
  const navigation = useNavigation();
  usePreventRemove(true, async ({ data }) => {
    if (isDone() || (await askToDiscardChanges())) navigation.dispatch(data.action);
  });
  return null;
}
