import { useCallback, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { SettingsButton } from '@/components/controls/SettingsButton';
import { AfterTheRest } from '@/components/frame/AfterTheRest';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { Loading } from '@/components/Loading';
import { wholeWeeksOver } from '@/domain/period';
import { shareCsv } from '@/flows/shareCsv';
import { useApp } from '@/hooks/useApp';
import { useFirstWeekday } from '@/hooks/useData';
import { useDockHeight } from '@/hooks/useDockHeight';
import { t } from '@/i18n/strings';
import { Estimates } from './Estimates';
import { LeftOutLine } from './leftOut/LeftOutLine';
import { LeftOutSheet } from './leftOut/LeftOutSheet';
import { useShownData } from './leftOut/useLeftOut';
import { RangePicker } from './range/RangePicker';
import { useChosenRange } from './range/useChosenRange';
import { RangeReport } from './RangeReport';

export function StatisticsScreen(): ReactNode {
  const app = useApp();
  const chosen = useChosenRange();
  const { range, isLoading } = chosen;
  const data = useShownData(wholeWeeksOver(range, useFirstWeekday()));
  const [isLeavingOut, setIsLeavingOut] = useState(false);
  const leaveOut = useCallback(() => setIsLeavingOut(true), []);

  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label={t('export.share')}
        disabled={isLoading}
        onPress={() => void shareCsv(app, range)}
      />
      <SettingsButton />
    </>
  );
  return (
    <Screen title={t('tabs.statistics')} actions={actions}>
      <ScrollBody covered={useDockHeight()}>
        <RangePicker {...chosen} />
        <LeftOutLine onChange={leaveOut} />
        {data && !isLoading ? (
          <>
            <RangeReport data={data} {...chosen} onLeaveOut={leaveOut} />
            <AfterTheRest>
              <Estimates />
            </AfterTheRest>
          </>
        ) : (
          <Loading />
        )}
      </ScrollBody>
      {isLeavingOut && <LeftOutSheet onClose={() => setIsLeavingOut(false)} />}
    </Screen>
  );
}
