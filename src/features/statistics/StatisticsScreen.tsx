import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { SettingsButton } from '@/components/controls/SettingsButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { periodAround } from '@/domain/period';
import { shareCsv } from '@/flows/shareCsv';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';
import { useDockHeight } from '@/hooks/useDockHeight';
import { t } from '@/i18n/strings';
import { Estimates } from './Estimates';
import { RangePicker } from './RangePicker';
import { RangeReport } from './RangeReport';
import { useChosenRange } from './useChosenRange';

export function StatisticsScreen(): ReactNode {
  const app = useApp();
  const today = useToday();
  const { unit, date } = useChosenRange(today);
  const period = periodAround(date, unit, useFirstWeekday());
  const data = useAllData((all) => all);

  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label={t('export.share')}
        onPress={() => void shareCsv(app, period)}
      />
      <SettingsButton />
    </>
  );
  return (
    <Screen title={t('tabs.statistics')} actions={actions}>
      <ScrollBody covered={useDockHeight()}>
        <RangePicker unit={unit} date={date} today={today} />
        <RangeReport unit={unit} date={date} />
        {data && <Estimates data={data} today={today} />}
      </ScrollBody>
    </Screen>
  );
}
