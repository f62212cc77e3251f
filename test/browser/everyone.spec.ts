import { PALETTES } from '@/theme/palette';
import { USER_TEXTS } from './everyone/awkwardRows';
import { loadAxe, seriousAxeFindings } from './everyone/axe';
import { underBars } from './everyone/bars';
import { tabOrderFaults } from './everyone/focus';
import { clippings, smallTargets } from './everyone/layout';
import { SCENES, stage } from './everyone/scenes';
import { unspokenDurations } from './everyone/speech';
import { expect, test } from './fixtures';
import { atRest } from './front';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 1024, height: 1366 };

const asRgb = (hex) => `rgb(${Buffer.from(hex.slice(1), 'hex').join(', ')})`;

test.use({ viewport: SMALL_PHONE, contextOptions: { reducedMotion: 'reduce' } });

for (const [name, scene] of Object.entries(SCENES)) {
  test(`everyone can see, hear and reach all of: ${name}`, async ({ app, page }) => {
    const faults = [];
    const note = (kind, found) => faults.push(...found.map((fault) => `${kind}: ${fault}`));
    async function inspect(theme, device) {
      await expect(page.locator('body')).toHaveCSS('background-color', asRgb(PALETTES[theme].page));
      await atRest(page);
      note(`small on a ${device}`, await smallTargets(page));
      note(`clipped on a ${device}`, await clippings(page, USER_TEXTS));
      note(`covered on a ${device}`, await underBars(page));
      note(`not in words on a ${device}`, await unspokenDurations(page));
      note(`axe in ${theme}`, await seriousAxeFindings(page));
    }

    await stage(app, scene);
    await loadAxe(page);
    await inspect('light', 'small phone');
    note('keyboard', await tabOrderFaults(page));
    const [, ...extraScreens] = await page.getByRole('main').allInnerTexts();
    note('a second screen is read out', extraScreens);

    await app.resize(TABLET);
    await page.emulateMedia({ colorScheme: 'dark' });
    await inspect('dark', 'tablet');
    expect(faults).toEqual([]);
  });
}
