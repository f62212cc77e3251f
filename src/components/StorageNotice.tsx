import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Notice } from './Notice';

/** Says so on every screen while a save is failing, or until damage has been acknowledged. */
export function StorageNotice(): ReactNode {
  const { tw } = useTheme();
  const { saving, hints, archive, isWhole } = useApp();
  const isFailing = useStore(saving, (state) => state.isFailing);
  const known = useStore(hints, (state) => state.knownDamage);
  const hasNewDamage = useStore(
    isWhole,
    (whole) => whole && archive.damaged.some((name) => !known.includes(name)),
  );
  if (!isFailing && !hasNewDamage) return null;

  const acknowledge = (): void => hints.setState({ knownDamage: archive.damaged });
  return (
    <View style={tw`px-4 py-1`}>
      {isFailing ? (
        <Notice tone="alarm" text={t('trouble.saving')} />
      ) : (
        <Notice
          tone="caution"
          text={t('trouble.damage')}
          action={{ label: t('common.gotIt'), run: acknowledge }}
        />
      )}
    </View>
  );
}
