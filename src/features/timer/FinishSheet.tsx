import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Sheet } from '@/components/overlays/Sheet';
import type { RunningSession } from '@/domain/rows';
import { pickedSpan } from '@/domain/sessions/pickedTimes';
import { runningFacts } from '@/domain/sessions/sessionEdits';
import { stopAndTell } from '@/flows/stopAndTell';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import { surroundingsIn } from '@/state/recordActions';

interface FinishSheetProps {
  readonly session: RunningSession;
  readonly onClose: () => void;
}

/** Stops a forgotten timer at the time when the session really ended. */
export function FinishSheet({ session, onClose }: FinishSheetProps): ReactNode {
  const app = useApp();
  const facts = runningFacts(session);
  const draft = useSessionDraft(facts);
  const time = useClock((now, local) => timeAndDayText(facts.start, now, local));

  function save(): void {
    const span = pickedSpan(facts, draft.changes, surroundingsIn(app));
    if (!span.ok) return draft.refuse(span.problem);
    onClose();
    stopAndTell(app, span.value.end);
  }

  return (
    <Sheet
      title={t('correction.finishTitle')}
      hint={t('correction.finishHint', { time })}
      hasUnsavedChanges={draft.hasChanges}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <WallTimeField
        label={t('record.finish')}
        {...draft.finish}
        error={draft.finish.error ?? draft.start.error}
      />
    </Sheet>
  );
}
