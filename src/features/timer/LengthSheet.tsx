import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { DurationField } from '@/components/fields/DurationField';
import { Sheet } from '@/components/overlays/Sheet';
import { fromIso, lengthOf, MINUTE } from '@/core/time';
import { MAX_PLAN_MIN } from '@/domain/limits';
import type { RunningSession } from '@/domain/rows';
import { plannedSpan } from '@/domain/sessions/session';
import { stopAndTell } from '@/flows/stopAndTell';
import { useApp } from '@/hooks/useApp';
import { useDurationDraft } from '@/hooks/useDurationDraft';
import { t } from '@/i18n/strings';

interface LengthSheetProps {
  readonly session: RunningSession;
  readonly onClose: () => void;
}

/** Stops a session whose length the clock cannot tell. */
export function LengthSheet({ session, onClose }: LengthSheetProps): ReactNode {
  const app = useApp();
  const duration = useDurationDraft(
    Math.min(lengthOf(plannedSpan(session)) / MINUTE, MAX_PLAN_MIN),
  );

  function save(): void {
    const minutes = duration.submit();
    if (minutes) stopAndTell(app, fromIso(session.actualStart) + minutes * MINUTE);
  }

  return (
    <Sheet
      title={t('timer.length.title')}
      hint={t('timer.length.hint')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <DurationField {...duration.field} />
    </Sheet>
  );
}
