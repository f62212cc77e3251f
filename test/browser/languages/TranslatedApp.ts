import type { ViewportSize } from '@playwright/test';
import type { Language } from '@/i18n/languages';
import { NOTCH_AND_HOME_BAR } from '../../../scripts/chromium';
import { AppDriver, type Role } from '../AppDriver';
import { test as base, expect } from '../fixtures';
import { front } from '../front';
import { dictionaryOf } from './dictionary';
import { meaning, meaningEngine } from './meaning';

/** Takes English names, and finds them through the table of the language that the app is in. */
export class TranslatedApp extends AppDriver {
  override control(role: Role, name: string | RegExp) {
    return front(this.page)
      .getByRole(role)
      .and(this.page.locator(meaning(name)))
      .last();
  }

  override text(text: string | RegExp) {
    return this.page.locator(meaning(text)).filter({ visible: true });
  }

  override resize(viewport: ViewportSize) {
    return super.resize(viewport, NOTCH_AND_HOME_BAR);
  }

  /** Makes the next launch a first one, which costs far less than a new page. */
  async uninstall() {
    if (!this.isInstalled) return;
    this.isInstalled = false;
    await this.page.mouse.up();
    await this.page.context().clearPermissions();
    await this.page.evaluate('sessionStorage.isUninstalled = true');
  }
}

/** Runs in the page, before the app. */
function finishUninstalling() {
  if (!sessionStorage.isUninstalled) return;
  sessionStorage.clear();
  for (const store of ['sweephand', 'sweephand-secrets']) indexedDB.deleteDatabase(store);
}

export const test = base.extend<{ app: TranslatedApp; language: Language }, { engine: void }>({
  language: [undefined, { option: true }],
  locale: ({ language }, provide) => provide(`${language.code}-${language.region}`),
  engine: [
    async ({ playwright }, provide) => {
      await playwright.selectors.register('meaning', meaningEngine);
      await provide();
    },
    { scope: 'worker', auto: true },
  ],
  app: async ({ page, siteUrl, language }, provide) => {
    await page.addInitScript(`globalThis.dictionary = ${JSON.stringify(dictionaryOf(language))}`);
    await page.addInitScript(finishUninstalling);
    const app = new TranslatedApp(page, siteUrl);
    await provide(app);
    expect(app.errors, 'errors on the page').toEqual([]);
  },
});
