import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { Screen } from '@/components/frame/Screen';
import { clockMinute, instantAt, wallTimeOf } from '@/core/calendar';
import { addDays, type Day } from '@/core/days';
import { holdsDay } from '@/domain/period';
import type { PlanDraft } from '@/domain/plan/planItem';
import { nextQuarterHour } from '@/domain/plan/planSnapping';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { DOCK, useDockHeight } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { Carrier } from './carry/carrier';
import { HeldLabel } from './carry/HeldLabel';
import { copyAndTell } from './copyAndTell';
import { PlanItemSheet } from './editor/PlanItemSheet';
import { heightOf } from './grid/geometry';
import { WeekGrid } from './grid/WeekGrid';
import { newItemTime, type ItemTime } from './itemTime';
import { usePrefersList } from './list/usePrefersList';
import { WeekList } from './list/WeekList';
import { PlanCard } from './PlanCard';
import { useShownDays } from './useShownDays';
import { WeekTargets } from './WeekTargets';

const MORNING_MINUTE = 9 * 60;

export function PlanScreen(): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const { zone } = useLocalClock();
  const today = useToday();
  const { week, zoomedDay, zoom, goTo } = useShownDays(today);
  const isThisWeek = holdsDay(week, today);

  const [carrier] = useState(() => new Carrier(app));
  const [edited, setEdited] = useState<ItemTime | null>(null);
  const [lastCategoryId, setLastCategoryId] = useState<string>();
  const [choseList, setChoseList] = useState<boolean>();
  const prefersList = usePrefersList();
  const isList = choseList ?? prefersList;

  function add(): void {
    const day = zoomedDay ?? (isThisWeek ? today : week.first);
    const start =
      day === today ? nextQuarterHour(app.now()) : instantAt({ day, minute: MORNING_MINUTE }, zone);
    setEdited(newItemTime(start));
  }

  function showSaved({ categoryId, start }: PlanDraft): void {
    const { day, minute } = wallTimeOf(start, zone);
    setLastCategoryId(categoryId);
    goTo(day);
    carrier.scroller.reveal(heightOf(minute));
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
      {!isList && <WeekTargets firstDay={week.first} />}
      <View style={[tw`flex-1`, { marginBottom: useDockHeight() + DOCK.gap }]}>
        {isList ? (
          <WeekList key={week.first} firstDay={week.first} onCopy={copy} onEdit={setEdited} />
        ) : (
          <WeekGrid
            firstDay={week.first}
            zoomedDay={zoomedDay}
            carrier={carrier}
            onZoom={zoom}
            onCopy={copy}
            onEdit={setEdited}
          />
        )}
        <PlanCard />
      </View>
      {edited && (
        <PlanItemSheet
          opened={edited}
          lastCategoryId={lastCategoryId}
          onSaved={showSaved}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}
