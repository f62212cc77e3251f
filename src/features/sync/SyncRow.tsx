import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n/strings';
import { useStatusLine } from './useStatusLine';

export function SyncRow(): ReactNode {
  const { text, needsAttention } = useStatusLine();
  return (
    <ListRow
      icon="cloud-done-outline"
      title={t('sync.title')}
      detail={text}
      detailColor={needsAttention ? 'caution' : undefined}
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}
