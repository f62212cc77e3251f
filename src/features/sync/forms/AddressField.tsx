import type { ReactNode } from 'react';
import { TextField } from '@/components/fields/TextField';
import { checkAddress, type AddressProblem } from '@/domain/sync/serverAddress';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { useServerAddress } from '../useSync';
import { useCheckedText, type CheckedText } from './useCheckedText';

type AddressDraft = CheckedText<AddressProblem | 'erased'>;

export function useAddressDraft(): AddressDraft {
  const { services } = useApp();
  return useCheckedText<AddressProblem | 'erased'>(useServerAddress() ?? '', (typed) =>
    checkAddress(typed, services),
  );
}

interface AddressFieldProps {
  readonly draft: AddressDraft;
  readonly autoFocus?: boolean;
  readonly onSubmit: () => void;
}

export function AddressField({ draft, autoFocus, onSubmit }: AddressFieldProps): ReactNode {
  return (
    <TextField
      label={t('sync.address.field')}
      aside={t('sync.address.rule')}
      placeholder={t('sync.address.example')}
      error={draft.problem && t(`sync.address.${draft.problem}`)}
      value={draft.text}
      onChangeText={draft.change}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
