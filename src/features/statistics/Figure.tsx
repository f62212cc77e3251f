import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration, type DurationStyle } from '@/i18n/durations';
import { dotted } from '@/i18n/strings';

interface FigureProps {
  readonly label: string;
  /** Each is asked twice: for what is shown and for what is spoken. */
  readonly value: (say: DurationStyle) => string;
  readonly remark?: (say: DurationStyle) => string | false;
  readonly testID?: string;
}

/** A large figure over its small print, read out as one. */
export function Figure({ label, value, remark, testID }: FigureProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={dotted(`${label} ${value(spokenDuration)}`, remark?.(spokenDuration))}
      style={tw`grow`}
    >
      <Text variant="figure" testID={testID}>
        {value(durationText)}
      </Text>
      <View style={tw`flex-row flex-wrap gap-x-1.5`}>
        <Text variant="small" weight="semibold" color="ink">
          {label}
        </Text>
        {remark && (
          <Text variant="small" style={tw`shrink`}>
            {remark(durationText)}
          </Text>
        )}
      </View>
    </View>
  );
}
