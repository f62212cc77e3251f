import { memo, useCallback, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Card } from '@/components/Card';
import { daysFrom, type Day } from '@/core/days';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { COLUMN_WIDTH } from '@/theme/themes';
import type { Carrier } from '../carry/carrier';
import { CarrySurface } from '../carry/CarrySurface';
import { moveAndTell } from '../changeAndTell';
import type { ItemTime } from '../itemTime';
import { DayColumns } from './DayColumns';
import { DayHeadings } from './DayHeadings';
import { EmptyPlaces } from './EmptyPlaces';
import { EmptyWeekHint } from './EmptyWeekHint';
import { GRID_HEIGHT, GUTTER, type Grid } from './geometry';
import { HourRules } from './HourRules';

/** The card's margin and outline. */
const CARD_INSET = 13.5;

interface WeekGridProps {
  readonly firstDay: Day;
  /** The day that has the grid to itself. */
  readonly zoomedDay: Day | null;
  readonly carrier: Carrier;
  readonly onZoom: (day: Day | null) => void;
  readonly onCopy: (firstDay: Day) => void;
  readonly onEdit: (itemTime: ItemTime) => void;
}

export const WeekGrid = memo(function WeekGrid({
  firstDay,
  zoomedDay,
  carrier,
  onZoom,
  onCopy,
  onEdit,
}: WeekGridProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const { scroller } = carrier;
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * CARD_INSET;
  const isMeasured = useRef(false);

  const grid = useMemo((): Grid => {
    const days = zoomedDay ? [zoomedDay] : daysFrom(firstDay, 7);
    return { days, columnWidth: (width - GUTTER) / days.length };
  }, [firstDay, zoomedDay, width]);

  // This runs again on a return to a frozen tab, when the grid must stay where it was left.
  useLayoutEffect(() => {
    if (!isMeasured.current) scroller.focusOnNow();
  }, [scroller]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scroller.resize(layout.height);
    if (!isMeasured.current) scroller.focusOnNow();
    isMeasured.current = true;
  }

  const drop = useCallback(
    (itemTime: ItemTime) =>
      itemTime.item ? moveAndTell(app, itemTime.item, itemTime.start) : onEdit(itemTime),
    [app, onEdit],
  );

  return (
    <Card style={tw`mx-3 flex-1 overflow-hidden p-0`}>
      <DayHeadings firstDay={firstDay} zoomedDay={zoomedDay} onZoom={onZoom} />
      <ScrollView
        ref={(view) => scroller.attach(view)}
        role="group"
        aria-label={t('plan.hours')}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerStyle={{ height: GRID_HEIGHT }}
        onScroll={({ nativeEvent }) => scroller.noteOffset(nativeEvent.contentOffset.y)}
        onLayout={measure}
      >
        <HourRules grid={grid} scroller={scroller} />
        <CarrySurface grid={grid} carrier={carrier} onDrop={drop}>
          <EmptyPlaces grid={grid} onTap={onEdit} />
          <DayColumns grid={grid} carrier={carrier} onTap={onEdit} onZoom={onZoom} />
        </CarrySurface>
      </ScrollView>
      <EmptyWeekHint firstDay={firstDay} onCopy={onCopy} />
    </Card>
  );
});
