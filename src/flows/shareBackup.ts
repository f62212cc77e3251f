import { dayOf } from '@/core/calendar';
import { toIso } from '@/core/time';
import { inBackupOrder, writeBackup } from '@/domain/files/backup';
import { zoneOf, type App } from '@/state/app';
import { withAllData } from '@/state/loadData';
import { shareFile } from './shareFile';

/** Rows and nothing else, so neither the sync key nor the server's address can be in it. */
export async function shareBackup(app: App): Promise<void> {
  const { archive } = app;
  const rows = await withAllData(app, (data) =>
    inBackupOrder(archive.rows(), data).concat(archive.unreadRows()),
  );
  const now = app.now();
  const wasShared = await shareFile(app, {
    name: `sweephand-backup-${dayOf(now, zoneOf(app))}.jsonl`,
    kind: 'backup',
    write: (append) => writeBackup(rows, toIso(now), append),
    tryAgain: () => void shareBackup(app),
  });
  if (wasShared) app.hints.setState({ lastBackupAt: toIso(now) });
}
