import { FORMAT } from '@/data/migrations';
import { openApp } from '@/state/openApp';
import { stopSession } from '@test/timerSteps';
import { MemoryStorage } from '../memoryStorage';
import { settled } from '../settled';
import { rowsOn } from '../sync/household';
import { testDevice } from '../testDevice';
import { testServices } from '../testServices';
import released from './fixtures/deviceFormat1.json';

const formatOne = () => new MemoryStorage(Object.entries(released.storage));
const open = (storage: MemoryStorage) => testDevice({ services: { storage } });

/** The first run after the update: the launch, and a Stop that rewrites an old chunk. */
async function firstRun(writesUntilKill: number) {
  const storage = Object.assign(formatOne(), { writesUntilKill });
  const device = await open(storage);
  const before = rowsOn(device);
  stopSession(device.app);
  device.app.hints.setState({ hasDeclinedStarters: true });
  await settled();
  return { storage, states: [before, rowsOn(device)] };
}

test('a kill at any write of the first run after an update loses nothing', async () => {
  const writeCount = (await firstRun(Infinity)).storage.writes.length;
  expect(writeCount).toBeGreaterThan(2);
  for (let writes = 0; writes <= writeCount; writes++) {
    const { storage, states } = await firstRun(writes);
    const reopened = await open(new MemoryStorage(storage.values));
    const { archive, hints, sync } = reopened.app;
    expect(writes === writeCount ? states.slice(1) : states).toContainEqual(rowsOn(reopened));
    expect(rowsOn(reopened)).toHaveLength(266);
    expect([...archive.pendingRows()][0]).toMatchObject({ note: 'Not yet pushed' });
    expect(archive.damaged).toEqual([]);
    expect([hints.getState().hasSwept, sync.link.getState().syncEnabled]).toEqual([true, true]);
  }
});

test('the first write marks the store, so that format 1 no longer opens it', async () => {
  const { storage } = await firstRun(1);
  expect(JSON.parse(storage.values.get('sweephand/index')).format).toBe(FORMAT);
});

test.each(['index', 'hints', 'rows/category/0', 'rows/session/0'])(
  'a store whose %s is in a newer format is not touched',
  async (name) => {
    const storage = formatOne();
    storage.values.set(`sweephand/${name}`, JSON.stringify({ format: FORMAT + 1 }));
    const opened = await openApp({ ...testServices(), storage }, { skipsUnreadable: true });
    await settled();
    expect([opened, storage.writes]).toEqual([{ ok: false, problem: 'newerFormat' }, []]);
  },
);
