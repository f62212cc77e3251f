import type { ReactNode } from 'react';
import { ceilToMinute, fromIso } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import { leftMsOf, resumedPlan } from '@/domain/sessions/resume';
import type { SessionPlan } from '@/domain/sessions/session';
import { useLocalClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { timeLeftPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { Button } from '../controls/Button';
import { OfferCard } from './OfferCard';

interface ResumeCardProps {
  readonly record: FinishedSession;
  readonly kind?: 'solid' | 'tinted';
  readonly onResume: (plan: SessionPlan) => void;
}

/** Offers what is left of a record's plan. */
export function ResumeCard({ record, kind, onResume }: ResumeCardProps): ReactNode {
  const { name, slot } = useCategoryLook(record.categoryId);
  const detail = dotted(
    timeLeftPhrase(ceilToMinute(leftMsOf(record))),
    t('resume.stopped', { time: timeText(fromIso(record.actualEnd), useLocalClock()) }),
  );
  return (
    <OfferCard slot={slot} title={dotted(name, record.note)} detail={detail}>
      <Button
        kind={kind}
        isCompact
        icon="play"
        label={t('resume.action')}
        aria-label={t('resume.named', { name })}
        accessibilityHint={record.note ?? undefined}
        onPress={() => onResume(resumedPlan(record))}
      />
    </OfferCard>
  );
}
