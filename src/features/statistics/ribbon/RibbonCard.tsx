import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { Toggle } from '@/components/controls/Toggle';
import { Touchable } from '@/components/controls/Touchable';
import { GroupLabel } from '@/components/GroupLabel';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { intoAdjacentWeek, periodAround, type PeriodUnit } from '@/domain/period';
import { ribbonOf } from '@/domain/statistics/ribbon';
import type { SpanData } from '@/domain/userData';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { chooseDate } from '../useChosenRange';
import { Ribbon } from './Ribbon';
import { RibbonList } from './RibbonList';

interface RibbonCardProps {
  readonly data: SpanData;
  readonly unit: PeriodUnit;
  readonly date: Day;
}

/** The ribbon of the chosen date's week, with its switch for the plan and its list. */
export function RibbonCard({ data, unit, date }: RibbonCardProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const today = useToday();
  const [wantsPlan, setWantsPlan] = useState(false);
  const [isListed, setIsListed] = useState(false);

  const week = periodAround(date, 'week', useFirstWeekday());
  const days = useMemo(() => ribbonOf(data, week.first, zone), [data, week.first, zone]);
  const hasPlan = days.some(({ planned }) => planned.length > 0);
  const showsPlan = hasPlan && wantsPlan;

  return (
    <>
      <GroupLabel title={t('ribbon.title')} />
      <Card style={tw`gap-1 pb-1 pt-2.5`}>
        {unit === 'month' && (
          <PeriodPager
            unit="week"
            // The month above names the year.
            title={periodTitle(week, date)}
            onStep={(step) => chooseDate(intoAdjacentWeek(week, step))}
          />
        )}
        <Ribbon
          days={days}
          categories={data.categories}
          showsPlan={showsPlan}
          markedDay={unit === 'day' ? date : today}
        />
        {week.first <= today && (
          <Text variant="small" style={tw`pt-1`}>
            {t('ribbon.hint')}
          </Text>
        )}
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-4`}>
          <Touchable
            aria-expanded={isListed}
            haptic="tick"
            onPress={() => setIsListed(!isListed)}
            style={tw`min-h-11 justify-center`}
          >
            <Text variant="row" color="action">
              {t(isListed ? 'ribbon.hideList' : 'ribbon.showList')}
            </Text>
          </Touchable>
          {hasPlan && (
            <Toggle
              label={t('ribbon.showPlan')}
              showsLabel
              isOn={wantsPlan}
              onChange={setWantsPlan}
            />
          )}
        </View>
      </Card>
      {isListed && (
        <RibbonList key={date} data={data} days={days} initialDay={date} showsPlan={showsPlan} />
      )}
    </>
  );
}
