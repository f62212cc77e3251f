import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Notice } from '@/components/Notice';
import type { FinishedSession } from '@/domain/rows';
import { clashOf } from '@/domain/sessions/occupancy';
import { actualSpan } from '@/domain/sessions/session';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { overlapText } from '@/i18n/editProblemText';
import { t } from '@/i18n/strings';
import { editRecord } from '@/state/recordActions';
import { offerUndo } from '@/state/toastStore';
import { deleteRecordAndTell } from '../recordToasts';
import { LengthsCard } from './LengthsCard';
import { RecordForm } from './RecordForm';
import { ReplacedNote } from './ReplacedNote';
import { useLeaveGuard } from './useLeaveGuard';

export function RecordEditor({ record }: { readonly record: FinishedSession }): ReactNode {
  const app = useApp();
  const local = useLocalClock();
  const facts = { ...record, ...actualSpan(record) };
  const draft = useSessionDraft(facts);
  const leaveAfter = useLeaveGuard(draft.hasChanges);
  const overlap = useData(({ sessions, categories }) => {
    const other = clashOf(record, sessions.finished);
    return other && overlapText(other, categories, local);
  });

  function save(): boolean {
    if (!draft.hasChanges) return true;
    const outcome = editRecord(app, record, draft.changes);
    if (outcome.ok) offerUndo(t('record.saved'), outcome.value.undo);
    else draft.refuse(outcome.problem);
    return outcome.ok;
  }

  function remove(): boolean {
    deleteRecordAndTell(app, record);
    return true;
  }

  return (
    <RecordForm
      title={t('record.editTitle')}
      draft={draft}
      footer={
        <ButtonRow>
          <Button
            kind="destructive"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => leaveAfter(remove)}
          />
          <Button label={t('common.save')} onPress={() => leaveAfter(save)} />
        </ButtonRow>
      }
    >
      <LengthsCard standing={facts} picked={draft.changes} record={record} />
      {overlap && !draft.problem && <Notice tone="caution" text={overlap} />}
      <ReplacedNote record={record} field={draft.note} />
    </RecordForm>
  );
}
