import { memo, useCallback, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { Screen } from '@/components/frame/Screen';
import { clockMinute, instantAt } from '@/core/calendar';
import { addDays, type Day } from '@/core/days';
import { holdsDay } from '@/domain/period';
import { nextQuarterHour } from '@/domain/plan/planSnapping';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { DOCK, useDockHeight } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import type { Carrier } from './carry/carrier';
import { HeldLabel } from './carry/HeldLabel';
import { copyAndTell } from './copyAndTell';
import { heightOf } from './grid/geometry';
import { WeekGrid } from './grid/WeekGrid';
import { newItemTime, type ItemTime } from './itemTime';
import { usePrefersList } from './list/usePrefersList';
import { WeekList } from './list/WeekList';
import { PlanCard } from './PlanCard';
import type { ShownDays } from './useShownDays';
import { WeekTargets } from './WeekTargets';

const MORNING_MINUTE = 9 * 60;
/** The targets, the days' names and three hours. */
const LEAST_HEIGHT_WITH_TARGETS = 240;

interface WeekPageProps {
  readonly shownDays: ShownDays;
  readonly carrier: Carrier;
  readonly onEdit: (itemTime: ItemTime) => void;
}

/** The week as a grid or a list, with the controls around it. */
export const WeekPage = memo(function WeekPage({
  shownDays: { week, zoomedDay, zoom, goTo },
  carrier,
  onEdit,
}: WeekPageProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const { zone } = useLocalClock();
  const today = useToday();
  const isThisWeek = holdsDay(week, today);

  const [choseList, setChoseList] = useState<boolean>();
  const [isCramped, setIsCramped] = useState(false);
  const prefersList = usePrefersList();
  const isList = choseList ?? prefersList;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setIsCramped(layout.height < LEAST_HEIGHT_WITH_TARGETS);
  }

  function add(): void {
    const day = zoomedDay ?? (isThisWeek ? today : week.first);
    const start =
      day === today ? nextQuarterHour(app.now()) : instantAt({ day, minute: MORNING_MINUTE }, zone);
    onEdit(newItemTime(start));
  }

  const copy = useCallback(
    async (firstDay: Day) => {
      const minutes = (await copyAndTell(app, firstDay)).map(({ start }) =>
        clockMinute(start, zone),
      );
      if (minutes.length > 0) carrier.scroller.reveal(heightOf(Math.min(...minutes)));
    },
    [app, carrier, zone],
  );

  return (
    <Screen
      title={t('plan.title')}
      actions={
        <>
          <IconButton
            icon={isList ? 'grid-outline' : 'list-outline'}
            label={t(isList ? 'plan.showGrid' : 'plan.showList')}
            onPress={() => setChoseList(!isList)}
          />
          <IconButton icon="copy-outline" label={t('plan.copy')} onPress={() => copy(week.first)} />
          <IconButton icon="add" label={t('plan.add')} onPress={add} />
        </>
      }
    >
      <View style={tw`px-4 pb-2 pt-1`}>
        <PeriodPager
          unit="week"
          title={periodTitle(week, today)}
          onStep={(step) => goTo(addDays(zoomedDay ?? week.first, 7 * step))}
          onToday={isThisWeek ? undefined : () => goTo(today)}
        />
        <HeldLabel carrier={carrier} />
      </View>
      <View style={[tw`flex-1`, { marginBottom: useDockHeight() + DOCK.gap }]}>
        {isList ? (
          <WeekList key={week.first} firstDay={week.first} onCopy={copy} onEdit={onEdit} />
        ) : (
          <View style={tw`flex-1`} onLayout={measure}>
            {!isCramped && <WeekTargets firstDay={week.first} />}
            <WeekGrid
              firstDay={week.first}
              zoomedDay={zoomedDay}
              carrier={carrier}
              onZoom={zoom}
              onCopy={copy}
              onEdit={onEdit}
            />
          </View>
        )}
        <PlanCard />
      </View>
    </Screen>
  );
});
