import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

interface ProgressBarProps {
  readonly label: string;
  readonly share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactNode {
  const { tw } = useTheme();
  const percent = Math.floor(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`gap-2 py-1`}
    >
      <View style={tw`flex-row gap-2`}>
        <Text variant="row" style={tw`flex-1`}>
          {label}
        </Text>
        <Text variant="row" color="soft">
          {t('common.percent', { percent })}
        </Text>
      </View>
      <View style={tw`h-2 overflow-hidden rounded-full bg-recess`}>
        <View style={[tw`h-full rounded-full bg-action`, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}
