import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { faceOf, recordsOnFace } from '@/domain/dial/face';
import { handAngle } from '@/domain/dial/geometry';
import { comingItems } from '@/domain/plan/restOfDay';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { useTheme } from '@/hooks/useTheme';
import type { SweepStore } from '../sweepGesture';
import { RingNames } from './RingNames';
import { spokenFace } from './spokenFace';
import { TodayArcs } from './TodayArcs';

interface FadedInDragProps {
  readonly sweeps: SweepStore;
  readonly children: ReactNode;
}

function FadedInDrag({ sweeps, children }: FadedInDragProps): ReactNode {
  const { tw } = useTheme();
  const isDragging = useStore(sweeps, (sweep) => sweep !== null);
  return <View style={tw.style('absolute inset-0', isDragging && 'opacity-30')}>{children}</View>;
}

interface TodayProps {
  readonly size: number;
  readonly sweeps: SweepStore;
}

/** The day on the rings, in arcs and in words, and the names around it. No move renders it. */
export const Today = memo(function Today({ size, sweeps }: TodayProps): ReactNode {
  const { tw } = useTheme();
  const now = useThisMinute();
  const local = useLocalClock();
  const rows = {
    records: useDataNow(recordsOnFace) ?? [],
    items: useDataNow(comingItems) ?? [],
    categories: useData(({ categories }) => categories),
  };
  const face = faceOf(rows, now, local.zone);

  return (
    <View accessible role="img" aria-label={spokenFace(rows, local)} style={tw`absolute inset-0`}>
      <FadedInDrag sweeps={sweeps}>
        <TodayArcs {...face} />
      </FadedInDrag>
      <RingNames size={size} hand={handAngle(now, local.zone)} arcs={face.arcs} />
    </View>
  );
});
