import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { columnOf, type Place } from '@/domain/plan/planLayout';
import { planItemSpan } from '@/domain/plan/planTimeline';
import { isDone } from '@/domain/plan/verdicts';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import type { Carrier } from '../carry/carrier';
import type { ItemTime } from '../itemTime';
import { useDayAsLived } from '../usePlan';
import { frameOf, mostLanesIn, type Grid } from './geometry';
import { PlanBlock } from './PlanBlock';
import { RecordBars } from './RecordBars';
import { useIsDrawn } from './useIsDrawn';

/** By place, so that paging through a timetable that repeats keeps its views. */
const keyOf = ({ from, left }: Place): string => `${from} ${left}`;

interface DayColumnProps {
  readonly day: Day;
  readonly grid: Grid;
  readonly carrier: Carrier;
  readonly onTap: (itemTime: ItemTime) => void;
  readonly onZoom: (day: Day) => void;
}

export const DayColumn = memo(function DayColumn({
  day,
  grid,
  carrier,
  onTap,
  onZoom,
}: DayColumnProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const now = useThisMinute();
  const lived = useDayAsLived(day);
  const column = columnOf(lived, day, { now, zone, mostLanes: mostLanesIn(grid) });
  const isDrawn = useIsDrawn(carrier.scroller);
  const started = lived.items.flatMap(({ item, verdict }) => (isDone(verdict) ? item : []));
  return (
    <View pointerEvents="box-none" collapsable={false} style={tw`flex-1`}>
      <View pointerEvents="none" style={tw`absolute inset-y-0 w-px bg-recess`} />
      <RecordBars bars={column.bars.filter(isDrawn)} columnWidth={grid.columnWidth} />
      {column.places.filter(isDrawn).map((place) =>
        'item' in place ? (
          <PlanBlock
            key={keyOf(place)}
            {...place}
            columnWidth={grid.columnWidth}
            isPast={planItemSpan(place.item).end <= now}
            isStarted={started.includes(place.item)}
            carrier={carrier}
            onTap={onTap}
          />
        ) : (
          <Touchable
            key={keyOf(place)}
            aria-label={t('plan.crowd', { count: place.count, day: weekdayText(day) })}
            haptic="tick"
            onPress={() => onZoom(day)}
            style={[
              tw`absolute justify-center rounded-small bg-line`,
              frameOf(place, grid.columnWidth),
            ]}
          >
            <Text
              weight="bold"
              allowFontScaling={false}
              style={tw`text-center text-[10px] leading-[11px]`}
            >
              {`+${place.count}`}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
});
