import type { BrowserContextOptions, LaunchOptions, ViewportSize } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Preloading the address bar's pop-ups costs most of a second for each new window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own, which keeps these from holding input back or calling home.
  'PaintHolding',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'Translate',
];

/** The installed Chromium, from `CHROMIUM` or the PATH, kept from calling home. */
export function chromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on the PATH, or set CHROMIUM to its path.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}

/** A browser context that passes for a phone in London. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

export interface SafeAreas {
  readonly top: number;
  readonly bottom: number;
}

export const NOTCH_AND_HOME_BAR = { top: 47, bottom: 34 };
const PLAIN_BARS = { top: 24, bottom: 20 };

/** What the system keeps of a screen this size. The smallest phones and tablets have no notch. */
export const safeAreasOf = ({ width }: ViewportSize): SafeAreas =>
  width >= 360 && width < 600 ? NOTCH_AND_HOME_BAR : PLAIN_BARS;
