import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wallTimeOf } from '@/core/calendar';
import { useClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { heightOf, type Grid } from './geometry';

/** The present minute: faint across the week, and firm on today. */
export function NowLine({ grid: { days, columnWidth } }: { readonly grid: Grid }): ReactNode {
  const { tw } = useTheme();
  const { day, minute } = useClock((now, { zone }) => wallTimeOf(now, zone));
  if (!days.includes(day)) return null;

  const left = days.indexOf(day) * columnWidth;
  return (
    <View
      testID="now-line"
      pointerEvents="none"
      style={[tw`absolute inset-x-0 h-2 justify-center`, { top: heightOf(minute) - 4 }]}
    >
      <View style={tw`h-px bg-ink opacity-25`} />
      <View style={[tw`absolute h-0.5 bg-ink`, { left, width: columnWidth }]} />
      <View style={[tw`absolute h-2 w-2 rounded-full bg-ink`, { left: left - 4 }]} />
    </View>
  );
}
