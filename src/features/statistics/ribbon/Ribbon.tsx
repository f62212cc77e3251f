import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { sum } from '@/core/numbers';
import { lengthOf } from '@/core/time';
import type { Point } from '@/domain/dial/geometry';
import type { RibbonDay } from '@/domain/statistics/ribbon';
import { openRecord } from '@/flows/navigation';
import { useApp } from '@/hooks/useApp';
import { useOpenNewRecord } from '@/hooks/useOpenNewRecord';
import { useTheme } from '@/hooks/useTheme';
import { shortWeekdayText, weekdayAndNumberText, weekdayText } from '@/i18n/dates';
import { spokenDuration } from '@/i18n/durations';
import { spokenList, t } from '@/i18n/strings';
import { ChartSurface } from '../charts/ChartSurface';
import { HourAxis } from '../charts/HourAxis';
import { addInGapAt } from './addInGap';
import { RibbonDrawing, type RibbonDrawingProps } from './RibbonDrawing';
import { ribbonLayout, ribbonTarget, TRACK_MARGIN } from './ribbonLayout';

function spokenDay({ day, lived }: RibbonDay): string {
  const total = lived.length > 0 ? spokenDuration(sum(lived.map(lengthOf))) : t('ribbon.nothing');
  return t('common.labelled', { label: weekdayText(day), value: total }).spoken;
}

interface RibbonProps extends Omit<RibbonDrawingProps, 'width'> {
  readonly markedDay: Day;
}

export function Ribbon({ markedDay, ...drawing }: RibbonProps): ReactNode {
  const app = useApp();
  const { tw } = useTheme();
  const openNewRecord = useOpenNewRecord();
  const { days, showsPlan } = drawing;
  const { trackTop, rowHeight } = ribbonLayout(showsPlan);
  const height = days.length * rowHeight;

  function tap(point: Point, width: number): void {
    const { block, time } = ribbonTarget(days, point, { trackTop, rowHeight, width });
    if (block) openRecord(block.id);
    else if (time) addInGapAt(app, time, openNewRecord);
  }

  return (
    <View style={tw`flex-row gap-2`}>
      <View
        aria-hidden
        style={[tw`min-w-11 justify-around`, { height, top: (trackTop - TRACK_MARGIN) / 2 }]}
      >
        {days.map(({ day }, row) => (
          <Text
            key={row}
            variant="small"
            isTight
            {...(day === markedDay && { weight: 'bold', color: 'action' })}
          >
            {weekdayAndNumberText(day, shortWeekdayText)}
          </Text>
        ))}
      </View>
      <View style={tw`flex-1`}>
        <ChartSurface
          testID="ribbon"
          height={height}
          summary={t('ribbon.summary', { days: spokenList(...days.map(spokenDay)) })}
          onTap={tap}
        >
          {(width) => <RibbonDrawing {...drawing} width={width} />}
        </ChartSurface>
        <HourAxis />
      </View>
    </View>
  );
}
