import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import type { TrendMarks } from './TrendDrawing';

export function TrendLegend({ marksPlan, weeklyTargetMs }: TrendMarks): ReactNode {
  const { tw } = useTheme();
  if (!marksPlan && !weeklyTargetMs) return null;
  const dash = <View style={tw`h-0.5 w-1 bg-action`} />;
  return (
    <View aria-hidden style={tw`flex-row flex-wrap justify-end gap-x-4`}>
      {marksPlan && (
        <View style={tw`flex-row items-center gap-1.5`}>
          <View style={tw`h-0.5 w-4 bg-ink`} />
          <Text variant="small">{t('statistics.planned')}</Text>
        </View>
      )}
      {weeklyTargetMs !== undefined && (
        <View style={tw`flex-row items-center gap-0.5`}>
          {dash}
          {dash}
          {dash}
          <Text variant="small" style={tw`pl-1`}>
            {t('trend.target')}
          </Text>
        </View>
      )}
    </View>
  );
}
