import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/fields/FieldError';
import { hostOf } from '@/domain/sync/serverAddress';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import type { SyncProblem } from '@/state/sync/syncStores';
import { showToast } from '@/state/toastStore';
import { askBefore } from './keyQuestions';
import { offerToErase } from './offerToErase';
import { useServerAddress, useSyncStatus } from './useSync';

export function EraseButton(): ReactNode {
  const { tw } = useTheme();
  const { sync } = useApp();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<SyncProblem | null>(null);
  const address = useServerAddress();
  const hasKey = useSyncStatus(({ key }) => key !== null);
  if (!hasKey || !address) return null;
  const host = hostOf(address);

  async function erase(): Promise<void> {
    if (!(await askBefore('erase'))) return;
    const others = sync.serverCopies().filter((copy) => copy.address !== address);
    setProblem(null);
    setIsBusy(true);
    const failure = await sync.eraseServerCopy();
    setIsBusy(false);
    if (failure) return setProblem(failure);
    showToast({ text: t('sync.copy.erased', { host }) });
    await offerToErase(sync, others);
  }

  // Not a toast: if the erase did go through, the next sync takes this away with the button.
  const problemText = problem && t('sync.erase.unconfirmed', { cause: t(`sync.cause.${problem}`) });
  return (
    <View style={tw`gap-2`}>
      <FieldError text={problemText ?? undefined} />
      <Button kind="destructive" label={t('sync.erase.action')} isBusy={isBusy} onPress={erase} />
    </View>
  );
}
