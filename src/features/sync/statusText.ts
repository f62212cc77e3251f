import type { LocalClock } from '@/core/localClock';
import { fromIso, type Instant } from '@/core/time';
import { dotted, LOCALE, t, tCount } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import type { SyncLink, SyncStatus } from '@/state/sync/syncStores';

const figureText = (count: number): string => count.toLocaleString(LOCALE);

export const countText = (key: 'waiting' | 'refused' | 'unread', count: number): string =>
  tCount(`sync.${key}`, count, { figure: figureText(count) });

const progressText = ({ done, total }: NonNullable<SyncStatus['progress']>): string =>
  total
    ? t('sync.sending', { done: figureText(done), total: figureText(total) })
    : t('sync.receiving', { done: figureText(done) });

/** "Off", "On · Last synced 10:02" or "Unavailable – can’t reach the server, 3 changes waiting". */
export function syncStatusText(
  { syncEnabled, lastSyncAt, wasErased }: SyncLink,
  { problem, progress, waitingCount, refusedRows }: SyncStatus,
  now: Instant,
  local: LocalClock,
): string {
  if (!syncEnabled) return t(wasErased ? 'sync.erased' : 'sync.off');
  const waiting = waitingCount > 0 && countText('waiting', waitingCount);
  if (progress) return dotted(t('sync.on'), progressText(progress));
  if (problem) {
    const cause = [t(`sync.cause.${problem}`), waiting].filter(Boolean).join(', ');
    return t('sync.unavailable', { cause });
  }
  return dotted(
    t('sync.on'),
    lastSyncAt && t('sync.lastSynced', { time: timeAndDayText(fromIso(lastSyncAt), now, local) }),
    // Any other change is on its way, and would only flicker here.
    (!lastSyncAt || refusedRows.length > 0) && waiting,
  );
}
