import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { shown, spoken, type Words } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';

interface FigureProps {
  readonly label?: string;
  readonly value: Words;
  readonly remark?: Words | false;
  readonly testID?: string;
}

/** A large figure over its small print, read out as one. */
export function Figure({ label, value, remark, testID }: FigureProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(dotted(label ? t('common.labelled', { label, value }) : value, remark))}
      style={tw`grow`}
    >
      <Text variant="figure" testID={testID}>
        {shown(value)}
      </Text>
      <View style={tw`flex-row flex-wrap gap-x-1.5`}>
        {label ? (
          <Text variant="small" weight="semibold" color="ink">
            {label}
          </Text>
        ) : null}
        {remark && (
          <Text variant="small" style={tw`shrink`}>
            {shown(remark)}
          </Text>
        )}
      </View>
    </View>
  );
}
