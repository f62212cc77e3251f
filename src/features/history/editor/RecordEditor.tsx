import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/Notice';
import type { FinishedSession } from '@/domain/rows';
import { clashOf } from '@/domain/sessions/occupancy';
import { actualSpan } from '@/domain/sessions/session';
import { useLocalClock } from '@/hooks/useClock';
import { useAllData } from '@/hooks/useDataDuring';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useTheme } from '@/hooks/useTheme';
import { overlapText } from '@/i18n/editProblemText';
import { t } from '@/i18n/strings';
import { editRecord } from '@/state/actions/recordActions';
import { offerUndo } from '@/state/toastStore';
import { deleteRecordAndTell } from '../recordToasts';
import { LengthsCard } from './LengthsCard';
import { OverlapChoices } from './OverlapChoices';
import { RecordForm } from './RecordForm';
import { ReplacedNote } from './ReplacedNote';
import { SplitButton } from './SplitButton';
import { useRecordForm } from './useRecordForm';

export function RecordEditor({ record }: { readonly record: FinishedSession }): ReactNode {
  const { tw } = useTheme();
  const app = useLoadedApp();
  const local = useLocalClock();
  const form = useRecordForm({ ...record, ...actualSpan(record) }, (changes) => {
    if (Object.values(changes).every((change) => change === undefined)) return null;
    const outcome = editRecord(app, record, changes);
    if (!outcome.ok) return outcome.problem;
    offerUndo(t('record.saved'), outcome.value.undo);
    return null;
  });
  const { facts, draft } = form;
  const overlap = useAllData(({ sessions, categories }) => {
    const other = clashOf(record, sessions.finished);
    return other ? overlapText(other, categories, local) : null;
  });

  function remove(): boolean {
    deleteRecordAndTell(app, record);
    return true;
  }

  return (
    <RecordForm
      title={t('record.editTitle')}
      form={form}
      footer={
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            kind="destructive"
            label={t('common.delete')}
            onPress={() => form.leaveAfter(remove)}
            style={tw`grow`}
          />
          <View style={tw`grow`}>
            <SplitButton record={record} form={form} />
          </View>
          <Button label={t('common.save')} onPress={() => form.save()} style={tw`grow-4`} />
        </View>
      }
    >
      <LengthsCard standing={facts} picked={draft.changes} record={record} />
      {overlap && !draft.problem && (
        <>
          <Notice tone="caution" text={overlap} />
          <OverlapChoices form={form} />
        </>
      )}
      <ReplacedNote record={record} field={draft.note} />
    </RecordForm>
  );
}
