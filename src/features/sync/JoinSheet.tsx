import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/fields/FieldError';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { KEY_LENGTH } from '@/domain/sync/protocol';
import { checkAddress } from '@/domain/sync/serverAddress';
import { checkKey, tidyKey, writtenKey } from '@/domain/sync/syncKey';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { AddressField } from './AddressField';
import { askBefore } from './keyQuestions';
import { useCheckedText } from './useCheckedText';
import { useServerAddress, useSyncStatus } from './useSync';

interface JoinSheetProps {
  /** Restoring needs the form too: a key outlives a reinstall, but its server's address does not. */
  readonly purpose: 'join' | 'restore';
  readonly onClose: () => void;
}

export function JoinSheet({ purpose, onClose }: JoinSheetProps): ReactNode {
  const { sync } = useApp();
  const heldKey = useSyncStatus((status) => status.key);
  const isRestoring = purpose === 'restore';
  const keyDraft = useCheckedText(isRestoring && heldKey ? writtenKey(heldKey) : '', checkKey);
  const addressDraft = useCheckedText(useServerAddress() ?? '', checkAddress);
  const [stage, setStage] = useState<'typing' | 'joining' | 'keyLocked'>('typing');

  async function join(): Promise<void> {
    const [key, address] = [keyDraft.submit(), addressDraft.submit()];
    if (!key || !address) return;
    if (heldKey && heldKey !== key && !(await askBefore('replace'))) return;
    setStage('joining');
    if (!(await sync.join(address, key)).ok) return setStage('keyLocked');
    // The page behind has just been redrawn, which is enough for one task.
    setTimeout(onClose);
  }

  return (
    <Sheet
      title={t(`sync.${purpose}.title`)}
      hint={t(`sync.${purpose}.hint`)}
      hasUnsavedChanges={keyDraft.isChanged || addressDraft.isChanged}
      onClose={onClose}
      footer={
        <>
          <FieldError text={stage === 'keyLocked' ? t('sync.keyLocked') : undefined} />
          <Button
            label={t(`sync.${purpose}.confirm`)}
            isBusy={stage === 'joining'}
            onPress={join}
          />
        </>
      }
    >
      <TextField
        label={t('sync.key.field')}
        aside={`${tidyKey(keyDraft.text).length}/${KEY_LENGTH}`}
        error={keyDraft.problem && t(`sync.key.${keyDraft.problem}`)}
        value={keyDraft.text}
        onChangeText={keyDraft.change}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        autoFocus={!isRestoring}
        // A whole key is wider than a small phone.
        multiline
        numberOfLines={2}
        blurOnSubmit
        returnKeyType="done"
        onSubmitEditing={join}
      />
      <AddressField draft={addressDraft} onSubmit={join} />
      <Text variant="small">{t('sync.join.about')}</Text>
    </Sheet>
  );
}
