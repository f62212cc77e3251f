import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { clamp, sum } from '@/core/numbers';
import { lengthOf } from '@/core/time';
import type { Point } from '@/domain/dial/geometry';
import { ribbonDay, type RibbonBlock } from '@/domain/statistics/ribbon';
import type { SpanData } from '@/domain/userData';
import { openRecord } from '@/flows/navigation';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { categoryName } from '@/i18n/categoryName';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { hourText, timeRangeText } from '@/i18n/times';
import type { FillOf } from '@/theme/categoryFills';
import { AxisLabels } from '../charts/AxisLabels';
import { ChartSection } from '../charts/ChartSection';
import { ChartSurface } from '../charts/ChartSurface';
import { Readout, type ReadoutProps } from '../charts/Readout';
import { DIMMED } from '../charts/shapes';
import { REACH } from '../ribbon/ribbonLayout';
import { namedHours, shownHours } from './dayLayout';
import { DayList } from './DayList';

const LANES = { planned: { y: 1, height: 30 }, lived: { y: 40, height: 44 } };
const HEIGHT = LANES.lived.y + LANES.lived.height;
const NARROWEST = 2;

interface DayChartProps {
  readonly data: SpanData;
  readonly day: Day;
  readonly fillOf: FillOf;
}

/** A day's plan above what happened, hour by hour. A day with neither has no chart. */
export function DayChart({ data, day, fillOf }: DayChartProps): ReactNode {
  const { tw, colors } = useTheme();
  const local = useLocalClock();
  const [pickedId, setPickedId] = useState<string>();
  const blocks = useMemo(() => ribbonDay(data, day, local.zone), [data, day, local.zone]);
  const { planned, lived } = blocks;
  const all = [...planned, ...lived];
  if (all.length === 0) return null;

  const picked = all.find(({ id }) => id === pickedId);
  const hours = shownHours(all);
  const shareAt = (minute: number): number => (minute / 60 - hours.first) / hours.count;
  const [plannedMs, livedMs] = [sum(planned.map(lengthOf)), sum(lived.map(lengthOf))];

  function tap({ x, y }: Point, width: number): void {
    const distance = ({ from, to }: RibbonBlock): number =>
      Math.abs(x - clamp(x, width * shareAt(from), width * shareAt(to)));
    const [nearest] = (y < LANES.lived.y ? planned : lived)
      .filter((block) => distance(block) <= REACH)
      .sort((a, b) => distance(a) - distance(b));
    if (nearest && nearest === picked && lived.includes(nearest)) openRecord(nearest.id);
    else setPickedId(nearest?.id);
  }

  function readoutOf(block: RibbonBlock): ReadoutProps {
    const name = categoryName(data.categories, block.categoryId);
    const detail = dotted(timeRangeText(block, local), lengthPhrase(lengthOf(block)));
    return lived.includes(block)
      ? { title: name, detail, onOpen: () => openRecord(block.id) }
      : { title: t('ribbon.planItem', { name }), detail };
  }
  const overview = {
    title: plannedMs > 0 ? t('dayChart.inPlan', { duration: plannedMs }) : t('dayChart.noPlan'),
    detail: t('dayChart.hint'),
  };

  function draw(width: number): ReactNode {
    const boxOf = (block: RibbonBlock): Record<'x' | 'width' | 'rx' | 'opacity', number> => {
      const [left, right] = [width * shareAt(block.from), width * shareAt(block.to)];
      const opacity = picked && picked !== block ? DIMMED : 1;
      return { x: left + 0.75, width: Math.max(NARROWEST, right - left - 1.5), rx: 3, opacity };
    };
    const rules = Array.from(
      { length: hours.count - 1 },
      (_, index) => `M${(width * (index + 1)) / hours.count} 0V${HEIGHT}`,
    );
    return (
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Rect {...LANES.planned} width={width} rx={4} fill={colors.page} />
        <Rect {...LANES.lived} width={width} rx={4} fill={colors.recess} />
        <Path d={rules.join('')} stroke={colors.card} />
        {planned.map((block) => (
          <Rect
            key={block.id}
            {...LANES.planned}
            {...boxOf(block)}
            fill={colors.card}
            stroke={fillOf(block.categoryId)}
            strokeWidth={1.5}
          />
        ))}
        {lived.map((block) => (
          <Rect key={block.id} {...LANES.lived} {...boxOf(block)} fill={fillOf(block.categoryId)} />
        ))}
      </Svg>
    );
  }

  return (
    <ChartSection
      title={t('dayChart.title')}
      listLabel={t('dayChart.list')}
      list={<DayList blocks={blocks} showsPlan />}
    >
      <Readout {...(picked ? readoutOf(picked) : overview)} />
      <View style={tw`flex-row gap-2 pr-1`}>
        <View aria-hidden style={[tw`justify-between`, { height: HEIGHT }]}>
          {(['planned', 'lived'] as const).map((lane) => (
            <View key={lane} style={[tw`justify-center`, { height: LANES[lane].height }]}>
              <Text variant="small" isTight>
                {t(`dayChart.lane.${lane}`)}
              </Text>
            </View>
          ))}
        </View>
        <View style={tw`flex-1`}>
          <ChartSurface
            testID="day-chart"
            height={HEIGHT}
            summary={t('dayChart.summary', { planned: plannedMs, actual: livedMs }).spoken}
            onTap={tap}
          >
            {draw}
          </ChartSurface>
          <AxisLabels
            labels={namedHours(hours, local.uses24Hours ? 9 : 5).map((hour) => ({
              text: hourText(hour, local),
              at: shareAt(60 * hour),
            }))}
          />
        </View>
      </View>
    </ChartSection>
  );
}
