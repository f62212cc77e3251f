import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { askBefore, tellIfLocked } from './keyQuestions';

/** What can be done with a key that an earlier install left behind. */
export function RestoreChoice({ onRestore }: { readonly onRestore: () => void }): ReactNode {
  const { sync } = useApp();

  async function startFresh(): Promise<void> {
    if (await askBefore('fresh')) tellIfLocked(await sync.forgetKey());
  }

  return (
    <ButtonRow>
      <Button kind="quiet" isCompact label={t('sync.fresh.action')} onPress={startFresh} />
      <Button kind="tinted" isCompact label={t('sync.restore.action')} onPress={onRestore} />
    </ButtonRow>
  );
}
