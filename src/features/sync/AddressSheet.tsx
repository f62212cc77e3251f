import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { checkAddress } from '@/domain/sync/serverAddress';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { addressInUse } from '@/state/sync/syncStores';
import { AddressField } from './AddressField';
import { tellIfLocked } from './keyQuestions';
import { useCheckedText } from './useCheckedText';
import { useServerAddress } from './useSync';

interface AddressSheetProps {
  /** The address is all that turning on was waiting for. */
  readonly turnsOn: boolean;
  readonly onClose: () => void;
}

export function AddressSheet({ turnsOn, onClose }: AddressSheetProps): ReactNode {
  const { sync, services } = useApp();
  const draft = useCheckedText(useServerAddress() ?? '', checkAddress);
  const suggested = addressInUse(null, services);

  async function save(): Promise<void> {
    const address = draft.submit();
    if (!address) return;
    onClose();
    await sync.changeAddress(address);
    if (turnsOn) tellIfLocked(await sync.turnOn());
  }

  return (
    <Sheet
      title={t('sync.server.title')}
      hint={t('sync.address.hint')}
      hasUnsavedChanges={draft.isChanged}
      onClose={onClose}
      footer={<Button label={t(turnsOn ? 'sync.turnOn' : 'common.save')} onPress={save} />}
    >
      <AddressField draft={draft} autoFocus onSubmit={save} />
      {suggested && draft.text !== suggested ? (
        <Button
          kind="tinted"
          isCompact
          label={t('sync.address.useSuggested')}
          onPress={() => draft.change(suggested)}
        />
      ) : null}
    </Sheet>
  );
}
