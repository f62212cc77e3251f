import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { FinishedSession } from '@/domain/rows';
import { editedRecord } from '@/domain/sessions/editing/sessionEdits';
import { canSplit, type Split } from '@/domain/sessions/editing/split';
import { actualSpan } from '@/domain/sessions/session';
import { useLocalClock } from '@/hooks/useClock';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { splitRecord, editContextOf } from '@/state/actions/recordActions';
import { offerUndo } from '@/state/toastStore';
import { SplitSheet } from './SplitSheet';
import type { RecordFormState } from './useRecordForm';

interface SplitButtonProps {
  readonly record: FinishedSession;
  readonly form: RecordFormState;
}

/** Splits the record as the form shows it, so that what was typed is saved too. */
export function SplitButton({ record, form: { draft, leaveAfter } }: SplitButtonProps): ReactNode {
  const app = useLoadedApp();
  const local = useLocalClock();
  const [isOpen, setIsOpen] = useState(false);
  const edited = editedRecord(record, draft.changes, editContextOf(app));

  function split(where: Split): boolean {
    const undo = splitRecord(app, record, draft.changes, where);
    if (undo) offerUndo(t('split.done', { time: timeText(where.at, local) }), undo);
    return undo !== null;
  }

  return (
    <>
      <Button
        kind="tinted"
        label={t('split.open')}
        disabled={edited.ok && !canSplit(actualSpan(edited.value))}
        onPress={() => (edited.ok ? setIsOpen(true) : draft.refuse(edited.problem))}
      />
      {isOpen && edited.ok && (
        <SplitSheet
          record={edited.value}
          onSplit={(where) => leaveAfter(() => split(where))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
