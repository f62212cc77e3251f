import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { SessionFacts } from '@/domain/sessions/sessionEdits';
import { useApp } from '@/hooks/useApp';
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
      draft={draft}
      footer={<Button label={t('common.save')} onPress={() => leaveAfter(save)} />}
    >
      <LengthsCard standing={suggested} picked={draft.changes} />
    </RecordForm>
  );
}
