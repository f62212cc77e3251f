import { memo, useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { addressInUse } from '@/state/sync/syncStores';
import { tellIfLocked } from '../keyQuestions';
import { offerToErase } from '../offerToErase';
import { AddressField, useAddressDraft } from './AddressField';

interface AddressSheetProps {
  /** The address is all that turning on was waiting for. */
  readonly turnsOn: boolean;
  readonly onClose: () => void;
}

export const AddressSheet = memo(function AddressSheet({
  turnsOn,
  onClose,
}: AddressSheetProps): ReactNode {
  const { sync, services } = useApp();
  const draft = useAddressDraft();
  const suggested = addressInUse(null, services);
  const [isSaving, setIsSaving] = useState(false);

  async function save(): Promise<void> {
    const address = draft.submit();
    if (!address || isSaving) return;
    const left = sync.serverCopies().filter((copy) => copy.address !== address);
    setIsSaving(true);
    const moved = await sync.changeAddress(address);
    if (!moved.ok) {
      setIsSaving(false);
      return draft.refuse(moved.problem);
    }
    if (draft.isChanged) await offerToErase(sync, left);
    onClose();
    if (turnsOn) tellIfLocked(await sync.turnOn());
  }

  return (
    <Sheet
      title={t('sync.server.title')}
      hint={t('sync.address.hint')}
      hasUnsavedChanges={draft.isChanged}
      onClose={onClose}
      footer={
        <Button
          label={t(turnsOn ? 'sync.turnOn' : 'common.save')}
          isBusy={isSaving}
          onPress={save}
        />
      }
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
});
