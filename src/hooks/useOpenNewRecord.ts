import { useNavigationContainerRef } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { toIso, type Span } from '@/core/time';

export type OpenNewRecord = (facts: Partial<Span> & { readonly categoryId?: string }) => void;

/** Opens the form for a past session, which suggests whatever is left out. */
export function useOpenNewRecord(): OpenNewRecord {
  const navigation = useNavigationContainerRef();
  return ({ start, end, categoryId }) => {
    const params = {
      ...(start && { start: toIso(start) }),
      ...(end && { end: toIso(end) }),
      ...(categoryId && { category: categoryId }),
    };
    // `router` would write them into an address, wait a render, and read them back.
    navigation.dispatch(CommonActions.navigate('session/new', params));
  };
}
