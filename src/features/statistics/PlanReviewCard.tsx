import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupLabel } from '@/components/GroupLabel';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/text/Text';
import { spanOfPeriod, type Period } from '@/domain/period';
import { PLAN_OUTCOMES, reviewOfPlan } from '@/domain/statistics/planReview';
import type { SpanData } from '@/domain/userData';
import { useLocalClock, useThisMinute, useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { lengthPhrase } from '@/i18n/durations';
import { t } from '@/i18n/strings';
import { Figure } from './Figure';

interface PlanReviewCardProps {
  readonly data: SpanData;
  readonly week: Period;
}

/** How the ribbon's week went against its plan. A week with no plan has no card. */
export function PlanReviewCard({ data, week }: PlanReviewCardProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const today = useToday();
  const now = useThisMinute();
  const review = useMemo(
    () => reviewOfPlan(data, spanOfPeriod(week, zone), now),
    [data, week, zone, now],
  );
  if (review.scheduledMs === 0) return null;

  const row = tw`flex-row flex-wrap gap-2 px-4 py-3`;
  return (
    <>
      <GroupLabel
        title={t('planReview.title')}
        trailing={
          <Text variant="small" isTight>
            {periodTitle(week, today)}
          </Text>
        }
      />
      <RowGroup>
        <View style={row}>
          {PLAN_OUTCOMES.map((outcome) => (
            <Figure
              key={outcome}
              label={t(`planReview.${outcome}`)}
              value={String(review[outcome])}
            />
          ))}
        </View>
        <View style={row}>
          <Figure label={t('planReview.scheduled')} value={lengthPhrase(review.scheduledMs)} />
          <Figure label={t('planReview.outside')} value={lengthPhrase(review.outsideMs)} />
        </View>
      </RowGroup>
    </>
  );
}
