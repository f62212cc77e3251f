import type { ReactNode } from 'react';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/text/Text';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { spokenList, t } from '@/i18n/strings';
import { useLeftOutIds } from './useLeftOut';

/** Says that the figures below lack something, for as long as they do. */
export function LeftOutLine({ onChange }: { readonly onChange: () => void }): ReactNode {
  const { tw } = useTheme();
  const ids = useLeftOutIds();
  const leftOut = useData(({ categories }) => categories.all).filter(({ id }) => ids.includes(id));
  if (!leftOut[0]) return null;
  const text =
    leftOut.length === 1
      ? t('leftOut.named', { name: leftOut[0].name })
      : t('leftOut.counted', { count: leftOut.length });
  return (
    <Touchable
      aria-label={spokenList(text, t('leftOut.change'))}
      onPress={onChange}
      style={tw`mb-2 min-h-11 flex-row items-center gap-2 rounded-control bg-action-tint px-3 py-1`}
    >
      <Icon name="eye-off-outline" size={18} color="action" />
      <Text variant="row" weight="regular" style={tw`flex-1`}>
        {text}
      </Text>
      <Text variant="row" weight="bold" color="action">
        {t('leftOut.change')}
      </Text>
    </Touchable>
  );
}
