import type { LocalClock } from '@/core/localClock';
import { fromIso, type Instant } from '@/core/time';
import { dotted, t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import type { SyncLink, SyncStatus } from '@/state/sync/syncStores';

const progressText = ({ done, total }: NonNullable<SyncStatus['progress']>): string =>
  total ? t('sync.sending', { done, total }) : t('sync.receiving', { done });

export interface StatusWords {
  /** "Off", "On" or "Unavailable – can’t reach the server, 3 changes waiting". */
  readonly headline: string;
  /** Such as "Last synced 10:02". */
  readonly detail?: string;
}

export function statusWords(
  { syncEnabled, lastSyncAt, wasErased }: SyncLink,
  { problem, progress, waitingCount, refusedRows }: SyncStatus,
  now: Instant,
  local: LocalClock,
): StatusWords {
  if (!syncEnabled) return { headline: t(wasErased ? 'sync.erased' : 'sync.off') };
  if (progress) return { headline: t('sync.on'), detail: progressText(progress) };
  const waiting = waitingCount > 0 && t('sync.waiting', { count: waitingCount });
  const lastSynced = lastSyncAt
    ? t('sync.lastSynced', { time: timeAndDayText(fromIso(lastSyncAt), now, local) })
    : undefined;
  if (problem) {
    const cause = t(`sync.cause.${problem}`);
    return {
      headline: t(waiting ? 'sync.unavailableAndWaiting' : 'sync.unavailable', {
        cause,
        count: waitingCount,
      }),
      detail: lastSynced,
    };
  }
  // Any other change is on its way, and would only flicker here.
  const isBehind = !lastSynced || refusedRows.length > 0;
  return {
    headline: t('sync.on'),
    detail: dotted(lastSynced, isBehind && waiting),
  };
}
