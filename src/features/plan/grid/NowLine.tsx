import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

interface NowLineProps {
  readonly top: number;
  /** Today's column. */
  readonly left: number;
  readonly width: number;
}

/** The present minute: faint across the week, and firm on today. Only its dot lies over the blocks. */
export function NowLine({ top, left, width }: NowLineProps): ReactNode {
  const { tw } = useTheme();
  const ink = tw`absolute bg-ink`;
  return (
    <>
      <View
        testID="now-line"
        pointerEvents="none"
        style={[ink, { top: top - 0.5, height: 1, width: '100%', opacity: 0.25 }]}
      />
      <View pointerEvents="none" style={[ink, { top: top - 1, height: 2, left, width }]} />
      <View
        pointerEvents="none"
        style={[ink, tw`z-10 h-2 w-2 rounded-full`, { top: top - 4, left: left - 5 }]}
      />
    </>
  );
}
