import { eachSlice } from '@/core/steps';
import { runSteps } from '../runSteps';
import { countWaiting, type SyncDevice, type SyncLink } from './syncStores';

const ROWS_PER_STEP = 1000;

/**
 * Assumes that the server has nothing. The flags are saved before the mark is cleared, so after a
 * kill in between the server asks for this again.
 */
export async function startOver(device: SyncDevice, change?: Partial<SyncLink>): Promise<void> {
  const { archive, link, status } = device;
  const rows = archive.unreadRows().concat(archive.rows());
  const flagging = eachSlice(rows, (slice) => archive.flagPending(slice), ROWS_PER_STEP);
  await runSteps(device, flagging);
  link.setState({ mark: null, cursor: null, ...change });
  status.setState({ refusedRows: [] });
  countWaiting(device);
}
