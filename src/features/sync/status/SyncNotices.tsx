import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { t } from '@/i18n/strings';
import { useSyncStatus } from '../useSync';

/** Owns up to the rows that sync could not carry, in either direction. */
export function SyncNotices(): ReactNode {
  const refusedCount = useSyncStatus((status) => status.refusedRows.length);
  const isKeyFull = useSyncStatus((status) => status.isKeyFull);
  const unreadCount = useSyncStatus((status) => status.unreadCount);
  return (
    <>
      {refusedCount > 0 && (
        <Notice
          tone="caution"
          text={t(isKeyFull ? 'sync.keyFull' : 'sync.refused', { count: refusedCount })}
        />
      )}
      {unreadCount > 0 && <Notice tone="action" text={t('sync.unread', { count: unreadCount })} />}
    </>
  );
}
