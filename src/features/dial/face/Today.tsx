import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { faceOf, recordsOnFace, type FaceRows } from '@/domain/dial/face';
import { handAngle } from '@/domain/dial/geometry';
import { comingItems } from '@/domain/plan/restOfDay';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData, useIsIdle } from '@/hooks/useData';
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

const DrawnDay = memo(function DrawnDay({
  size,
  sweeps,
  rows,
}: TodayProps & { readonly rows: FaceRows }): ReactNode {
  const { tw } = useTheme();
  const now = useThisMinute();
  const local = useLocalClock();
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

/** The day on the rings, in arcs and in words, and the names around it. No move renders it. */
export const Today = memo(function Today(props: TodayProps): ReactNode {
  const records = useDataNow(recordsOnFace);
  const items = useDataNow(comingItems);
  const categories = useData((data) => data.categories);
  const rows = useMemo(
    () => ({ records: records ?? [], items: items ?? [], categories }),
    [records, items, categories],
  );
  // Under the timer nobody waits for it.
  const laterRows = useDeferredValue(rows);
  return <DrawnDay {...props} rows={useIsIdle() ? rows : laterRows} />;
});
