import { useState, type ReactNode } from 'react';
import { BackButton } from '@/components/BackButton';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LiveText } from '@/components/LiveText';
import { PeriodPager } from '@/components/PeriodPager';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { addMonths } from '@/core/days';
import { holdsDay, periodAround } from '@/domain/period';
import { recordsOfPeriod } from '@/domain/recordsOfPeriod';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { monthText } from '@/i18n/dates';
import { t, tCount } from '@/i18n/strings';
import { shareCsv } from '@/state/shareCsv';

export function ExportScreen(): ReactNode {
  const app = useApp();
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const today = useToday();
  const [day, setDay] = useState(today);
  // A month at a time, since Android fails to share much more text than that.
  const month = periodAround(day, 'month');
  const count = useRecords(({ sessions }) => recordsOfPeriod(sessions, month, zone).length);

  return (
    <Screen title={t('export.title')} leading={<BackButton />}>
      <ScrollBody contentContainerStyle={tw`gap-4 pt-3`}>
        <Text color="soft">{t('export.intro')}</Text>
        <Card style={tw`gap-4`}>
          <PeriodPager
            unit="month"
            title={monthText(day)}
            onStep={(step) => setDay(addMonths(day, step))}
            onToday={holdsDay(month, today) ? undefined : () => setDay(today)}
          />
          <LiveText color="soft" style={tw`text-center`}>
            {count > 0 ? tCount('export.count', count) : t('export.empty')}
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
