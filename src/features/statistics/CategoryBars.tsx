import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { GroupLabel } from '@/components/GroupLabel';
import { PlanBar } from '@/components/PlanBar';
import { Text } from '@/components/text/Text';
import type { Catalog } from '@/domain/categories/catalog';
import type { CategoryTotal, Total } from '@/domain/statistics/totals';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration } from '@/i18n/durations';
import { spokenList, t } from '@/i18n/strings';
import { categoryLook, type CategoryLook } from '@/theme/categoryLook';
import { CategoryLine } from './CategoryLine';

interface CategoryBarProps {
  readonly category: CategoryLook;
  readonly total: Total;
  readonly scaleMs: number;
}

function CategoryBar({ category, total, scaleMs }: CategoryBarProps): ReactNode {
  const { tw } = useTheme();
  const { actualMs, plannedMs, unplannedMs } = total;
  const [plan, spokenPlan = plan] =
    plannedMs > 0
      ? [
          t('statistics.ofPlan', { duration: plannedMs }).shown,
          t('statistics.ofPlanSpoken', { duration: plannedMs }).spoken,
        ]
      : [t('statistics.notPlanned')];
  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenList(category.name, spokenDuration(actualMs), spokenPlan)}
      style={tw`gap-1.5`}
    >
      <CategoryLine category={category}>
        <Text variant="row">
          {durationText(actualMs)} <Text variant="small">{plan}</Text>
        </Text>
      </CategoryLine>
      <PlanBar
        slot={category.slot}
        actualMs={actualMs}
        plannedMs={plannedMs > 0 ? plannedMs : null}
        unplannedMs={unplannedMs}
        scaleMs={scaleMs}
        height={12}
        marksPlan
      />
    </View>
  );
}

interface CategoryBarsProps {
  readonly totals: readonly CategoryTotal[];
  readonly categories: Catalog;
}

export function CategoryBars({ totals, categories }: CategoryBarsProps): ReactNode {
  const { tw } = useTheme();
  const scaleMs = Math.max(...totals.flatMap(({ actualMs, plannedMs }) => [actualMs, plannedMs]));
  const legend = (
    <View aria-hidden style={tw`flex-row items-center gap-2`}>
      <View style={tw`h-3.5 w-0.5 rounded-full bg-ink`} />
      <Text variant="small">{t('statistics.planned')}</Text>
    </View>
  );
  return (
    <>
      <GroupLabel title={t('statistics.byCategory')} trailing={legend} />
      <Card role="list" aria-label={t('statistics.byCategory')} style={tw`gap-3`}>
        {totals.map((total) => (
          <CategoryBar
            key={total.categoryId}
            category={categoryLook(categories, total.categoryId)}
            total={total}
            scaleMs={scaleMs}
          />
        ))}
      </Card>
    </>
  );
}
