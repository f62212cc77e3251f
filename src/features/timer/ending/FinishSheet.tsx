import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Sheet } from '@/components/overlays/Sheet';
import type { Instant } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { pickedSpan } from '@/domain/sessions/editing/pickedTimes';
import { runningFacts } from '@/domain/sessions/editing/sessionEdits';
import { useClock } from '@/hooks/useClock';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import { editContextOf } from '@/state/actions/recordActions';
import { EndChoices } from './EndChoices';

interface FinishSheetProps {
  readonly session: RunningSession;
  /** Whether it opens on the ways to end, of which picking a time is one. */
  readonly offersChoices?: boolean;
  readonly onEnd: (end: Instant) => void;
  readonly onClose: () => void;
}

/** Asks when a forgotten timer's session really ended. */
export function FinishSheet({
  session,
  offersChoices,
  onEnd,
  onClose,
}: FinishSheetProps): ReactNode {
  const app = useLoadedApp();
  const facts = runningFacts(session);
  const draft = useSessionDraft(facts);
  const [isPicking, setIsPicking] = useState(!offersChoices);
  const time = useClock((now, local) => timeAndDayText(facts.start, now, local));

  function save(): void {
    const span = pickedSpan(facts, draft.changes, editContextOf(app));
    if (span.ok) onEnd(span.value.end);
    else draft.refuse(span.problem);
  }

  return (
    <Sheet
      title={t('correction.finishTitle')}
      hint={t('timer.started', { time })}
      hasUnsavedChanges={draft.hasChanges}
      onClose={onClose}
      footer={isPicking && <Button label={t('common.save')} onPress={save} />}
    >
      {isPicking ? (
        <WallTimeField
          label={t('record.finish')}
          {...draft.finish}
          error={draft.finish.error ?? draft.start.error}
        />
      ) : (
        <EndChoices session={session} onEnd={onEnd} onPick={() => setIsPicking(true)} />
      )}
    </Sheet>
  );
}
