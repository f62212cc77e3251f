import { checkRows, type CheckedRows } from '@/data/sync/checkRows';
import type { SyncFailure } from '@/data/sync/replies';
import type { SyncApi } from '@/data/sync/syncApi';
import type { Row } from '@/domain/rows';
import { mergeRows } from '../mergeRows';
import { countWaiting, type SyncDevice } from './syncStores';

function noteBrought({ link }: SyncDevice, rows: readonly Row[]): void {
  const { joining } = link.getState();
  const ids = rows.filter(({ kind }) => kind === 'category').map(({ id }) => id);
  if (joining && ids.length > 0)
    link.setState({ joining: { broughtIds: [...joining.broughtIds, ...ids] } });
}

function receive(device: SyncDevice, { readable, unreadable }: CheckedRows): void {
  noteBrought(device, readable);
  device.archive.keepAside(unreadable);
  mergeRows(device, readable, { isFromServer: true });
  countWaiting(device);
}

/** A full disk never answers, and must not keep sync from being turned off. */
function savedOrAborted({ disk }: SyncDevice, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function end(): void {
      signal.removeEventListener('abort', end);
      resolve();
    }
    if (signal.aborted) return resolve();
    signal.addEventListener('abort', end);
    void disk.saved().then(end);
  });
}

/** Fetches and applies every page. Each is saved as its mark, then its rows, then its cursor. */
export async function pullAll(
  device: SyncDevice,
  api: SyncApi,
  signal: AbortSignal,
): Promise<SyncFailure | null> {
  const { link, status } = device;
  let coming = api.pull(link.getState().cursor, link.getState().mark);
  let done = 0;
  for (;;) {
    const reply = await coming;
    if (!reply.ok) return reply.problem;

    const { rows, next, more, mark = null } = reply.value;
    if (more && next === link.getState().cursor) return 'serverFault';
    // The next page travels while this one is applied, and this mark shows up a restore in between.
    if (more) coming = api.pull(next, mark);
    link.setState({ mark });
    receive(device, await checkRows(rows));
    link.setState({ cursor: next });
    if (!more) return null;

    // Or a quick network would pile the whole history up in front of a slow disk.
    await savedOrAborted(device, signal);
    done += rows.length;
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
  mergeRows(device, readable, { isFromServer: false });
}
