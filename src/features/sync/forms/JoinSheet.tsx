import { memo, useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/fields/FieldError';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { KEY_LENGTH } from '@/domain/sync/protocol';
import { checkKey, tidyKey, writtenKey } from '@/domain/sync/syncKey';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import type { JoinProblem } from '@/state/sync/pairing';
import { askBefore } from '../keyQuestions';
import { offerToErase } from '../offerToErase';
import { useSyncStatus } from '../useSync';
import { AddressField, useAddressDraft } from './AddressField';
import { useCheckedText } from './useCheckedText';

interface JoinSheetProps {
  /** Restoring needs the form too: a key outlives a reinstall, but its server's address does not. */
  readonly purpose: 'join' | 'restore';
  readonly onClose: () => void;
}

function problemText(problem: JoinProblem): string {
  if (problem === 'keyLocked') return t('sync.keyLocked');
  if (problem === 'erased') return t('sync.join.erased');
  return t('sync.join.failed', { cause: t(`sync.cause.${problem}`) });
}

export const JoinSheet = memo(function JoinSheet({ purpose, onClose }: JoinSheetProps): ReactNode {
  const { sync } = useApp();
  const isRestoring = purpose === 'restore';
  const keyToRestore = useSyncStatus(({ key }) => isRestoring && key);
  const keyDraft = useCheckedText(keyToRestore ? writtenKey(keyToRestore) : '', checkKey);
  const addressDraft = useAddressDraft();
  const [isJoining, setIsJoining] = useState(false);
  const [refusal, setRefusal] = useState<{ typed: string; problem: JoinProblem }>();
  const typed = `${keyDraft.text} ${addressDraft.text}`;

  async function join(): Promise<void> {
    const [key, address] = [keyDraft.submit(), addressDraft.submit()];
    if (!key || !address || isJoining) return;
    const heldKey = sync.status.getState().key;
    if (heldKey && heldKey !== key && !(await askBefore('replace'))) return;
    const left = sync.serverCopies().filter((copy) => copy.key !== key || copy.address !== address);
    setRefusal(undefined);
    setIsJoining(true);
    const joined = await sync.join(address, key);
    if (!joined.ok) {
      setIsJoining(false);
      return setRefusal({ typed, problem: joined.problem });
    }
    await offerToErase(sync, left);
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
          <FieldError text={refusal?.typed === typed ? problemText(refusal.problem) : undefined} />
          <Button label={t(`sync.${purpose}.confirm`)} isBusy={isJoining} onPress={join} />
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
});
