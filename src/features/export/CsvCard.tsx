import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { Text } from '@/components/text/Text';
import { dayOf } from '@/core/calendar';
import { firstOfMonth, type Day } from '@/core/days';
import { fromIso } from '@/core/time';
import { addPeriods, holdsDay, periodAround, type DateRange, type Days } from '@/domain/period';
import { recordsOfPeriod } from '@/domain/statistics/recordsOfPeriod';
import { shareCsv } from '@/flows/shareCsv';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { DatesPicker } from './DatesPicker';

const UNITS = ['all', 'year', 'month', 'custom'] as const;

/** Undefined while loading. */
function useRecordCount(range: DateRange): number | undefined {
  const { zone } = useLocalClock();
  return useAllData(
    ({ sessions }) =>
      (range.unit === 'all' ? sessions.finished.all : recordsOfPeriod(sessions, range, zone))
        .length,
  );
}

export function CsvCard(): ReactNode {
  const app = useApp();
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const sessions = useAllData((data) => data.sessions);
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('all');
  const [day, setDay] = useState(today);
  const [dates, setDates] = useState<Days>({ first: firstOfMonth(today), last: today });

  function dayOfRecord(index: number): Day {
    const record = sessions?.finished.all.at(index);
    return record ? dayOf(fromIso(record.actualStart), zone) : today;
  }

  function chosenRange(): DateRange {
    if (unit === 'all') return { unit, first: dayOfRecord(0), last: dayOfRecord(-1) };
    return unit === 'custom' ? { unit, ...dates } : periodAround(day, unit, firstWeekday);
  }

  const range = chosenRange();
  const count = useRecordCount(range);

  return (
    <Card style={tw`gap-3`}>
      <Text variant="row" weight="regular" color="soft">
        {t('export.about')}
      </Text>
      <ChipGroup label={t('export.range')}>
        {UNITS.map((choice) => (
          <Chip
            key={choice}
            label={t(`export.range.${choice}`)}
            isSelected={choice === unit}
            onPress={() => setUnit(choice)}
            style={tw`min-w-11 grow px-2`}
          />
        ))}
      </ChipGroup>
      {(unit === 'year' || unit === 'month') && (
        <PeriodPager
          unit={unit}
          title={periodTitle(range, today)}
          onStep={(step) => setDay(addPeriods(day, step, unit))}
          onToday={holdsDay(range, today) ? undefined : () => setDay(today)}
        />
      )}
      {unit === 'custom' && <DatesPicker days={dates} onChange={setDates} />}
      <Button
        kind="tinted"
        isCompact
        icon="share-outline"
        label={t('export.share')}
        disabled={!count}
        onPress={() => void shareCsv(app, range)}
      />
      <Text variant="small" style={tw`-my-1 text-center`}>
        {count
          ? t('files.records', { count })
          : t(count === 0 ? 'export.nothingStarts' : 'common.loading')}
      </Text>
    </Card>
  );
}
