import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { PlanBar } from '@/components/PlanBar';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import type { TargetStanding } from '@/domain/statistics/targetStanding';
import { hasPlan, type Total } from '@/domain/statistics/totals';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration } from '@/i18n/durations';
import { shown, type Words } from '@/i18n/phrase';
import { spokenList, t } from '@/i18n/strings';
import type { CategoryLook } from '@/theme/categoryLook';
import { targetLine } from './wording';

const TARGET_MARK = <Icon name="caret-up" size={14} color="action" />;

function againstPlan(total: Total): Words {
  const duration = total.plannedMs;
  if (duration > 0)
    return {
      shown: t('statistics.ofPlan', { duration }).shown,
      spoken: t('statistics.ofPlanSpoken', { duration }).spoken,
    };
  return hasPlan(total)
    ? t('statistics.margin.over', { duration: total.actualMs - total.unplannedMs })
    : t('statistics.notPlanned');
}

interface CategoryBarProps {
  readonly category: CategoryLook;
  readonly total: Total;
  readonly fill: string;
  readonly scaleMs: number;
  /** Its change from the range before, and its usual pace. */
  readonly remark: Words;
  readonly standing?: TargetStanding;
  /** Where to mark the target, in a range that is one week. */
  readonly targetMs?: number;
  readonly onOpen: () => void;
}

export function CategoryBar(props: CategoryBarProps): ReactNode {
  const { category, total, fill, scaleMs, remark, standing, targetMs, onOpen } = props;
  const { tw } = useTheme();
  const { actualMs, plannedMs, unplannedMs } = total;
  const plan = againstPlan(total);
  const target = standing && targetLine(standing);
  return (
    <Touchable
      aria-label={spokenList(category.name, spokenDuration(actualMs), plan, target, remark)}
      onPress={onOpen}
      style={tw`gap-1.5 px-4 py-3`}
    >
      <View style={tw`flex-row flex-wrap items-center justify-end gap-x-2`}>
        <View style={tw`max-w-full grow flex-row items-center gap-2`}>
          <SlotBadge slot={category.slot} shade={fill} />
          <Text variant="row" style={tw`shrink`}>
            {category.name}
          </Text>
        </View>
        <View style={tw`-mr-1 max-w-full flex-row items-center gap-1`}>
          <Text variant="row" style={tw`shrink`}>
            {durationText(actualMs)} <Text variant="small">{shown(plan)}</Text>
          </Text>
          <Icon name="chevron-forward" size={16} color="soft" />
        </View>
      </View>
      <View style={tw`rounded-full bg-recess`}>
        <PlanBar
          slot={category.slot}
          shade={fill}
          actualMs={actualMs}
          plannedMs={hasPlan(total) ? plannedMs : null}
          unplannedMs={unplannedMs}
          scaleMs={scaleMs}
          height={10}
          marksPlan
        />
        {targetMs !== undefined && (
          <View style={[tw`absolute -ml-1.75 top-1.5`, { left: `${(100 * targetMs) / scaleMs}%` }]}>
            {TARGET_MARK}
          </View>
        )}
      </View>
      {Boolean(remark || target) && (
        <View>
          {target && (
            <Text variant="small" color="ink">
              {targetMs !== undefined && <>{TARGET_MARK} </>}
              {shown(target)}
            </Text>
          )}
          {remark ? <Text variant="small">{shown(remark)}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}
