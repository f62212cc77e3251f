import { checkRows } from '@/domain/checkRows';
import { loadSchemas } from '@/domain/loadSchemas';
import { mergeRows } from '../mergeRows';
import { reconcile } from '../reconcile';
import { runSteps } from '../runSteps';
import type { SyncDevice } from './syncStores';

/** Shows what a pull or a restore has kept aside, once an update of the app can read it. */
export async function takeInUnreadRows(device: SyncDevice): Promise<void> {
  const { archive, link, status } = device;
  const unread = archive.unreadRows();
  if (unread.length === 0) return;
  await runSteps(device, loadSchemas());
  const { readable } = (await runSteps(device, checkRows(unread))).value;
  if (readable.length === 0) return;
  mergeRows(device, readable, { isFromServer: false });
  reconcile(device, link.getState().joining?.broughtIds);
  status.setState({ unreadCount: archive.unreadRows().length });
}
