import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { dayOf } from '@/core/calendar';
import { lengthOf, type Instant, type Span } from '@/core/time';
import type { EditContext } from '@/domain/sessions/editing/pickedTimes';
import {
  growsPastADay,
  type EditProblem,
  type SessionChanges,
  type SessionFacts,
} from '@/domain/sessions/editing/sessionEdits';
import { spanByWayOut, type WayOut } from '@/domain/sessions/editing/waysOut';
import { goBack } from '@/flows/navigation';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useSessionDraft, type SessionDraft } from '@/hooks/useSessionDraft';
import { dateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { editContextOf } from '@/state/actions/recordActions';
import { ask } from '@/state/questionStore';

export interface RecordFormState {
  readonly facts: SessionFacts;
  readonly draft: SessionDraft;
  readonly save: (wayOut?: WayOut) => void;
  /** Runs a last step and, unless that returns false, leaves without asking, and only once. */
  readonly leaveAfter: (lastStep: () => boolean) => void;
  readonly isDone: () => boolean;
}

function askAboutLength(span: Span, { now, zone }: EditContext): Promise<boolean> {
  const dateOf = (instant: Instant): string => dateText(dayOf(instant, zone), dayOf(now, zone));
  return ask({
    icon: 'calendar-outline',
    title: t('record.long.title'),
    text: t('record.long.text', {
      duration: lengthOf(span),
      first: dateOf(span.start),
      last: dateOf(span.end),
    }),
    yes: t('record.long.yes'),
    no: t('unsaved.keep'),
  });
}

/** A record's draft and the ways to leave it. `write` stores the changes, or says why it cannot. */
export function useRecordForm(
  facts: SessionFacts,
  write: (changes: SessionChanges) => EditProblem | null,
): RecordFormState {
  const app = useLoadedApp();
  const draft = useSessionDraft(facts);
  const navigation = useNavigation();
  const isDone = useRef(false);

  function leaveAfter(lastStep: () => boolean): void {
    if (isDone.current || !lastStep()) return;
    isDone.current = true;
    // The router's own way back waits a render, in which the whole form would be drawn again.
    if (navigation.canGoBack()) navigation.goBack();
    else goBack();
  }

  async function save(wayOut?: WayOut): Promise<void> {
    const changes = { ...draft.changes, wayOut };
    const around = editContextOf(app);
    const span = spanByWayOut(facts, changes, around);
    if (span.ok && growsPastADay(facts, span.value) && !(await askAboutLength(span.value, around)))
      return;
    leaveAfter(() => {
      const problem = write(changes);
      if (problem) draft.refuse(problem);
      return !problem;
    });
  }

  return { facts, draft, save, leaveAfter, isDone: () => isDone.current };
}
