import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import type { FinishedSession } from '@/domain/rows';
import { useApp } from '@/hooks/useApp';
import type { SessionDraft } from '@/hooks/useSessionDraft';
import { t } from '@/i18n/strings';
import { keepTypedNote, replacedNote } from '@/state/typedNotes';

interface ReplacedNoteProps {
  readonly record: FinishedSession;
  readonly field: SessionDraft['note'];
}

/** Offers back a note that sync replaced. It goes under the other one, so that neither is lost. */
export function ReplacedNote({ record, field }: ReplacedNoteProps): ReactNode {
  const app = useApp();
  const note = useStore(app.typedNotes, (typed) => replacedNote(typed, record));
  if (!note || field.value.includes(note)) return null;
  return (
    <Notice
      tone="action"
      text={t('sync.replacedNote', { note })}
      action={{
        label: t('sync.replacedNote.add'),
        run: () => field.onChange(`${field.value.trim()}\n${note}`.trim()),
      }}
      onDismiss={() => keepTypedNote(app, { id: record.id })}
    />
  );
}
