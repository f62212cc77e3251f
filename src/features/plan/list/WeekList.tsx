import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { daysFrom, type Day } from '@/core/days';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { CopyOffer } from '../CopyOffer';
import type { ItemTime } from '../itemTime';
import { useIsWeekEmpty } from '../usePlan';
import { WeekOverview } from '../WeekOverview';
import { DayList } from './DayList';

interface WeekListProps {
  readonly firstDay: Day;
  readonly onCopy: (firstDay: Day) => void;
  readonly onEdit: (itemTime: ItemTime) => void;
}

/** The week in reading order, for a screen reader, a keyboard or large text. */
export const WeekList = memo(function WeekList({
  firstDay,
  onCopy,
  onEdit,
}: WeekListProps): ReactNode {
  const { tw } = useTheme();
  const isEmpty = useIsWeekEmpty(firstDay);
  return (
    <ScrollBody key={firstDay} covered={0}>
      <View style={tw`-mx-4 -mb-2`}>
        <WeekOverview firstDay={firstDay} />
      </View>
      {isEmpty ? (
        <EmptyState text={t('plan.emptyList')}>
          <CopyOffer firstDay={firstDay} onCopy={onCopy} />
        </EmptyState>
      ) : (
        daysFrom(firstDay, 7).map((day) => <DayList key={day} day={day} onEdit={onEdit} />)
      )}
    </ScrollBody>
  );
});
