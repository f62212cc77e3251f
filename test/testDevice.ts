import type { UserData } from '@/domain/userData';
import type { Services } from '@/services/services';
import { isLoaded, type LoadedApp } from '@/state/loadData';
import { openApp, type OpenApp } from '@/state/openApp';
import { seedIfEmpty } from '../dev/seedIfEmpty';
import { MemoryStorage } from './memoryStorage';
import { openApps } from './openApps';
import { at } from './rows';
import { testServices } from './testServices';

export interface DeviceOptions {
  rows?: readonly unknown[];
  /** As `at` takes it. 10:00 by default. */
  time?: string;
  zone?: string;
  /** Real services, or spies, in place of the in-memory ones. */
  services?: Partial<Services>;
}

export type TestDevice = ReturnType<typeof testServices> & {
  app: LoadedApp & OpenApp;
  data(): UserData;
  setTime(time: string): void;
  /** Kills the app, with whatever it had not yet written, and opens it again. */
  relaunch(): Promise<TestDevice>;
};

async function launch(
  services: ReturnType<typeof testServices>,
  overrides?: Partial<Services>,
): Promise<TestDevice> {
  const opened = await openApp({ ...services, ...overrides });
  if (!opened.ok) throw new Error(`The app did not open: ${opened.problem}`);
  const app = opened.value;
  openApps.add(app);
  const problem = await app.load();
  if (!isLoaded(app)) throw new Error(`The app did not load: ${problem}`);
  const loaded: TestDevice['app'] = app;
  return {
    ...services,
    app,
    data: () => loaded.data.getState().all,
    setTime: (time) => void (services.clock.time = at(time)),
    relaunch() {
      app.close();
      openApps.delete(app);
      services.storage.writesUntilKill = 0;
      return launch(
        { ...services, storage: new MemoryStorage(services.storage.values) },
        overrides,
      );
    },
  };
}

/** An app on a copy of the storage, with only what the launch itself loads. */
export async function justLaunched({ values }: MemoryStorage): Promise<OpenApp> {
  const opened = await openApp({ ...testServices(), storage: new MemoryStorage(values) });
  if (!opened.ok) throw new Error(`The app did not open: ${opened.problem}`);
  openApps.add(opened.value);
  return opened.value;
}

/** The real stores and actions on in-memory services. */
export async function testDevice({
  rows,
  time = '10:00',
  zone = 'UTC',
  services: overrides,
}: DeviceOptions = {}) {
  const services = testServices();
  Object.assign(services.clock, { time: at(time), zone });
  if (rows) await seedIfEmpty(services.storage, rows);
  return launch(services, overrides);
}
