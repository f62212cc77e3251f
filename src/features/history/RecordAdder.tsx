import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { WallTime } from '@/core/calendar';
import type { SessionFacts } from '@/domain/sessionEdits';
import { useApp } from '@/hooks/useApp';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { t } from '@/i18n/strings';
import { addRecord } from '@/state/recordActions';
import { offerUndo } from '@/state/toastStore';
import { LengthsCard } from './LengthsCard';
import { RecordForm } from './RecordForm';
import { recordInBrief } from './recordToasts';
import { useLeaveGuard } from './useLeaveGuard';

export function RecordAdder({ suggested }: { readonly suggested: SessionFacts }): ReactNode {
  const app = useApp();
  const draft = useSessionDraft(suggested);
  const leaveAfter = useLeaveGuard(draft.hasChanges);
  const { start, finish } = draft;

  // A finish on the start's day goes along with it, so another day needs choosing only once.
  function moveStart(time: WallTime): void {
    if (finish.value.day === start.value.day) finish.onChange({ ...finish.value, day: time.day });
    start.onChange(time);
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
      draft={{ ...draft, start: { ...start, onChange: moveStart } }}
      footer={<Button label={t('common.save')} onPress={() => leaveAfter(save)} />}
    >
      <LengthsCard standing={suggested} picked={draft.changes} />
    </RecordForm>
  );
}
