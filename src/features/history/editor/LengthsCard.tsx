import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import type { FinishedSession } from '@/domain/rows';
import {
  previewedSpan,
  type PickedTimes,
  type StandingSpan,
} from '@/domain/sessions/editing/pickedTimes';
import { plannedSpan } from '@/domain/sessions/session';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useTheme } from '@/hooks/useTheme';
import { plannedCaption } from '@/i18n/durations';
import { t } from '@/i18n/strings';
import { editContextOf } from '@/state/actions/recordActions';
import { SpanLength } from './SpanLength';

interface LengthsCardProps {
  readonly standing: StandingSpan;
  readonly picked: PickedTimes;
  /** Left out while it is being added. */
  readonly record?: FinishedSession;
}

/** The length that the fields add up to, beside the plan, which no edit changes. */
export function LengthsCard({ standing, picked, record }: LengthsCardProps): ReactNode {
  const { tw } = useTheme();
  const actual = previewedSpan(standing, picked, editContextOf(useLoadedApp()));
  const plan = record && !record.unplanned ? plannedSpan(record) : null;
  const planCaption = record && plan ? plannedCaption(record) : t('record.notPlanned');

  return (
    <Card style={tw`flex-row flex-wrap gap-3 py-3`}>
      <SpanLength span={actual} caption={t('record.actual')} />
      <SpanLength span={plan} caption={planCaption} />
    </Card>
  );
}
