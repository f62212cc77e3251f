import { router } from 'expo-router';
import { toIso, type Span } from '@/core/time';

/** A screen opened by a link has nothing under it, and closes to the Dial. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const openTimer = (): void => router.navigate('/timer');

export const openRecord = (sessionId: string): void => router.navigate(`/session/${sessionId}`);

/** The form for a past session, which suggests whatever is left out here. */
export function openNewRecord(facts: Partial<Span> & { readonly categoryId?: string }): void {
  const { start, end, categoryId } = facts;
  const params = {
    ...(start && { start: toIso(start) }),
    ...(end && { end: toIso(end) }),
    ...(categoryId && { category: categoryId }),
  };
  router.navigate({ pathname: '/session/new', params });
}
