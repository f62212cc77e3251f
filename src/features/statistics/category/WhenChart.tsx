import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/text/Text';
import { groupsOf } from '@/core/groups';
import type { LocalClock } from '@/core/localClock';
import { sum } from '@/core/numbers';
import type { Span } from '@/core/time';
import { hoursOfWeek, type WeekdayHours } from '@/domain/statistics/hoursOfWeek';
import { useLocalClock } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { weekdayLetter, weekdayTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { clockText } from '@/i18n/times';
import { ChartSection } from '../charts/ChartSection';
import { ChartSurface } from '../charts/ChartSurface';
import { HourAxis } from '../charts/HourAxis';
import { roundedBox } from '../charts/shapes';
import { LengthRow } from '../LengthRow';

const CELL = { height: 15, gap: 2, corner: 3 };
const SHADE_COUNT = 5;

const peakMsOf = ({ msByHour }: WeekdayHours): number => Math.max(...msByHour);

function peakOf(day: WeekdayHours, local: LocalClock): { start: string; end: string } {
  const minute = 60 * day.msByHour.indexOf(peakMsOf(day));
  return { start: clockText(minute, local), end: clockText(minute + 60, local) };
}

function WeekdayList({ week }: { readonly week: readonly WeekdayHours[] }): ReactNode {
  const local = useLocalClock();
  return (
    <RowGroup>
      {week.map((day) => (
        <LengthRow
          key={day.weekday}
          title={weekdayTitle(day.weekday)}
          detail={peakMsOf(day) > 0 && t('when.peak', peakOf(day, local))}
          lengthMs={sum(day.msByHour)}
        />
      ))}
    </RowGroup>
  );
}

interface WhenChartProps {
  readonly parts: readonly Span[];
  readonly fill: string;
}

/** The week's 168 hours, each the stronger in colour the more time was spent in it. */
export function WhenChart({ parts, fill }: WhenChartProps): ReactNode {
  const { tw, colors } = useTheme();
  const local = useLocalClock();
  const firstWeekday = useFirstWeekday();
  const week = useMemo(
    () => hoursOfWeek(parts, firstWeekday, local.zone),
    [parts, firstWeekday, local.zone],
  );
  const busiest = week.reduce((a, b) => (peakMsOf(b) > peakMsOf(a) ? b : a));
  const height = week.length * CELL.height;

  function draw(width: number): ReactNode {
    const column = (width + CELL.gap) / 24;
    const size = { width: column - CELL.gap, height: CELL.height - CELL.gap };
    const peakMs = peakMsOf(busiest);
    const cells = week.flatMap(({ msByHour }, row) =>
      msByHour.map((ms, hour) => ({
        strength: Math.ceil((SHADE_COUNT * ms) / peakMs) / SHADE_COUNT,
        path: roundedBox(
          { x: hour * column, y: row * CELL.height + CELL.gap / 2, ...size },
          CELL.corner,
        ),
      })),
    );
    return (
      <Svg width={width} height={height} aria-hidden>
        {groupsOf(cells, ({ strength }) => String(strength)).map((alike) => {
          const { strength } = alike[0];
          const paint = strength > 0 ? { fill, opacity: strength } : { fill: colors.recess };
          return <Path key={strength} d={alike.map(({ path }) => path).join('')} {...paint} />;
        })}
      </Svg>
    );
  }

  const summary = t('when.summary', {
    weekday: weekdayTitle(busiest.weekday),
    ...peakOf(busiest, local),
  });

  return (
    <ChartSection
      title={t('when.title')}
      listLabel={t('when.list')}
      list={<WeekdayList week={week} />}
    >
      <View style={tw`flex-row gap-2`}>
        <View aria-hidden>
          {week.map(({ weekday }) => (
            <Text
              key={weekday}
              variant="tiny"
              allowFontScaling={false}
              style={[tw`text-center`, { lineHeight: CELL.height }]}
            >
              {weekdayLetter(weekday)}
            </Text>
          ))}
        </View>
        <View style={tw`flex-1`}>
          <ChartSurface testID="when" height={height} summary={summary}>
            {draw}
          </ChartSurface>
          <HourAxis />
        </View>
      </View>
    </ChartSection>
  );
}
