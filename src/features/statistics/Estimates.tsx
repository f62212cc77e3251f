import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupLabel } from '@/components/GroupLabel';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { categoryDrifts, weeklyErrors } from '@/domain/statistics/estimates';
import type { UserData } from '@/domain/userData';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { spokenList, t } from '@/i18n/strings';
import { CategoryLine } from './CategoryLine';
import { ErrorChart } from './ErrorChart';
import { sideOfPlan } from './wording';

interface EstimatesProps {
  readonly data: UserData;
  readonly today: Day;
}

/** How good the latest estimates were, whatever range is chosen. Absent until there are any. */
export const Estimates = memo(function Estimates({ data, today }: EstimatesProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const drifts = categoryDrifts(data);
  const weeks = weeklyErrors(data, today, zone);
  const hasChart = weeks.some(({ sessionCount }) => sessionCount > 0);
  if (drifts.length === 0 && !hasChart) return null;

  return (
    <>
      <GroupLabel title={t('estimates.title')} />
      <RowGroup>
        {drifts.length > 0 ? (
          <View role="list" aria-label={t('estimates.title')} style={tw`gap-3 p-4`}>
            {drifts.map(({ category, percentOver }) => {
              const drift = t(`estimates.usually.${sideOfPlan(percentOver)}`, {
                percent: Math.abs(percentOver),
              });
              return (
                <View
                  key={category.id}
                  accessible
                  role="listitem"
                  aria-label={spokenList(category.name, drift)}
                >
                  <CategoryLine category={category}>
                    <Text variant="row" weight="regular" color={percentOver < 0 ? 'soft' : 'ink'}>
                      {drift}
                    </Text>
                  </CategoryLine>
                </View>
              );
            })}
          </View>
        ) : (
          <Text variant="small" style={tw`p-4`}>
            {t('estimates.tooFew')}
          </Text>
        )}
        {hasChart && <ErrorChart weeks={weeks} today={today} />}
      </RowGroup>
    </>
  );
});
