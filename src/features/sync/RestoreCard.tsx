import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { askBefore, tellIfLocked } from './keyQuestions';

/** The choice that a key left by an earlier install offers. */
export function RestoreCard({ onRestore }: { readonly onRestore: () => void }): ReactNode {
  const { tw } = useTheme();
  const { sync } = useApp();

  async function startFresh(): Promise<void> {
    if (await askBefore('fresh')) tellIfLocked(await sync.forgetKey());
  }

  return (
    <Card style={tw`gap-3`}>
      <View>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('sync.restore.greeting')}
        </Text>
        <Text variant="small">{t('sync.restore.text')}</Text>
      </View>
      <ButtonRow>
        <Button kind="quiet" label={t('sync.fresh.action')} onPress={startFresh} />
        <Button label={t('sync.restore.action')} onPress={onRestore} />
      </ButtonRow>
    </Card>
  );
}
