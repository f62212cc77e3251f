import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/controls/LinkButton';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { RestoreChoice } from './RestoreChoice';
import { useCanRestore, useSyncLink } from './useSync';

// The page hosts the form, since this component is gone as soon as a category arrives.
const open = (form: 'join' | 'restore'): void => router.navigate(`/settings/sync?form=${form}`);

/** The way from a first launch to records that exist already. */
export function FirstLaunchSync(): ReactNode {
  const { tw } = useTheme();
  const isPaired = useSyncLink((link) => link.isPaired);
  const canRestore = useCanRestore();
  if (isPaired) return null;
  if (!canRestore)
    return (
      <LinkButton
        isHalf
        icon="key-outline"
        label={t('sync.join.title')}
        onPress={() => open('join')}
      />
    );
  return (
    <View style={tw`w-full`}>
      <RestoreChoice onRestore={() => open('restore')} />
    </View>
  );
}
