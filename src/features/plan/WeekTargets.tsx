import { memo, useMemo, type ReactNode } from 'react';
import { ScrollView, View, type DimensionValue } from 'react-native';
import { Text } from '@/components/text/Text';
import { spanOfDays } from '@/core/calendar';
import type { Day } from '@/core/days';
import { MINUTE } from '@/core/time';
import { targetsOfWeek, type TargetProgress } from '@/domain/plan/targetProgress';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { dotted, spokenList, t } from '@/i18n/strings';

/** Done is solid and still planned is outlined, as in the grid. A line marks the target. */
function TargetBar({ category, target, doneMs, plannedMs }: TargetProgress): ReactNode {
  const { tw, slotColor } = useTheme();
  const { fill } = slotColor(category.slot);
  const targetMs = target.minutes * MINUTE;
  const share = (ms: number): DimensionValue =>
    `${(100 * ms) / Math.max(targetMs, doneMs + plannedMs)}%`;
  return (
    <View style={tw`my-0.5 mr-px h-2 rounded-full bg-line`}>
      {plannedMs > 0 && (
        <View
          style={[
            tw`absolute h-2 rounded-full border bg-card`,
            { width: share(doneMs + plannedMs), borderColor: fill },
          ]}
        />
      )}
      <View
        style={[tw`absolute h-2 rounded-full`, { width: share(doneMs), backgroundColor: fill }]}
      />
      <View
        style={[
          tw`absolute -top-0.5 -ml-px h-3 w-0.5 rounded-full bg-ink`,
          { left: share(targetMs) },
        ]}
      />
    </View>
  );
}

function Target(progress: TargetProgress): ReactNode {
  const { tw } = useTheme();
  const { category, target, doneMs, plannedMs } = progress;
  const aim = t(`target.${target.bound}`, { duration: target.minutes * MINUTE });
  const done = t('target.done', { duration: doneMs });
  const planned = plannedMs > 0 && t('target.planned', { duration: plannedMs });
  return (
    <View
      accessible
      role="group"
      aria-label={spokenList(category.name, aim, done, planned)}
      style={tw`min-w-34 grow`}
    >
      <View style={tw`flex-row justify-between gap-2`}>
        <Text
          variant="small"
          weight="bold"
          color="ink"
          numberOfLines={1}
          isTight
          style={tw`max-w-32`}
        >
          {category.name}
        </Text>
        <Text variant="small" isTight>
          {aim}
        </Text>
      </View>
      <TargetBar {...progress} />
      <Text variant="tiny" isTight>
        {dotted(done, planned)}
      </Text>
    </View>
  );
}

/** Done and still planned against each weekly target, in one row that scrolls sideways. */
export const WeekTargets = memo(function WeekTargets({
  firstDay,
}: {
  readonly firstDay: Day;
}): ReactNode {
  const { tw } = useTheme();
  const now = useThisMinute();
  const { zone } = useLocalClock();
  const week = useMemo(() => spanOfDays(firstDay, 7, zone), [firstDay, zone]);
  const data = useDataDuring(week, (loaded) => loaded);
  const targets = useMemo(() => (data ? targetsOfWeek(data, week, now) : []), [data, week, now]);
  if (targets.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('target.all')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`grow gap-5 px-4 pb-2`}
    >
      {targets.map((progress) => (
        <Target key={progress.category.id} {...progress} />
      ))}
    </ScrollView>
  );
});
