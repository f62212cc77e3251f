import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { Toggle } from '@/components/controls/Toggle';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { intoAdjacentWeek, periodAround, type DateRange } from '@/domain/period';
import { ribbonOf } from '@/domain/statistics/ribbon';
import type { SpanData } from '@/domain/userData';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import type { FillOf } from '@/theme/categoryFills';
import { ChartSection } from '../charts/ChartSection';
import type { ChangeRange } from '../range/useRangeParams';
import { Ribbon } from './Ribbon';
import { RibbonList } from './RibbonList';

interface RibbonCardProps {
  readonly data: SpanData;
  readonly unit: DateRange['unit'];
  readonly date: Day;
  readonly fillOf: FillOf;
  readonly onChange: ChangeRange;
}

/** The ribbon of the chosen date's week, with its switch for the plan and its list. */
export function RibbonCard({ data, unit, date, fillOf, onChange }: RibbonCardProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const today = useToday();
  const [wantsPlan, setWantsPlan] = useState(false);

  const week = periodAround(date, 'week', data.settings.firstWeekday);
  const days = useMemo(() => ribbonOf(data, week.first, zone), [data, week.first, zone]);
  const hasPlan = days.some(({ planned }) => planned.length > 0);
  const showsPlan = hasPlan && wantsPlan;

  return (
    <ChartSection
      title={t('ribbon.title')}
      listLabel={t('ribbon.showList')}
      list={<RibbonList key={date} days={days} initialDay={date} showsPlan={showsPlan} />}
    >
      {unit === 'month' && (
        <PeriodPager
          unit="week"
          // The month above names the year.
          title={periodTitle(week, date)}
          onStep={(step) => onChange({ date: intoAdjacentWeek(week, step) })}
        />
      )}
      <Ribbon
        days={days}
        fillOf={fillOf}
        showsPlan={showsPlan}
        markedDay={unit === 'day' ? date : today}
      />
      <View style={tw`flex-row flex-wrap items-center justify-end gap-x-3`}>
        {week.first <= today && (
          <Text variant="small" style={tw`shrink grow basis-24`}>
            {t('ribbon.hint')}
          </Text>
        )}
        {hasPlan && (
          <Toggle
            label={t('ribbon.showPlan')}
            showsLabel
            isOn={wantsPlan}
            onChange={setWantsPlan}
          />
        )}
      </View>
    </ChartSection>
  );
}
