import { PHONE } from '../../scripts/chromium';
import { createScratchDatabase } from '../server/scratchDatabase';
import { startServerProcess } from '../server/serverProcess';
import { AppDriver } from './AppDriver';
import { test as base, expect } from './fixtures';

/** Adds the real server, on a scratch database, and a second browser. */
export const test = base.extend<{ other: AppDriver }, { serverUrl: string }>({
  serverUrl: [
    async ({ siteUrl }, provide) => {
      const database = await createScratchDatabase();
      const server = await startServerProcess(database.url, { CORS_ORIGINS: siteUrl });
      await provide(server.url);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],
  other: async ({ browser, siteUrl }, provide) => {
    const context = await browser.newContext(PHONE);
    const other = new AppDriver(await context.newPage(), siteUrl);
    await provide(other);
    await context.close();
    expect(other.errors, 'errors on the second device').toEqual([]);
  },
});
