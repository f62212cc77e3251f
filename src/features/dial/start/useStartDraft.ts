import { useMemo, useState } from 'react';
import type { Instant } from '@/core/time';
import {
  earlierStarts,
  lastStopBefore,
  lengthFrom,
  type EarlierStart,
} from '@/domain/sessions/earlierStarts';
import { checkedNote } from '@/domain/sessions/editing/sessionEdits';
import type { SessionPlan } from '@/domain/sessions/session';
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
  /** The chosen start to the second, where `earlier` has it to the minute. */
  readonly startAt: (now: Instant) => Instant;
  /** Null while a field has a problem, which it then shows. */
  readonly submit: () => SessionPlan | null;
}

/** The state behind the start sheet. What is untouched follows the category's last timer. */
export function useStartDraft(firstCategoryId: string): StartDraft {
  const app = useApp();
  const [categoryId, setCategoryId] = useState(firstCategoryId);
  const [back, setBack] = useState<EarlierStart['back']>();
  const [note, setNote] = useState<string | null>(null);

  const data = useAllData((all) => all);
  const usualNext = useMemo(
    () => (data ? lastFollower(data, categoryId) : null),
    [data, categoryId],
  );
  const [next = usualNext, setNext] = useState<SessionPlan | null>();

  const thisMinute = useThisMinute();
  const lastStop = useDataNow(({ sessions }, now) => lastStopBefore(sessions, now)) ?? null;
  const offered = earlierStarts(thisMinute, lastStop);
  const earlier = offered.find((offer) => offer.back === back) ?? null;
  const lastLengthMin = useLastLengthMin(categoryId);
  const duration = useDurationDraft(
    lengthFrom(earlier?.start ?? thisMinute, thisMinute, lastLengthMin),
  );
  const isNoteValid = checkedNote(note ?? '').ok;

  const startAt = (now: Instant): Instant =>
    earlierStarts(now, lastStop).find((offer) => offer.back === earlier?.back)?.start ?? now;

  function submit(): SessionPlan | null {
    const durationMin = duration.submit();
    if (!durationMin || !isNoteValid) return null;
    const followedBy = next && {
      categoryId: next.categoryId,
      durationMin: next.durationMin,
      backMin: durationMin,
    };
    return { categoryId, durationMin, start: startAt(app.now()), note, followedBy };
  }

  return {
    category: { value: categoryId, onChange: setCategoryId },
    duration,
    lastLengthMin,
    earlier: {
      value: earlier,
      onChange: (chosen) => setBack(chosen?.back),
      offered,
    },
    note: {
      value: note,
      onChange: setNote,
      error: isNoteValid ? undefined : t('record.problem.tooLong'),
    },
    next: { value: next, onChange: setNext },
    startAt,
    submit,
  };
}
