import { test as base, expect } from '@playwright/test';
import { serveExport } from '../../dev/serveExport';
import { AppDriver } from './AppDriver';

export const test = base.extend<{ app: AppDriver }, { siteUrl: string }>({
  siteUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serveExport();
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, siteUrl }, provide) => {
    const app = new AppDriver(page, siteUrl);
    await provide(app);
    expect(app.errors, 'errors on the page').toEqual([]);
  },
});

export { expect };
