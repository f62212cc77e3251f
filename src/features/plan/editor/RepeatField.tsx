import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Toggle } from '@/components/controls/Toggle';
import { Field } from '@/components/fields/Field';
import { daysBetween, type Day } from '@/core/days';
import { periodAround } from '@/domain/period';
import type { UntilProblem } from '@/domain/plan/series';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { WeekdayChips } from './WeekdayChips';

const NOON = 12 * 60;

export interface RepeatFieldProps {
  /** The item's own day. */
  readonly day: Day;
  /** Null for an item that is to stop repeating. */
  readonly weekdays: readonly number[] | null;
  /** Null unless it repeats every week. */
  readonly until: Day | null;
  readonly problem?: UntilProblem;
  readonly onWeekdays: (weekdays: readonly number[]) => void;
  readonly onWeekly: (isWeekly: boolean) => void;
  readonly onUntil: (until: Day) => void;
}

/** The days that an item is on: in its own week, or every week until a date. */
export function RepeatField({ day, weekdays, until, problem, ...on }: RepeatFieldProps): ReactNode {
  const { tw } = useTheme();
  const { DateTimeField } = useApp().services;
  const week = periodAround(day, 'week', useFirstWeekday());
  const today = useToday();
  const weeksUntil = (last: Day): string =>
    t('series.weeks', { count: Math.ceil((daysBetween(day, last) + 1) / 7) });
  const reach = weekdays ? periodTitle(week, today) : t('series.followingGo');

  return (
    <View style={tw`gap-2`}>
      <Field label={t('plan.repeat')} aside={until ? undefined : reach}>
        {weekdays && (
          <WeekdayChips
            firstDay={week.first}
            ownDay={day}
            weekdays={weekdays}
            onChange={on.onWeekdays}
          />
        )}
      </Field>
      <Toggle
        showsLabel
        label={t('series.everyWeek')}
        isOn={until !== null}
        onChange={on.onWeekly}
      />
      {until && (
        <Field
          label={t('series.until')}
          aside={problem ? undefined : weeksUntil(until)}
          error={problem && t(`series.until.${problem}`)}
        >
          <View style={tw`flex-row`}>
            <DateTimeField
              mode="date"
              label={t('series.until')}
              value={{ day: until, minute: NOON }}
              onPick={(picked) => on.onUntil(picked.day)}
            />
          </View>
        </Field>
      )}
    </View>
  );
}
