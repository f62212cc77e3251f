import { router } from 'expo-router';

/** A screen opened by a link has nothing under it, and closes to the Dial. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const openTimer = (): void => router.navigate('/timer');

export const openRecord = (sessionId: string): void => router.navigate(`/session/${sessionId}`);
