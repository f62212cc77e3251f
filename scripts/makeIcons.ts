import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium';
import { PICTURES } from './icons/pictures';

async function drawPictures(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [file, { width, height, svg }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width, height });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `assets/${file}`, omitBackground: true });
    console.log(`assets/${file}`);
  }
  await browser.close();
}

void drawPictures();
