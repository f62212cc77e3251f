import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { SessionFacts } from '@/domain/sessions/editing/sessionEdits';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { t } from '@/i18n/strings';
import { addRecord } from '@/state/actions/recordActions';
import { offerUndo } from '@/state/toastStore';
import { recordInBrief } from '../recordToasts';
import { LengthsCard } from './LengthsCard';
import { RecordForm } from './RecordForm';
import { useRecordForm } from './useRecordForm';

export function RecordAdder({ suggested }: { readonly suggested: SessionFacts }): ReactNode {
  const app = useLoadedApp();
  const form = useRecordForm(suggested, (changes) => {
    const outcome = addRecord(app, suggested, changes);
    if (!outcome.ok) return outcome.problem;
    offerUndo(t('record.added', recordInBrief(app, outcome.value.record)), outcome.value.undo);
    return null;
  });

  return (
    <RecordForm
      title={t('record.addTitle')}
      form={form}
      footer={<Button label={t('common.save')} onPress={() => form.save()} />}
    >
      <LengthsCard standing={suggested} picked={form.draft.changes} />
    </RecordForm>
  );
}
