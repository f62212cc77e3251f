import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { askToDiscardChanges } from '@/flows/askToDiscardChanges';
import type { RecordFormState } from './useRecordForm';

/**
 * Asks before any way out drops unsaved changes: Close, Android's back or the iOS swipe. It is a
 * component, since the router renders whatever holds this hook a second time as it opens.
 */
export function LeaveGuard({ form }: { readonly form: RecordFormState }): ReactNode {
  const navigation = useNavigation();
  usePreventRemove(form.draft.hasChanges, async ({ data }) => {
    if (form.isDone() || (await askToDiscardChanges())) navigation.dispatch(data.action);
  });
  return null;
}
