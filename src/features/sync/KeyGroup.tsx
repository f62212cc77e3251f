import { useDeferredValue, type ReactNode } from 'react';
import { GroupLabel } from '@/components/GroupLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { t } from '@/i18n/strings';
import { Fingerprint } from './Fingerprint';
import { KeyPanel } from './KeyPanel';
import { useSyncLink, useSyncStatus } from './useSync';

export function KeyGroup({ onJoin }: { readonly onJoin: () => void }): ReactNode {
  const key = useSyncStatus((status) => status.key);
  const isKeyMissing = useSyncStatus(({ problem }) => problem === 'keyMissing');
  // Pairing redraws the rest of the page too, so this follows in a task of its own.
  const isPaired = useDeferredValue(useSyncLink((link) => link.isPaired));
  if (!isPaired || isKeyMissing) return null;
  return (
    <>
      <GroupLabel title={t('sync.key.title')} />
      <RowGroup>
        {key ? <KeyPanel key={key} syncKey={key} /> : null}
        <ListRow icon="key-outline" title={t('sync.join.another')} onPress={onJoin} />
      </RowGroup>
      {key ? <Fingerprint key={key} syncKey={key} /> : null}
    </>
  );
}
