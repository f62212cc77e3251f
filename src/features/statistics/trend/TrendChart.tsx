import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { HOUR } from '@/core/time';
import type { Days } from '@/domain/period';
import { chartScale } from '@/domain/statistics/chartScale';
import type { Totals } from '@/domain/statistics/totals';
import type { Trend, TrendBar } from '@/domain/statistics/trend';
import { useToday } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import type { FillOf } from '@/theme/categoryFills';
import { categoryLook } from '@/theme/categoryLook';
import { AxisLabels } from '../charts/AxisLabels';
import { ChartSection } from '../charts/ChartSection';
import { ChartSurface } from '../charts/ChartSurface';
import { Readout } from '../charts/Readout';
import { paramsOfRange } from '../range/askedRange';
import type { ChangeRange } from '../range/useRangeParams';
import { plannedWords } from '../wording';
import { barLabels, gridLengths } from './trendAxes';
import { targetMsOf, TREND_HEIGHT, TrendDrawing, yOfLength, type TrendMarks } from './TrendDrawing';
import { TrendLegend } from './TrendLegend';
import { TrendList } from './TrendList';
import { useRecordedDayCount } from './useRecordedDayCount';

/** A quiet day beside a working day is no reason to break the taller bar off. */
const LEAST_SCALE_MS = { day: 2 * HOUR, month: 20 * HOUR, year: 200 * HOUR };

function HoursScale({ scaleMs }: { readonly scaleMs: number }): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden>
      {gridLengths(scaleMs).map((ms) => (
        // Each takes no height, and yet gives the column its width.
        <View
          key={ms}
          style={[tw`-mb-5 h-5 items-end justify-center`, { top: yOfLength(ms, scaleMs) - 10 }]}
        >
          <Text variant="tiny" isTight>
            {t('duration.hours', { hours: ms / HOUR })}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TrendChartProps extends TrendMarks {
  readonly trend: Trend;
  readonly range: Days;
  readonly totals: Totals;
  readonly fillOf: FillOf;
  /** On the page of one category. */
  readonly categoryId?: string;
  readonly onChange: ChangeRange;
}

/** Stacked bars through a range that has records. A tap picks one out, and a second leads into it. */
export function TrendChart(props: TrendChartProps): ReactNode {
  const { trend, range, totals, fillOf, categoryId, onChange, ...marks } = props;
  const { tw } = useTheme();
  const today = useToday();
  const [pickedDay, setPickedDay] = useState<Day>();
  const { unit, bars } = trend;
  const picked = bars.find(({ period }) => period.first === pickedDay);
  const tallest = bars.reduce((a, b) => (b.actualMs > a.actualMs ? b : a));
  const dayCount = useRecordedDayCount(range, categoryId);
  const catalog = useData(({ categories }) => categories);
  const slotOf = (id: string): number => categoryLook(catalog, id).slot ?? 0;
  const order = totals.byCategory
    .map((total) => total.categoryId)
    .sort((a, b) => slotOf(a) - slotOf(b));

  const topOf = (bar: TrendBar): number =>
    Math.max(bar.actualMs, marks.marksPlan ? bar.plannedMs : 0);
  const scaleMs = Math.max(
    chartScale(bars.map(topOf), Math.min(LEAST_SCALE_MS[unit], Math.max(HOUR, topOf(tallest)))),
    ...bars.map((bar) => targetMsOf(bar, marks.weeklyTargetMs ?? 0)),
  );

  const open = ({ period }: TrendBar): void => onChange(paramsOfRange(period));

  function tap(bar?: TrendBar): void {
    if (bar && bar === picked) open(bar);
    else setPickedDay(bar && bar.period.first <= today ? bar.period.first : undefined);
  }

  return (
    <ChartSection
      title={t(`trend.title.${unit}`)}
      listLabel={t(`trend.list.${unit}`)}
      list={<TrendList bars={bars} namesCategories={totals.byCategory.length > 1} onOpen={open} />}
    >
      <Readout
        {...(picked
          ? {
              title: periodTitle(picked.period, today),
              detail: dotted(lengthPhrase(picked.actualMs), plannedWords(picked)),
              onOpen: () => open(picked),
            }
          : {
              title: t('trend.average', { duration: totals.actualMs / dayCount }),
              detail: t('trend.hint'),
            })}
      />
      <View style={tw`flex-row gap-2 pt-2.5`}>
        <HoursScale scaleMs={scaleMs} />
        <View style={tw`flex-1`}>
          <ChartSurface
            testID="trend"
            height={TREND_HEIGHT}
            summary={
              t(`trend.summary.${unit}`, {
                total: totals.actualMs,
                most: tallest.actualMs,
                when: periodTitle(tallest.period, today),
              }).spoken
            }
            onTap={({ x }, width) => tap(bars[Math.floor((bars.length * x) / width)])}
          >
            {(width) => (
              <TrendDrawing {...{ bars, order, fillOf, scaleMs, picked, width, ...marks }} />
            )}
          </ChartSurface>
          <AxisLabels labels={barLabels(trend)} />
        </View>
      </View>
      <TrendLegend {...marks} />
    </ChartSection>
  );
}
