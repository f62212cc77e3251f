import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import type { LocalClock } from '@/core/localClock';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { hourText } from '@/i18n/times';

/** The outer labels take half a share each, which centres the others on their hours. */
const MARKS = [
  { hour: 0, place: 'flex-1 text-left' },
  { hour: 6, place: 'flex-2 text-center' },
  { hour: 12, place: 'flex-2 text-center' },
  { hour: 18, place: 'flex-2 text-center' },
  { hour: 24, place: 'flex-1 text-right' },
];

function markText(hour: number, local: LocalClock): string {
  if (local.uses24Hours) return String(hour);
  // "12 AM" does not fit at the ends on a small phone.
  return hour % 24 === 0 ? '' : hourText(hour, local);
}

export function HourAxis(): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  return (
    <View aria-hidden style={tw`flex-row`}>
      {MARKS.map(({ hour, place }) => (
        <Text key={hour} variant="tiny" isTight style={tw.style(place)}>
          {markText(hour, local)}
        </Text>
      ))}
    </View>
  );
}
