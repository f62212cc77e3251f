import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { LinkButton } from '@/components/controls/LinkButton';
import { NoteField } from '@/components/fields/NoteField';
import { Sheet } from '@/components/overlays/Sheet';
import { runningFacts } from '@/domain/sessions/editing/sessionEdits';
import { useCategoryLook, useData } from '@/hooks/useData';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { t } from '@/i18n/strings';
import { correctSession } from '@/state/actions/recordActions';
import { useSessionSheet, type SessionSheetProps } from './useSessionSheet';

const LEAST_WIDTH = 88;

function NoteSheet({ session, onClose }: SessionSheetProps): ReactNode {
  const app = useLoadedApp();
  const { name } = useCategoryLook(session.categoryId);
  const draft = useSessionDraft({ ...runningFacts(session), note: session.note });

  function save(note: string | undefined): void {
    const outcome = correctSession(app, session, { note });
    if (outcome.ok) onClose();
    else draft.refuse(outcome.problem);
  }

  return (
    <Sheet
      title={name}
      hasUnsavedChanges={draft.hasChanges}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => save(draft.changes.note)} />}
    >
      <NoteField categoryId={session.categoryId} {...draft.note} onPick={save} />
    </Sheet>
  );
}

/** Shows the running session's note, and leads to writing it. */
export function TimerNote(): ReactNode {
  const note = useData(({ sessions }) => sessions.running?.note ?? '');
  const { open, sheet } = useSessionSheet((props) => <NoteSheet {...props} />);
  return (
    <>
      <LinkButton
        icon="create-outline"
        label={note || t('note.add')}
        aria-label={note ? t('note.change', { note }) : t('note.add')}
        // A long note gives way to the category's name, but the invitation to write one does not.
        style={{ flexShrink: note ? 100 : 0, minWidth: LEAST_WIDTH }}
        onPress={open}
      />
      {sheet}
    </>
  );
}
