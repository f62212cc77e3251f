import { dayOf } from '@/core/calendar';
import { lengthOf, type Instant, type Span } from '@/core/time';
import type { Surroundings } from '@/domain/sessions/pickedTimes';
import {
  growsPastADay,
  type EditProblem,
  type SessionChanges,
  type SessionFacts,
} from '@/domain/sessions/sessionEdits';
import { spanByWayOut, type WayOut } from '@/domain/sessions/waysOut';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useSessionDraft, type SessionDraft } from '@/hooks/useSessionDraft';
import { dateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { ask } from '@/state/questionStore';
import { surroundingsIn } from '@/state/recordActions';
import { useLeaveGuard } from './useLeaveGuard';

export interface RecordFormState {
  readonly facts: SessionFacts;
  readonly draft: SessionDraft;
  readonly save: (wayOut?: WayOut) => void;
  readonly leaveAfter: (lastStep: () => boolean) => void;
}

function askAboutLength(span: Span, { now, zone }: Surroundings): Promise<boolean> {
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
  const leaveAfter = useLeaveGuard(draft.hasChanges);

  async function save(wayOut?: WayOut): Promise<void> {
    const changes = { ...draft.changes, wayOut };
    const around = surroundingsIn(app);
    const span = spanByWayOut(facts, changes, around);
    if (span.ok && growsPastADay(facts, span.value) && !(await askAboutLength(span.value, around)))
      return;
    leaveAfter(() => {
      const problem = write(changes);
      if (problem) draft.refuse(problem);
      return !problem;
    });
  }

  return { facts, draft, save, leaveAfter };
}
