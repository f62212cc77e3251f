import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { dotted, t } from '@/i18n/strings';
import { useStatusLine } from './status/useStatusLine';

export function SyncRow(): ReactNode {
  const { headline, detail, needsAttention } = useStatusLine();
  return (
    <ListRow
      icon="cloud-outline"
      title={t('sync.title')}
      detail={dotted(headline, detail)}
      detailColor={needsAttention ? 'caution' : undefined}
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}
