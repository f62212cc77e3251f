import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { BackButton } from '@/components/controls/BackButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

const TOPICS = [
  { topic: 'device', icon: 'phone-portrait-outline' },
  { topic: 'outside', icon: 'notifications-outline' },
  { topic: 'sync', icon: 'cloud-outline' },
  { topic: 'server', icon: 'server-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { tw } = useTheme();
  return (
    <Screen title={t('settings.privacy')} leading={<BackButton />}>
      {/* It holds no control, so a keyboard can scroll it only if it takes the focus itself. */}
      <ScrollBody tabIndex={0} contentContainerStyle={tw`gap-3 pt-4`}>
        <Text style={tw`px-1`}>{t('privacy.intro')}</Text>
        {TOPICS.map(({ topic, icon }) => (
          <Card key={topic} style={tw`gap-2`}>
            <View style={tw`flex-row items-center gap-2`}>
              <Icon name={icon} color="action" />
              <Text weight="bold" role="heading" aria-level={2} style={tw`flex-1`}>
                {t(`privacy.${topic}.title`)}
              </Text>
            </View>
            <Text variant="row" weight="regular" color="soft">
              {t(`privacy.${topic}.text`)}
            </Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
