import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { BackButton } from '@/components/controls/BackButton';
import { Button } from '@/components/controls/Button';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { LiveText } from '@/components/text/LiveText';
import { Text } from '@/components/text/Text';
import { addMonths } from '@/core/days';
import { holdsDay, monthAround, spanOfPeriod } from '@/domain/period';
import { recordsOfPeriod } from '@/domain/statistics/recordsOfPeriod';
import { shareCsv } from '@/flows/shareCsv';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { monthText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { BackupCard } from './BackupCard';
import { ImportCard } from './ImportCard';

export function ExportScreen(): ReactNode {
  const app = useApp();
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const today = useToday();
  const [day, setDay] = useState(today);
  // A month at a time, since Android fails to share much more text than that.
  const month = monthAround(day);
  const count = useDataDuring(
    spanOfPeriod(month, zone),
    ({ sessions }) => recordsOfPeriod(sessions, month, zone).length,
  );

  return (
    <Screen title={t('export.title')} leading={<BackButton />}>
      <ScrollBody contentContainerStyle={tw`gap-4 pt-3`}>
        <ImportCard />
        <BackupCard />
        <Text color="soft">{t('export.intro')}</Text>
        <Card style={tw`gap-4`}>
          <PeriodPager
            unit="month"
            title={monthText(day)}
            onStep={(step) => setDay(addMonths(day, step))}
            onToday={holdsDay(month, today) ? undefined : () => setDay(today)}
          />
          <LiveText color="soft" style={tw`text-center`}>
            {count
              ? t('export.count', { count })
              : t(count === 0 ? 'export.empty' : 'common.loading')}
          </LiveText>
          <Button
            icon="share-outline"
            label={t('export.share')}
            disabled={count === 0}
            onPress={() => void shareCsv(app, month)}
          />
        </Card>
        <Text variant="small">{t('export.contents')}</Text>
      </ScrollBody>
    </Screen>
  );
}
