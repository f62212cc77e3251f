import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import type { IconName } from '@/theme/icons';
import { IconButton } from './controls/IconButton';
import { Touchable } from './controls/Touchable';
import { Icon } from './Icon';
import { Text } from './text/Text';

const ICONS = {
  action: 'information-circle-outline',
  caution: 'warning-outline',
  alarm: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  readonly tone: keyof typeof ICONS;
  readonly text: string;
  readonly action?: { readonly label: string; readonly run: () => void };
  readonly onDismiss?: () => void;
}

/** A tinted strip that stays for as long as what it says holds. */
export function Notice({ tone, text, action, onDismiss }: NoticeProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="alert" style={tw`flex-row gap-2 rounded-control p-3 bg-${tone}-tint`}>
      <Icon name={ICONS[tone]} color={tone} />
      <View style={tw`flex-1 items-start`}>
        <Text variant="row" weight="regular">
          {text}
        </Text>
        {action && (
          <Touchable onPress={action.run} style={tw`-mb-3 min-h-11 min-w-11 justify-center py-3`}>
            <Text variant="row" weight="bold" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={tw`-my-3 -ml-2 -mr-3`}>
          <IconButton shape="bare" icon="close" label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
