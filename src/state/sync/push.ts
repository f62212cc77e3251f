import { ROWS_PER_STEP } from '@/core/steps';
import type { RowName } from '@/data/rowArchive';
import type { SyncFailure } from '@/data/sync/replies';
import type { SyncApi } from '@/data/sync/syncApi';
import type { Envelope } from '@/domain/envelope';
import { MAX_PUSH_ROWS } from '@/domain/sync/protocol';
import { nextTask } from '../runSteps';
import { BatchSize } from './batchSize';
import { countWaiting, type SyncDevice } from './syncStores';

function nextBatch({ archive, link, status }: SyncDevice, size: number): Envelope[] {
  const refusedRows = new Set(status.getState().refusedRows);
  // Sent before the join is complete, this device's categories would take the others' rings.
  const heldKind = link.getState().joining && 'category';
  const batch: Envelope[] = [];
  // Deletions go last: a phone lost after deleting a duplicate, with its twin unsent, leaves neither.
  const deletions: Envelope[] = [];
  for (const row of archive.pendingRows()) {
    if (row.kind !== heldKind && !refusedRows.has(row)) (row.deleted ? deletions : batch).push(row);
    if (batch.length === size) break;
  }
  // And a category's goes after its records', or another device would take it to be in use.
  return [...batch, ...deletions.reverse().slice(0, size - batch.length)];
}

const culpritAmong = (rows: readonly Envelope[], named?: RowName): Envelope | undefined =>
  rows.length === 1
    ? rows[0]
    : rows.find(({ kind, id }) => kind === named?.kind && id === named.id);

/** Makes what sends every pending row. It remembers how large a push the connection can carry. */
export function createPusher(device: SyncDevice): (api: SyncApi) => Promise<SyncFailure | null> {
  const { archive, link, status } = device;
  const size = new BatchSize(MAX_PUSH_ROWS);

  return async (api) => {
    let done = 0;
    for (;;) {
      // Writing out many rows is a task's work by itself.
      if (archive.pendingCount > ROWS_PER_STEP) await nextTask(device);
      const rows = nextBatch(device, size.rows);
      if (rows.length === 0) return null;
      const sentAt = device.now();
      const reply = await api.push(rows, link.getState().cursor, link.getState().mark);
      if (!reply.ok) {
        if (reply.problem === 'slow') size.halve(rows.length);
        return reply.problem;
      }

      const verdict = reply.value;
      if (!verdict.isStored) {
        const culprit = culpritAmong(rows, verdict.row);
        if (culprit)
          status.setState({
            refusedRows: [...status.getState().refusedRows, culprit],
            isKeyFull: verdict.isKeyFull,
          });
        // A full key refuses one new row at a time, and each refusal sends the whole batch again.
        size.halve(rows.length);
        continue;
      }

      // Saved before the flags are cleared: if the server is then restored from a backup, only
      // this mark shows that it has lost the rows.
      link.setState({ mark: verdict.mark });
      archive.acknowledge(rows);
      // Skips the device's own rows, or a first upload of ten years would be downloaded again.
      if (verdict.next) link.setState({ cursor: verdict.next });
      countWaiting(device);
      done += rows.length;
      if (rows.length < size.rows) continue;

      size.growIfQuick(device.now() - sentAt);
      status.setState({ progress: { done, total: done + archive.pendingCount } });
    }
  };
}
