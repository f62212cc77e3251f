import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { LiveText } from '@/components/text/LiveText';
import { Text } from '@/components/text/Text';
import { dayOf } from '@/core/calendar';
import { fromIso } from '@/core/time';
import { shareBackup } from '@/flows/shareBackup';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { dateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

function useLastBackupText(): string {
  const local = useLocalClock();
  const today = useToday();
  const madeAt = useStore(useApp().hints, ({ lastBackupAt }) => lastBackupAt);
  if (!madeAt) return t('backup.never');
  const day = dayOf(fromIso(madeAt), local.zone);
  return day === today
    ? t('backup.last.today', { time: timeText(fromIso(madeAt), local) })
    : t('backup.last', { date: dateText(day, today) });
}

export function BackupCard(): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  return (
    <Card style={tw`gap-3`}>
      <Text variant="row" weight="regular" color="soft">
        {t('backup.about')}
      </Text>
      <Button
        isCompact
        icon="archive-outline"
        label={t('backup.action')}
        onPress={() => void shareBackup(app)}
      />
      <LiveText variant="small" style={tw`-my-1 text-center`}>
        {useLastBackupText()}
      </LiveText>
    </Card>
  );
}
