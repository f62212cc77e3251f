import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { hourText } from '@/i18n/times';
import { GUTTER, HOUR_HEIGHT } from './geometry';

const HOURS = Array.from({ length: 23 }, (_, index) => index + 1);
const LABEL_HEIGHT = 15;

export const HourRules = memo(function HourRules(): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  return (
    <View aria-hidden pointerEvents="none" style={tw`absolute inset-0`}>
      {HOURS.map((hour) => (
        <View
          key={hour}
          style={[
            tw`absolute inset-x-0 flex-row items-center`,
            { top: hour * HOUR_HEIGHT - (LABEL_HEIGHT - 1) / 2, height: LABEL_HEIGHT },
          ]}
        >
          <Text
            variant="tiny"
            allowFontScaling={false}
            style={[
              tw.style('text-center', !local.uses24Hours && 'text-[10px]'),
              { width: GUTTER },
            ]}
          >
            {hourText(hour, local)}
          </Text>
          <View style={tw`h-px flex-1 bg-line`} />
        </View>
      ))}
    </View>
  );
});
