import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useApp } from '@/hooks/useApp';
import { dotted, t } from '@/i18n/strings';
import { askBefore, tellIfLocked } from './keyQuestions';
import { statusWords } from './status/statusText';
import { useServerAddress, useSyncLink, useSyncStatus } from './useSync';

interface SyncControlsProps {
  readonly onJoin: () => void;
  readonly onNeedAddress: () => void;
}

export function SyncControls({ onJoin, onNeedAddress }: SyncControlsProps): ReactNode {
  const { sync, clock } = useApp();
  const address = useServerAddress();
  const isOn = useSyncLink((link) => link.syncEnabled);
  const isPaired = useSyncLink((link) => link.isPaired);
  const isKeyMissing = useSyncStatus(({ problem }) => problem === 'keyMissing');
  const isChanging = useSyncStatus((status) => status.isChanging);
  const [isSyncing, setIsSyncing] = useState(false);

  async function turnOn(): Promise<void> {
    if (address) tellIfLocked(await sync.turnOn());
    else onNeedAddress();
  }

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    await sync.syncNow();
    setIsSyncing(false);
    const { now, local } = clock.getState();
    const { headline, detail } = statusWords(
      sync.link.getState(),
      sync.status.getState(),
      now,
      local,
    );
    AccessibilityInfo.announceForAccessibility(dotted(headline, detail));
  }

  async function makeNewKey(): Promise<void> {
    if (await askBefore('newKey')) tellIfLocked(await sync.makeNewKey());
  }

  if (!isOn) {
    return (
      <ButtonRow>
        <Button label={t('sync.turnOn')} isBusy={isChanging} onPress={turnOn} />
        {!isPaired && <Button kind="tinted" label={t('sync.join.title')} onPress={onJoin} />}
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {isKeyMissing ? (
        <Button label={t('sync.join.enter')} onPress={onJoin} />
      ) : (
        <Button label={t('sync.now')} isBusy={isSyncing} onPress={syncNow} />
      )}
      {isKeyMissing && (
        <Button kind="tinted" label={t('sync.newKey.action')} onPress={makeNewKey} />
      )}
      <Button kind="quiet" label={t('sync.turnOff')} onPress={sync.turnOff} />
    </ButtonRow>
  );
}
