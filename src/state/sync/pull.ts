import { SECOND } from '@/core/time';
import type { SyncFailure } from '@/data/sync/replies';
import type { SyncApi } from '@/data/sync/syncApi';
import { checkRows, type CheckedRows } from '@/domain/checkRows';
import { MAX_PAGE_ROWS } from '@/domain/sync/protocol';
import { runSteps, savedOrAborted } from '../runSteps';
import { BatchSize } from './batchSize';
import { isScattered, receive } from './receive';
import type { SyncDevice } from './syncStores';

const LONG_PULL = { ms: 5 * SECOND, pages: 20 };
/** Scattered rows wait for the pages that fill their months, unless the line is slow. */
const GATHER_MS = 5 * SECOND;

/** `unfinished`: there is more to come, once any waiting changes have had their turn. */
export type PullEnd = SyncFailure | 'unfinished' | null;

type PageSource = Pick<SyncApi, 'pull'>;
type Puller = (api: PageSource, signal: AbortSignal) => Promise<PullEnd>;

/** Makes what fetches and applies pages. Each is saved as its mark, its rows, then its cursor. */
export function createPuller(device: SyncDevice): Puller {
  const { link, status, archive } = device;
  const size = new BatchSize(MAX_PAGE_ROWS);
  let receivedCount = 0;

  async function fetchPage(
    api: PageSource,
    since: string | null,
    mark: string | null,
  ): ReturnType<SyncApi['pull']> {
    const askedAt = device.now();
    const reply = await api.pull(since, mark, size.rows);
    if (!reply.ok && reply.problem === 'slow') size.halve();
    if (reply.ok && reply.value.more) size.growIfQuick(device.now() - askedAt);
    return reply;
  }

  return async (api, signal) => {
    const startedAt = device.now();
    let { cursor } = link.getState();
    let gathered: CheckedRows | undefined;
    let storedAt = startedAt;

    async function storeGathered(): Promise<void> {
      if (!gathered) return;
      await runSteps(device, receive(device, gathered));
      link.setState({ cursor });
      gathered = undefined;
      storedAt = device.now();
    }

    let coming = fetchPage(api, cursor, link.getState().mark);
    for (let pageCount = 1; ; pageCount++) {
      const reply = await coming;
      if (!reply.ok) return storeGathered().then(() => reply.problem);

      const { rows, next, more, mark = null } = reply.value;
      const hasRunLong = pageCount >= LONG_PULL.pages || device.now() - startedAt >= LONG_PULL.ms;
      const givesWay = hasRunLong && archive.pendingCount > 0;
      // The next page travels while this one is applied, and this mark shows up a restore in between.
      if (more && !givesWay) coming = fetchPage(api, next, mark);
      link.setState({ mark });
      gathered = (await runSteps(device, checkRows(rows, gathered))).value;
      cursor = next;
      const mayWait = more && !givesWay && device.now() - storedAt < GATHER_MS;
      if (!mayWait || !isScattered(gathered)) await storeGathered();
      receivedCount = more ? receivedCount + rows.length : 0;
      if (!more) return null;

      // Or a quick network would pile the whole history up in front of a slow disk.
      await savedOrAborted(device, signal);
      status.setState({ progress: { done: receivedCount } });
      if (givesWay) return 'unfinished';
    }
  };
}

/** Starts the pull over if this device has lost rows that it has not yet asked for again. */
export function refetchDamagedRows({ archive: { damaged }, link }: SyncDevice): void {
  const { refetchedDamage } = link.getState();
  if (damaged.some((name) => !refetchedDamage.includes(name)))
    link.setState({ cursor: null, refetchedDamage: damaged });
  // A chunk that reads again may fail again, with newer rows in it.
  else if (damaged.length < refetchedDamage.length) link.setState({ refetchedDamage: damaged });
}
