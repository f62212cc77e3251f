import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { askBefore, tellIfLocked } from './keyQuestions';
import { offerToErase } from './offerToErase';
import { useServerAddress, useSyncStatus } from './useSync';

/** What can be done with a key that an earlier install left behind. */
export function RestoreChoice({ onRestore }: { readonly onRestore: () => void }): ReactNode {
  const { sync } = useApp();
  const address = useServerAddress();
  const key = useSyncStatus((status) => status.key);

  async function startFresh(): Promise<void> {
    if (!(await askBefore('fresh'))) return;
    const forgotten = await sync.forgetKey();
    tellIfLocked(forgotten);
    if (forgotten.ok && address && key) await offerToErase(sync, [{ address, key }]);
  }

  // Restore comes first, since a small phone stacks them and shows only one without a scroll.
  return (
    <ButtonRow>
      <Button kind="tinted" isCompact label={t('sync.restore.action')} onPress={onRestore} />
      <Button kind="quiet" isCompact label={t('sync.fresh.action')} onPress={startFresh} />
    </ButtonRow>
  );
}
