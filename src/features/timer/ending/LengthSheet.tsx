import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { DurationField } from '@/components/fields/DurationField';
import { Sheet } from '@/components/overlays/Sheet';
import { fromIso, MINUTE, type Instant } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { likelyLengthMin } from '@/domain/sessions/clockWatch';
import { useApp } from '@/hooks/useApp';
import { useDurationDraft } from '@/hooks/useDurationDraft';
import { t } from '@/i18n/strings';
import { clockWatchOf } from '@/state/following/watchClock';

interface LengthSheetProps {
  readonly session: RunningSession;
  /** Whether another session waits to start. */
  readonly isSwitching: boolean;
  readonly onEnd: (end: Instant) => void;
  readonly onClose: () => void;
}

/** Asks for the length of a session during which the clock was set back. */
export function LengthSheet({ session, isSwitching, onEnd, onClose }: LengthSheetProps): ReactNode {
  const app = useApp();
  const [likelyMin] = useState(() => likelyLengthMin(session, clockWatchOf(app, session)));
  const duration = useDurationDraft(likelyMin);

  function save(): void {
    const minutes = duration.submit();
    if (minutes) onEnd(fromIso(session.actualStart) + minutes * MINUTE);
  }

  return (
    <Sheet
      title={t(isSwitching ? 'plan.switch.byHand' : 'timer.length.title')}
      hint={t('timer.length.hint')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <DurationField {...duration.field} suggestedMin={likelyMin} onSubmit={save} />
    </Sheet>
  );
}
