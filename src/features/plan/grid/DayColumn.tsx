import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { layOutDay, type Place } from '@/domain/plan/planLayout';
import { planItemSpan } from '@/domain/plan/planTimeline';
import { useClock, useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import type { Carrier } from '../carry/carrier';
import type { ItemTime } from '../itemTime';
import { useDayPlan } from '../usePlan';
import { frameOf, mostLanesIn, type Grid } from './geometry';
import { PlanBlock } from './PlanBlock';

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
  const { items, started } = useDayPlan(day);
  const past = useClock((now) => items.filter((item) => planItemSpan(item).end <= now));
  return (
    <View pointerEvents="box-none" collapsable={false} style={tw`flex-1`}>
      <View pointerEvents="none" style={tw`absolute inset-y-0 w-px bg-recess`} />
      {layOutDay(items, day, zone, mostLanesIn(grid)).map((place) =>
        'item' in place ? (
          <PlanBlock
            key={keyOf(place)}
            {...place}
            columnWidth={grid.columnWidth}
            isPast={past.includes(place.item)}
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
