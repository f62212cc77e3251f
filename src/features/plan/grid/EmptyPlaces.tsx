import { useRef, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { tappedStart } from '@/domain/plan/planSnapping';
import { useLocalClock } from '@/hooks/useClock';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useTheme } from '@/hooks/useTheme';
import { newItemTime, type ItemTime } from '../itemTime';
import { spotAt, type Grid } from './geometry';

interface EmptyPlacesProps {
  readonly grid: Grid;
  readonly onTap: (itemTime: ItemTime) => void;
}

/** Lies under the items and takes the taps that miss them. Without a pointer, + does its job. */
export function EmptyPlaces({ grid, onTap }: EmptyPlacesProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const isAccidentalTap = useDoubleTapGuard();
  const down = useRef({ x: 0, y: 0 });
  return (
    <Pressable
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      style={tw`absolute inset-0`}
      onPressIn={({ nativeEvent }) => {
        down.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={({ nativeEvent }) => {
        if (!isAccidentalTap(nativeEvent))
          onTap(newItemTime(tappedStart(spotAt(grid, down.current), zone)));
      }}
    />
  );
}
