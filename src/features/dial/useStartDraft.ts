import { useMemo, useState } from 'react';
import {
  earlierStarts,
  lastStopBefore,
  lengthFrom,
  type EarlierStart,
} from '@/domain/sessions/earlierStarts';
import type { SessionPlan } from '@/domain/sessions/session';
import { checkedNote } from '@/domain/sessions/sessionEdits';
import { lastFollower } from '@/domain/sessions/suggestions';
import { useApp } from '@/hooks/useApp';
import { useThisMinute } from '@/hooks/useClock';
import { useAllData } from '@/hooks/useDataDuring';
import { useDataNow } from '@/hooks/useDataNow';
import { useDurationDraft, type DurationDraft } from '@/hooks/useDurationDraft';
import { useLastLengthMin } from '@/hooks/useRecentPlans';
import { t } from '@/i18n/strings';

interface Choice<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export interface StartDraft {
  readonly category: Choice<string>;
  readonly duration: DurationDraft;
  readonly lastLengthMin: number;
  /** Null for now. */
  readonly earlier: Choice<EarlierStart | null> & { readonly offered: readonly EarlierStart[] };
  /** Null until its field is opened. */
  readonly note: Choice<string | null> & { readonly error?: string };
  readonly next: Choice<SessionPlan | null>;
  /** Null while a field has a problem, which it then shows. */
  readonly submit: () => SessionPlan | null;
}

/** The state behind the start sheet. What is untouched follows the category's last timer. */
export function useStartDraft(firstCategoryId: string): StartDraft {
  const app = useApp();
  const [categoryId, setCategoryId] = useState(firstCategoryId);
  const [earlier, setEarlier] = useState<EarlierStart | null>(null);
  const [note, setNote] = useState<string | null>(null);

  const data = useAllData((all) => all);
  const usualNext = useMemo(
    () => (data ? lastFollower(data, categoryId) : null),
    [data, categoryId],
  );
  const [next = usualNext, setNext] = useState<SessionPlan | null>();

  const thisMinute = useThisMinute();
  const lastStop = useDataNow(({ sessions }, now) => lastStopBefore(sessions, now)) ?? null;
  const lastLengthMin = useLastLengthMin(categoryId);
  const duration = useDurationDraft(
    lengthFrom(earlier?.start ?? thisMinute, thisMinute, lastLengthMin),
  );
  const isNoteValid = checkedNote(note ?? '').ok;

  /** The chips are drawn to the minute, and "−5 m" is taken from this very second. */
  function chooseStart(chosen: EarlierStart | null): void {
    setEarlier(
      earlierStarts(app.now(), lastStop).find(({ back }) => back === chosen?.back) ?? null,
    );
  }

  function submit(): SessionPlan | null {
    const durationMin = duration.submit();
    if (!durationMin || !isNoteValid) return null;
    const followedBy = next && {
      categoryId: next.categoryId,
      durationMin: next.durationMin,
      backMin: durationMin,
    };
    return { categoryId, durationMin, start: earlier?.start, note, followedBy };
  }

  return {
    category: { value: categoryId, onChange: setCategoryId },
    duration,
    lastLengthMin,
    earlier: {
      value: earlier,
      onChange: chooseStart,
      offered: earlierStarts(thisMinute, lastStop),
    },
    note: {
      value: note,
      onChange: setNote,
      error: isNoteValid ? undefined : t('record.problem.tooLong'),
    },
    next: { value: next, onChange: setNext },
    submit,
  };
}
