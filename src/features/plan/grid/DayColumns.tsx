import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { wallTimeOf } from '@/core/calendar';
import type { Day } from '@/core/days';
import { columnsOf, type Block, type Column, type Place } from '@/domain/plan/planLayout';
import { planItemSpan } from '@/domain/plan/planTimeline';
import { isDone } from '@/domain/plan/verdicts';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { categoryLook } from '@/theme/categoryLook';
import type { Carrier } from '../carry/carrier';
import type { ItemTime } from '../itemTime';
import { useDaysAsLived } from '../usePlan';
import { LEAST_LABEL_HEIGHT } from './BlockLabel';
import { CrowdBlock } from './CrowdBlock';
import { frameOf, heightOf, mostLanesIn, type Grid } from './geometry';
import { NowLine } from './NowLine';
import { PlanBlock } from './PlanBlock';
import { RecordBlock } from './RecordBlock';
import { useIsDrawn } from './useIsDrawn';
import { useReturnToNow } from './useReturnToNow';

/** By place, so that paging through a timetable that repeats keeps its views. */
const keyOf = ({ from, left }: Place): string => `${from} ${left}`;

/** How much of a block has scrolled out at the top, while the rest still has room for its name. */
function hiddenOf(place: Place, { columnWidth }: Grid, offset: number): number {
  const { top, height } = frameOf(place, columnWidth);
  return offset < top + height - LEAST_LABEL_HEIGHT ? Math.max(0, offset - top) : 0;
}

interface DayColumnsProps {
  readonly grid: Grid;
  readonly carrier: Carrier;
  readonly onTap: (itemTime: ItemTime) => void;
  readonly onZoom: (day: Day) => void;
}

export const DayColumns = memo(function DayColumns({
  grid,
  carrier,
  onTap,
  onZoom,
}: DayColumnsProps): ReactNode {
  const { tw } = useTheme();
  const { days, columnWidth } = grid;
  const local = useLocalClock();
  const now = useThisMinute();
  const categories = useData((data) => data.categories);
  const lived = useDaysAsLived(days[0] as Day, days.length);
  const liftedId = useStore(carrier.held, (held) => held?.item?.id);
  const offset = useStore(carrier.scroller.rest);
  const isDrawn = useIsDrawn(carrier.scroller, days[0]);
  const columns = useMemo(
    () => columnsOf(lived, grid.days, { now, zone: local.zone, mostLanes: mostLanesIn(grid) }),
    [lived, now, local.zone, grid],
  );
  const started = new Set(
    lived.items.flatMap(({ item, verdict }) => (isDone(verdict) ? item : [])),
  );
  const { day: today, minute } = wallTimeOf(now, local.zone);
  const showsNow = days.includes(today);
  useReturnToNow(carrier.scroller, showsNow);

  const blockFor = (block: Block): ReactNode => (
    <PlanBlock
      key={keyOf(block)}
      {...block}
      look={categoryLook(categories, block.item.categoryId)}
      columnWidth={columnWidth}
      local={local}
      isPast={planItemSpan(block.item).end <= now}
      isStarted={started.has(block.item)}
      isLifted={block.item.id === liftedId}
      isCrossed={showsNow && block.from < minute && minute < block.to}
      hidden={hiddenOf(block, grid, offset)}
      onTap={onTap}
    />
  );

  const columnFor = ({ day, bars, places }: Column, column: number): ReactNode => (
    <View key={column} pointerEvents="box-none" collapsable={false} style={tw`flex-1`}>
      {bars.map(
        (bar, index) =>
          isDrawn(bar) && (
            <RecordBlock
              key={index}
              {...bar}
              look={categoryLook(categories, bar.categoryId)}
              columnWidth={columnWidth}
            />
          ),
      )}
      {places
        .filter(isDrawn)
        .map((place) =>
          'item' in place ? (
            blockFor(place)
          ) : (
            <CrowdBlock
              key={keyOf(place)}
              {...place}
              day={day}
              columnWidth={columnWidth}
              onZoom={onZoom}
            />
          ),
        )}
    </View>
  );

  return (
    <>
      {showsNow && (
        <NowLine
          top={heightOf(minute)}
          left={days.indexOf(today) * columnWidth}
          width={columnWidth}
        />
      )}
      {columns.map(columnFor)}
    </>
  );
});
