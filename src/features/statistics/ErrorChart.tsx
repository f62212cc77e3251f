import { useState, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { RowGroup } from '@/components/RowGroup';
import { LiveText } from '@/components/text/LiveText';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { chartScale } from '@/domain/statistics/chartScale';
import type { WeekError } from '@/domain/statistics/estimates';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle, shortDateText } from '@/i18n/dates';
import { spokenList, t } from '@/i18n/strings';
import { AxisLabels } from './charts/AxisLabels';
import { ChartSection } from './charts/ChartSection';
import { ChartSurface } from './charts/ChartSurface';
import { breakMark, DIMMED } from './charts/shapes';

const BAR = { width: 18, tallest: 80, shortest: 2, corner: 4 };
/** With room for the figure above the tallest bar. */
const HEIGHT = BAR.tallest + 22;
/** Keeps small errors looking small. */
const LEAST_SCALE_PERCENT = 25;

function weekText({ week, percentOff, sessionCount }: WeekError, today: Day): string {
  const dates = periodTitle(week, today);
  return percentOff === null
    ? t('estimates.emptyWeek', { dates })
    : t('estimates.week', { count: sessionCount, dates, percent: percentOff });
}

interface ErrorBarsProps {
  readonly weeks: readonly WeekError[];
  readonly picked?: WeekError;
  readonly width: number;
}

function ErrorBars({ weeks, picked, width }: ErrorBarsProps): ReactNode {
  const { tw, colors } = useTheme();
  const scale = chartScale(
    weeks.map(({ percentOff }) => percentOff ?? 0),
    LEAST_SCALE_PERCENT,
  );
  const bars = weeks.flatMap((entry, index) => {
    const percent = entry.percentOff;
    if (percent === null) return [];
    const centre = ((index + 0.5) * width) / weeks.length;
    const height = Math.max(BAR.shortest, Math.min(1, percent / scale) * BAR.tallest);
    const box = { x: centre - BAR.width / 2, y: HEIGHT - height, width: BAR.width, height };
    return { percent, centre, box, opacity: picked && picked !== entry ? DIMMED : 1 };
  });
  const breaks = bars.filter(({ percent }) => percent > scale).map(({ box }) => breakMark(box));

  return (
    <>
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Path d={`M0 ${HEIGHT - 0.5}H${width}`} stroke={colors.recess} />
        {bars.map(({ centre, box, opacity }) => (
          <Rect key={centre} {...box} rx={BAR.corner} fill={colors.action} opacity={opacity} />
        ))}
        {breaks.length > 0 && <Path d={breaks.join('')} stroke={colors.card} strokeWidth={2} />}
      </Svg>
      {bars.map(({ percent, centre, box }) => (
        <Text
          key={centre}
          variant="tiny"
          aria-hidden
          allowFontScaling={false}
          style={[tw`absolute -ml-7 mb-0.5 w-14 text-center`, { left: centre, bottom: box.height }]}
        >
          {t('common.percent', { percent })}
        </Text>
      ))}
    </>
  );
}

interface ErrorChartProps {
  readonly weeks: readonly WeekError[];
  readonly today: Day;
}

function ErrorList({ weeks, today }: ErrorChartProps): ReactNode {
  const { tw } = useTheme();
  return (
    <RowGroup>
      {weeks.map((entry) => (
        <Text key={entry.week.first} style={tw`px-4 py-3`}>
          {weekText(entry, today)}
        </Text>
      ))}
    </RowGroup>
  );
}

/** A bar a week. A tap picks one out, and a second tap lets it go. */
export function ErrorChart({ weeks, today }: ErrorChartProps): ReactNode {
  const [pickedWeek, setPickedWeek] = useState<Day>();
  const picked = weeks.find(({ week }) => week.first === pickedWeek);
  const latest = weeks.filter(({ sessionCount }) => sessionCount > 0).at(-1);
  const tap = (entry?: WeekError): void =>
    setPickedWeek(entry === picked ? undefined : entry?.week.first);
  // Only every other date fits a small phone.
  const labels = weeks.flatMap(({ week }, index) =>
    index % 2 === 1 ? { text: shortDateText(week.first), at: (index + 0.5) / weeks.length } : [],
  );

  return (
    <ChartSection
      title={t('estimates.title')}
      listLabel={t('estimates.list')}
      list={<ErrorList weeks={weeks} today={today} />}
    >
      <Text variant="row">{t('estimates.chart')}</Text>
      <ChartSurface
        testID="estimates"
        height={HEIGHT}
        summary={spokenList(t('estimates.chart'), latest && weekText(latest, today))}
        onTap={({ x }, width) => tap(weeks[Math.floor((weeks.length * x) / width)])}
      >
        {(width) => <ErrorBars weeks={weeks} picked={picked} width={width} />}
      </ChartSurface>
      <AxisLabels labels={labels} />
      <LiveText variant="small" color={picked ? 'ink' : 'soft'}>
        {picked ? weekText(picked, today) : t('estimates.chartHint')}
      </LiveText>
    </ChartSection>
  );
}
