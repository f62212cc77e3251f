import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Text } from '@/components/text/Text';
import { keyGroups, writtenKey } from '@/domain/sync/syncKey';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { showToast } from '@/state/toastStore';

/** Character by character, or a screen reader would try to pronounce it. */
const spokenKey = (groups: readonly string[]): string =>
  groups.map((group) => [...group].join(' ')).join(', ');

/** The key stays out of sight until it is asked for. */
export function KeyPanel({ syncKey }: { readonly syncKey: string }): ReactNode {
  const { tw } = useTheme();
  const { clipboard } = useApp().services;
  const [isShown, setIsShown] = useState(false);
  const groups = keyGroups(syncKey);

  async function copy(): Promise<void> {
    const isCopied = await clipboard.copyText(writtenKey(syncKey)).catch(() => false);
    if (!isCopied) setIsShown(true);
    showToast({ text: t(isCopied ? 'sync.key.copied' : 'sync.key.notCopied') });
  }

  return (
    <View style={tw`gap-3 p-4`}>
      <Text variant="small">{t('sync.key.about')}</Text>
      {isShown && (
        <View
          accessible
          role="img"
          aria-label={spokenKey(groups)}
          style={tw`rounded-control bg-recess px-1 py-3`}
        >
          <Text
            variant="heading"
            weight="semibold"
            selectable
            style={tw`text-center tracking-[1px]`}
          >
            {[groups.slice(0, 4), groups.slice(4)].map((line) => line.join('\u2002')).join('\n')}
          </Text>
        </View>
      )}
      <ButtonRow>
        <Button
          kind="tinted"
          isCompact
          label={t(isShown ? 'sync.key.hide' : 'sync.key.show')}
          onPress={() => setIsShown(!isShown)}
        />
        <Button kind="tinted" isCompact label={t('sync.key.copy')} onPress={copy} />
      </ButtonRow>
    </View>
  );
}
