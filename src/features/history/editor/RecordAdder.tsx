import { useRef, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { WallTime } from '@/core/calendar';
import { addDays } from '@/core/days';
import type { SessionFacts } from '@/domain/sessions/sessionEdits';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useClock';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { t } from '@/i18n/strings';
import { addRecord } from '@/state/recordActions';
import { offerUndo } from '@/state/toastStore';
import { recordInBrief } from '../recordToasts';
import { LengthsCard } from './LengthsCard';
import { RecordForm } from './RecordForm';
import { useLeaveGuard } from './useLeaveGuard';

export function RecordAdder({ suggested }: { readonly suggested: SessionFacts }): ReactNode {
  const app = useApp();
  const draft = useSessionDraft(suggested);
  const leaveAfter = useLeaveGuard(draft.hasChanges);
  const { start, finish } = draft;
  const today = useToday();
  const hasChosenFinishDay = useRef(false);

  // Until the finish has a day of its own it follows the start, past midnight if it has to.
  function finishAfter({ day, minute }: WallTime, picked: WallTime): WallTime {
    if (hasChosenFinishDay.current) return picked;
    return { ...picked, day: picked.minute < minute && day < today ? addDays(day, 1) : day };
  }

  function moveStart(time: WallTime): void {
    start.onChange(time);
    finish.onChange(finishAfter(time, finish.value));
  }

  function moveFinish(time: WallTime): void {
    if (time.day !== finish.value.day) hasChosenFinishDay.current = true;
    finish.onChange(finishAfter(start.value, time));
  }

  function save(): boolean {
    const outcome = addRecord(app, suggested, draft.changes);
    if (outcome.ok)
      offerUndo(t('record.added', recordInBrief(app, outcome.value.record)), outcome.value.undo);
    else draft.refuse(outcome.problem);
    return outcome.ok;
  }

  return (
    <RecordForm
      title={t('record.addTitle')}
      draft={{
        ...draft,
        start: { ...start, onChange: moveStart },
        finish: { ...finish, onChange: moveFinish },
      }}
      footer={<Button label={t('common.save')} onPress={() => leaveAfter(save)} />}
    >
      <LengthsCard standing={suggested} picked={draft.changes} />
    </RecordForm>
  );
}
