import { chromium, type Browser } from '@playwright/test';
import { AppDriver } from '@test/browser/AppDriver';
import { aRunningSession, at } from '@test/rows';
import { sampleRows } from '../dev/sampleRows';
import { serveExport } from '../dev/serveExport';
import { chromiumLaunchOptions, PHONE } from './chromium';

interface Scene {
  readonly path: string;
  readonly time?: string;
  readonly isRunning?: boolean;
  readonly isDark?: boolean;
  readonly act?: (app: AppDriver) => Promise<unknown>;
}

const SCENES: readonly Scene[] = [
  { path: '/', time: '14:35', act: (app) => app.holdSweep({ slot: 2, by: 45 }) },
  { path: '/timer', time: '16:02', isRunning: true, isDark: true },
  { path: '/history' },
  { path: '/plan' },
  { path: '/statistics?range=week&date=2027-01-01', isDark: true },
];

const history = sampleRows({ sessionCount: 600, now: at('14:10'), zone: PHONE.timezoneId });
const running = history.slice(0, 1).map((category) => aRunningSession(category, '14:15', '15:40'));

async function shoot(
  browser: Browser,
  url: string,
  { path, time = '14:15', isRunning, isDark, act }: Scene,
): Promise<string> {
  const page = await browser.newPage({
    ...PHONE,
    colorScheme: isDark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  const app = new AppDriver(page, url);
  await app.open(path, { time, rows: isRunning ? [...history, ...running] : history });
  await act?.(app);
  await page.waitForLoadState('networkidle');
  return (await page.screenshot()).toString('base64');
}

async function main(): Promise<void> {
  const site = await serveExport();
  const browser = await chromium.launch(chromiumLaunchOptions());
  const shots = await Promise.all(SCENES.map((scene) => shoot(browser, site.url, scene)));

  const sheet = await browser.newPage();
  await sheet.setContent(`
    <main style="display: inline-flex; gap: 20px; padding: 20px; background: #D5E3E1">
      ${shots.map((shot) => `<img style="border-radius: 24px" src="data:image/png;base64,${shot}">`).join('')}
    </main>`);
  await sheet.locator('main').screenshot({ path: 'docs/screens.png' });
  await browser.close();
  site.close();
}

void main();
