import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStorageTrouble } from '@/hooks/notices/useStorageTrouble';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { Notice } from '../Notice';
import { NoticeArea } from './NoticeArea';

/** Says so on every screen while a save is failing, or until damage has been acknowledged. */
export function StorageNotice(): ReactNode {
  const { hints, archive, sync } = useApp();
  const trouble = useStorageTrouble();
  if (!trouble) return null;

  const acknowledge = (): void => hints.setState({ knownDamage: archive.damaged });
  function openSync(): void {
    sync.link.setState({ wasDamaged: false });
    router.navigate('/settings/sync');
  }

  return (
    <NoticeArea>
      {trouble === 'saving' && <Notice tone="alarm" text={t('trouble.saving')} />}
      {trouble === 'damage' && (
        <Notice
          tone="caution"
          text={t('trouble.damage')}
          action={{ label: t('common.gotIt'), run: acknowledge }}
        />
      )}
      {trouble === 'syncDamage' && (
        <Notice
          tone="caution"
          text={t('trouble.syncDamage')}
          action={{ label: t('trouble.syncDamage.action'), run: openSync }}
        />
      )}
    </NoticeArea>
  );
}
