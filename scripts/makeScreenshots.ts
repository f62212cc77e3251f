import { chromium, type Browser } from '@playwright/test';
import { AppDriver } from '@test/browser/AppDriver';
import { atRest } from '@test/browser/front';
import { aRunningSession, at } from '@test/rows';
import { sampleRows } from '../dev/sampleRows';
import { serveExport } from '../dev/serveExport';
import { chromiumLaunchOptions, PHONE } from './chromium';

interface Scene {
  readonly path: string;
  /** A selector for what is drawn last. */
  readonly shows: string;
  readonly time?: string;
  readonly isRunning?: boolean;
  readonly isDark?: boolean;
  readonly act?: (app: AppDriver) => Promise<unknown>;
}

const SCENES: readonly Scene[] = [
  {
    path: '/',
    time: '14:35',
    act: (app) => app.holdSweep({ slot: 2, by: 45 }),
    shows: 'data-testid=likely-arc',
  },
  {
    path: '/timer',
    time: '15:52',
    isRunning: true,
    isDark: true,
    shows: 'data-testid=session-ring',
  },
  { path: '/history', shows: 'text=Yesterday' },
  { path: '/plan', shows: 'data-testid=record-bar' },
  { path: '/statistics?range=week&date=2027-01-01', isDark: true, shows: 'data-testid=lived' },
];

/** Crops most of the room that the screens keep for a phone's own bars. */
const SHOT_STYLE =
  'width: 390px; height: 770px; object-fit: none; object-position: 0 -41px; border-radius: 24px';

const history = sampleRows({ sessionCount: 600, now: at('14:10'), zone: PHONE.timezoneId });
const running = history.slice(0, 1).map((category) => aRunningSession(category, '14:15', '15:40'));

async function shoot(
  browser: Browser,
  url: string,
  { path, shows, time = '14:15', isRunning, isDark, act }: Scene,
): Promise<string> {
  const page = await browser.newPage({
    ...PHONE,
    colorScheme: isDark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  const app = new AppDriver(page, url);
  await app.open(path, { time, rows: isRunning ? [...history, ...running] : history });
  await act?.(app);
  await page.locator(shows).first().waitFor();
  await page.waitForLoadState('networkidle');
  await atRest(page);
  return (await page.screenshot()).toString('base64');
}

async function main(): Promise<void> {
  const site = await serveExport();
  const browser = await chromium.launch(chromiumLaunchOptions());
  const shots = await Promise.all(SCENES.map((scene) => shoot(browser, site.url, scene)));

  const sheet = await browser.newPage();
  await sheet.setContent(`
    <main style="display: inline-flex; gap: 20px; padding: 20px; background: #D5E3E1">
      ${shots.map((shot) => `<img style="${SHOT_STYLE}" src="data:image/png;base64,${shot}">`).join('')}
    </main>`);
  await sheet.locator('main').screenshot({ path: 'docs/screens.png' });
  await browser.close();
  site.close();
}

void main();
