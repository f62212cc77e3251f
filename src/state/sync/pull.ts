import { checkRows, type CheckedRows } from '@/data/sync/checkRows';
import type { Setback } from '@/data/sync/replies';
import type { SyncApi } from '@/data/sync/syncApi';
import type { Row } from '@/domain/rows';
import { storeRows } from '../commit';
import { countWaiting, type SyncDevice } from './syncStores';

function storeNewer(device: SyncDevice, rows: readonly Row[], flags: { isPending: boolean }): void {
  const newer = rows.filter((row) => device.archive.isNewer(row));
  if (newer.length > 0) storeRows(device, newer, flags);
}

function noteBrought({ link }: SyncDevice, rows: readonly Row[]): void {
  const { joining } = link.getState();
  const ids = rows.filter(({ kind }) => kind === 'category').map(({ id }) => id);
  if (joining && ids.length > 0)
    link.setState({ joining: { broughtIds: [...joining.broughtIds, ...ids] } });
}

function receive(device: SyncDevice, { readable, unreadable }: CheckedRows): void {
  noteBrought(device, readable);
  // What the server turns out to have already need not be sent.
  device.archive.acknowledge(readable);
  device.archive.keepAside(unreadable);
  storeNewer(device, readable, { isPending: false });
  countWaiting(device);
}

/** Fetches and applies every page. Each is saved as its mark, then its rows, then its cursor. */
export async function pullAll(device: SyncDevice, api: SyncApi): Promise<Setback | null> {
  const { link, status, disk } = device;
  let done = 0;
  for (;;) {
    const { cursor, mark } = link.getState();
    const reply = await api.pull(cursor, mark);
    if (!reply.ok) return reply.problem;

    const page = reply.value;
    link.setState({ mark: page.mark ?? null });
    receive(device, await checkRows(page.rows));
    link.setState({ cursor: page.next });
    if (!page.more) return null;
    if (page.next === cursor) return 'serverFault';

    // Or a quick network would pile the whole history up in front of a slow disk.
    await disk.saved();
    done += page.rows.length;
    status.setState({ progress: { done } });
  }
}

/** Wins back what this device has pulled before and does not show. */
export async function recoverRows(device: SyncDevice): Promise<void> {
  const { archive, link } = device;
  const { refetchedDamage } = link.getState();
  if (archive.damaged.some((name) => !refetchedDamage.includes(name)))
    link.setState({ cursor: null, refetchedDamage: archive.damaged });

  // An update of the app may have made these readable.
  const { readable } = await checkRows(archive.unreadRows());
  storeNewer(device, readable, { isPending: true });
}
