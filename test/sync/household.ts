import { compareText } from '@/core/text';
import type { Envelope } from '@/domain/envelope';
import { aRecord, at } from '../rows';
import { testDevice, type DeviceOptions, type TestDevice } from '../testDevice';
import { Network, ONLINE, type Call, type Route } from './Network';

/** Long enough for any sync to end, and too short for a retry to begin. */
export const aMoment = () => jest.advanceTimersByTimeAsync(200);

export const seconds = (count: number) => jest.advanceTimersByTimeAsync(count * 1000);

export const inOrder = <Item extends Envelope>(rows: readonly Item[]) =>
  [...rows].sort((a, b) => compareText(a.id, b.id));

export const rowsOn = ({ app }: TestDevice) => inOrder(app.archive.rows());
export const linkOf = ({ app }: TestDevice) => app.sync.link.getState();
export const statusOf = ({ app }: TestDevice) => app.sync.status.getState();
export const keyOf = ({ secrets }: TestDevice) => secrets.values.get('sync.key') ?? '';
export const addressOf = ({ app }: TestDevice) => app.services.syncAddress ?? '';
export const hostOf = (device: TestDevice) => new URL(addressOf(device)).hostname;

export const manyRecords = (category: { id: string }, count: number) =>
  Array.from({ length: count }, (_, index) => {
    const start = at('2026-01-01T00:00Z') + index * 3_600_000;
    return aRecord(
      category,
      new Date(start).toISOString(),
      new Date(start + 600_000).toISOString(),
    );
  });

/** Lets an action, and the sync that follows it, run to their end. */
export async function done<Result>(action: Promise<Result>) {
  await aMoment();
  return action;
}

export async function syncInTurn(...devices: TestDevice[]) {
  for (const { app } of devices) await done(app.sync.syncNow());
}

export const join = (device: TestDevice, key: string) =>
  done(device.app.sync.join(addressOf(device), key));

/** Gives each test of a file fake timers, an empty server, and devices with a connection each. */
export function createHousehold() {
  let network: Network;
  const routes = new Map<string, Route>();

  beforeEach(() => {
    jest.useFakeTimers();
    routes.clear();
    network = new Network();
    network.route = (call) => (routes.get(call.host) ?? ONLINE)(call);
  });

  function device(options: DeviceOptions = {}) {
    const host = `via-${routes.size}.test`;
    routes.set(host, ONLINE);
    const services = { syncAddress: `https://${host}`, ...options.services };
    return testDevice({ ...options, services });
  }

  async function syncing(options?: DeviceOptions) {
    const first = await device(options);
    await done(first.app.sync.turnOn());
    return first;
  }

  return {
    get server() {
      return network.server;
    },
    device,
    syncing,
    async pair(first?: DeviceOptions, second?: DeviceOptions) {
      const [a, b] = [await syncing(first), await device(second)];
      await join(b, keyOf(a));
      await syncInTurn(a);
      return [a, b] as const;
    },
    connect: (connected: TestDevice, route: Route) => void routes.set(hostOf(connected), route),
    /** An address of no device's, such as `https://other-1.test`. */
    addressFor(route: Route) {
      const host = `other-${routes.size}.test`;
      routes.set(host, route);
      return `https://${host}`;
    },
    /** The calls made since this was last asked. */
    takeCalls: (name?: Call['name']) =>
      network.calls.splice(0).filter((call) => !name || call.name === name),
    rowsOnServer: (owner: TestDevice) => inOrder(network.server.rowsOf(keyOf(owner))),
  };
}
