import { memo, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { daysFrom, type Day } from '@/core/days';
import { useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { CopyOffer } from '../CopyOffer';
import type { ItemTime } from '../itemTime';
import { useIsWeekEmpty } from '../usePlan';
import { WeekTargets } from '../WeekTargets';
import { DayList } from './DayList';

interface WeekListProps {
  readonly firstDay: Day;
  readonly onCopy: (firstDay: Day) => void;
  readonly onEdit: (itemTime: ItemTime) => void;
}

/** The week in reading order, for a screen reader, a keyboard or large text. It opens at today. */
export const WeekList = memo(function WeekList({
  firstDay,
  onCopy,
  onEdit,
}: WeekListProps): ReactNode {
  const { tw } = useTheme();
  const isEmpty = useIsWeekEmpty(firstDay);
  const days = daysFrom(firstDay, 7);
  const pastCount = Math.max(0, days.indexOf(useToday()));
  const lists = days.map((day) => <DayList key={day} day={day} onEdit={onEdit} />);
  const body = useRef<ScrollView>(null);
  const hasOpened = useRef(false);

  function scrollPast({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!hasOpened.current && layout.height > 0)
      body.current?.scrollTo({ y: layout.y + layout.height, animated: false });
    hasOpened.current = true;
  }

  return (
    <ScrollBody ref={body} covered={0}>
      <View style={tw`-mx-4 -mb-2`}>
        <WeekTargets firstDay={firstDay} />
      </View>
      {isEmpty && (
        <EmptyState text={t('plan.emptyList')}>
          <CopyOffer firstDay={firstDay} onCopy={onCopy} />
        </EmptyState>
      )}
      {isEmpty === false && (
        <>
          <View onLayout={scrollPast}>{lists.slice(0, pastCount)}</View>
          {lists.slice(pastCount)}
        </>
      )}
    </ScrollBody>
  );
});
