import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { requestIn } from '@/domain/outsideRequests';
import type { Services } from '@/services/services';

export const watchLinks: Services['watchLinks'] = (listener) => {
  function report(link: string | null): void {
    const request = link && requestIn(link);
    if (!request) return;
    // The last link stays readable, and would act again when the system remakes the screens.
    clearInitialURL();
    listener(request);
  }
  const subscription = addEventListener('url', ({ url }) => report(url));
  report(getLinkingURL());
  return () => subscription.remove();
};
