import { together, type Unsubscribe } from '@/core/together';
import { setLanguage } from '@/i18n/strings';
import type { App } from '../app';
import { onReturnToForeground } from '../clockStore';

/** Undefined follows the device. The choice stays on this device. */
export const chooseLanguage = (app: App, language: string | undefined): void =>
  app.hints.setState({ language });

export function applyLanguage({ hints, services }: App): void {
  setLanguage(hints.getState().language, services.locales());
}

/** Android can change its language while the app waits in the background. */
export const followLanguage = (app: App): Unsubscribe =>
  together(
    onReturnToForeground(app.clock, () => applyLanguage(app)),
    app.hints.subscribe(({ language }, previous) => {
      if (language !== previous.language) applyLanguage(app);
    }),
  );
