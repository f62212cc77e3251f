import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { showToast } from '@/state/toastStore';
import { askBefore } from './keyQuestions';
import { useSyncStatus } from './useSync';

export function EraseButton(): ReactNode {
  const { sync } = useApp();
  const [isBusy, setIsBusy] = useState(false);
  const hasKey = useSyncStatus(({ key }) => key !== null);
  if (!hasKey) return null;

  async function erase(): Promise<void> {
    if (!(await askBefore('erase'))) return;
    setIsBusy(true);
    const problem = await sync.eraseServerCopy();
    setIsBusy(false);
    showToast({
      text: problem
        ? t('sync.erase.failed', { cause: t(`sync.cause.${problem}`) })
        : t('sync.erase.done'),
    });
  }

  return (
    <Button kind="destructive" label={t('sync.erase.action')} isBusy={isBusy} onPress={erase} />
  );
}
