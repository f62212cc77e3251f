import { inSlices } from '@/data/sync/inSlices';
import { countWaiting, type SyncDevice, type SyncLink } from './syncStores';

const ROWS_PER_SLICE = 1000;

/**
 * Assumes that the server has nothing. The flags are saved before the mark is cleared, so after a
 * kill in between the server asks for this again.
 */
export async function startOver(device: SyncDevice, change?: Partial<SyncLink>): Promise<void> {
  const { archive, link, status, services } = device;
  const rows = archive.unreadRows().concat(archive.rows());
  await inSlices(services.foreground, rows, ROWS_PER_SLICE, (slice) => archive.flagPending(slice));
  link.setState({ mark: null, cursor: null, ...change });
  status.setState({ refusedRows: [] });
  countWaiting(device);
}
