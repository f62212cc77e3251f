import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { clockText } from '@/i18n/times';

/** The outer labels take half a share each, which centres the others on their hours. */
const MARKS = [
  { hour: 0, place: 'flex-1 items-start' },
  { hour: 6, place: 'flex-2 items-center' },
  { hour: 12, place: 'flex-2 items-center' },
  { hour: 18, place: 'flex-2 items-center' },
  { hour: 24, place: 'flex-1 items-end' },
];

export function HourAxis(): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  return (
    <View aria-hidden style={tw`flex-row`}>
      {MARKS.map(({ hour, place }) => (
        <View key={hour} style={tw.style(place)}>
          <Text variant="tiny" isTight>
            {local.uses24Hours ? hour : clockText(hour * 60, local).replace(':00', '')}
          </Text>
        </View>
      ))}
    </View>
  );
}
