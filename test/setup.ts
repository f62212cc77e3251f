import fc from 'fast-check';
import { openApps } from './openApps';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });

afterEach(() => {
  openApps.forEach((app) => app.close());
  openApps.clear();
});
