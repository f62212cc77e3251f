import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Touchable } from '@/components/controls/Touchable';
import { LiveText } from '@/components/text/LiveText';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { chartScale } from '@/domain/statistics/chartScale';
import type { WeekError } from '@/domain/statistics/estimates';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle, shortDateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { breakMark, DIMMED } from './charts/shapes';
import { percentText } from './wording';

const BAR = { width: 18, tallest: 90, shortest: 2, corner: 4 };
/** Keeps small errors looking small. */
const LEAST_SCALE_PERCENT = 25;

function weekText({ week, percentOff, sessionCount }: WeekError, today: Day): string {
  const dates = periodTitle(week, today);
  return percentOff === null
    ? t('estimates.emptyWeek', { dates })
    : t('estimates.week', { count: sessionCount, dates, percent: percentOff });
}

function Bar({
  share,
  isDimmed,
}: {
  readonly share: number;
  readonly isDimmed: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const size = {
    width: BAR.width,
    height: Math.max(BAR.shortest, Math.round(Math.min(1, share) * BAR.tallest)),
  };
  return (
    <Svg {...size} aria-hidden>
      <Rect {...size} rx={BAR.corner} fill={colors.action} opacity={isDimmed ? DIMMED : 1} />
      {share > 1 && (
        <Path d={breakMark({ x: 0, y: 0, ...size })} stroke={colors.card} strokeWidth={2} />
      )}
    </Svg>
  );
}

interface ErrorChartProps {
  readonly weeks: readonly WeekError[];
  readonly today: Day;
}

/** A bar a week. A tap picks one out, and a second tap lets it go. */
export function ErrorChart({ weeks, today }: ErrorChartProps): ReactNode {
  const { tw } = useTheme();
  const [pickedWeek, setPickedWeek] = useState<Day | null>(null);
  const bars = useRef<ScrollView>(null);
  const picked = weeks.find(({ week }) => week.first === pickedWeek);
  const scale = chartScale(
    weeks.map(({ percentOff }) => percentOff ?? 0),
    LEAST_SCALE_PERCENT,
  );

  return (
    <View style={tw`gap-2 py-4`}>
      <Text variant="row" style={tw`px-4`}>
        {t('estimates.chart')}
      </Text>
      <ScrollView
        ref={bars}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('estimates.chart')}
        contentContainerStyle={tw`grow`}
        onContentSizeChange={() => bars.current?.scrollToEnd({ animated: false })}
      >
        {weeks.map((entry) => {
          const { week, percentOff } = entry;
          const isPicked = entry === picked;
          return (
            <Touchable
              key={week.first}
              role="radio"
              aria-checked={isPicked}
              aria-label={weekText(entry, today)}
              haptic="tick"
              onPress={() => setPickedWeek(isPicked ? null : week.first)}
              style={tw`w-11 grow items-center justify-end gap-1`}
            >
              <Text
                variant="tiny"
                isTight
                numberOfLines={1}
                {...(isPicked && { weight: 'bold', color: 'ink' })}
              >
                {percentOff === null ? '–' : percentText(percentOff)}
              </Text>
              {percentOff !== null && (
                <Bar share={percentOff / scale} isDimmed={picked !== undefined && !isPicked} />
              )}
              <Text variant="tiny" isTight style={tw`text-center`}>
                {shortDateText(week.first).replace(/\s/, '\n')}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <LiveText variant="small" color={picked ? 'ink' : 'soft'} style={tw`px-4`}>
        {picked ? weekText(picked, today) : t('estimates.chartHint')}
      </LiveText>
    </View>
  );
}
