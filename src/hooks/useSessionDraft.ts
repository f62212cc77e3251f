import { useState } from 'react';
import { wallTimeOf, type WallTime } from '@/core/calendar';
import type { Instant } from '@/core/time';
import { canonicalId } from '@/domain/categories/catalog';
import { isMoved, type Edge } from '@/domain/sessions/pickedTimes';
import type { EditProblem, SessionChanges, SessionFacts } from '@/domain/sessions/sessionEdits';
import { editProblemText } from '@/i18n/editProblemText';
import { useLocalClock } from './useClock';
import { useData } from './useData';

interface DraftField<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly error?: string;
}

export interface SessionDraft extends Readonly<Record<Edge, DraftField<WallTime>>> {
  readonly category: DraftField<string>;
  readonly note: DraftField<string>;
  readonly changes: SessionChanges;
  readonly hasChanges: boolean;
  readonly problem?: EditProblem;
  /** Shows the problem at its field, until the next change. */
  readonly refuse: (problem: EditProblem) => void;
}

/** The state behind a session's fields. One that is untouched, or put back, follows `facts`. */
export function useSessionDraft(facts: SessionFacts): SessionDraft {
  const local = useLocalClock();
  const categories = useData((data) => data.categories);
  const [changes, setChanges] = useState<SessionChanges>({});
  const [problem, setProblem] = useState<EditProblem>();

  function change(fields: SessionChanges): void {
    setChanges((earlier) => ({ ...earlier, ...fields }));
    setProblem(undefined);
  }

  const errorAt = (field: EditProblem['field']): string | undefined =>
    problem?.field === field ? editProblemText(problem, categories, local) : undefined;

  const timeField = (field: Edge, saved: Instant): DraftField<WallTime> => ({
    value: changes[field] ?? wallTimeOf(saved, local.zone),
    onChange: (time) => change({ [field]: isMoved(saved, time, local.zone) ? time : undefined }),
    error: errorAt(field),
  });

  const textField = (field: 'categoryId' | 'note', saved: string): DraftField<string> => ({
    value: changes[field] ?? saved,
    onChange: (text) => change({ [field]: text === saved ? undefined : text }),
  });

  return {
    category: textField('categoryId', canonicalId(categories, facts.categoryId)),
    start: timeField('start', facts.start),
    finish: timeField('finish', facts.end),
    note: { ...textField('note', facts.note ?? ''), error: errorAt('note') },
    changes,
    hasChanges: Object.values(changes).some((value) => value !== undefined),
    problem,
    refuse: setProblem,
  };
}
