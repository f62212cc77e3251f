import { useState } from 'react';
import { wallTimeOf, type WallTime } from '@/core/calendar';
import { canonicalId } from '@/domain/categories/catalog';
import { meantTimes, withChoice, type TimeChoices } from '@/domain/sessions/editing/meantDays';
import { isMoved, type Edge } from '@/domain/sessions/editing/pickedTimes';
import type {
  EditProblem,
  SessionChanges,
  SessionFacts,
} from '@/domain/sessions/editing/sessionEdits';
import { editProblemText } from '@/i18n/editProblemText';
import { useLocalClock, useThisMinute } from './useClock';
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
  const [texts, setTexts] = useState<Pick<SessionChanges, 'categoryId' | 'note'>>({});
  const [choices, setChoices] = useState<TimeChoices>({});
  const [problem, setProblem] = useState<EditProblem>();

  const { zone } = local;
  const standing = { start: wallTimeOf(facts.start, zone), finish: wallTimeOf(facts.end, zone) };
  const times = meantTimes(standing, choices, wallTimeOf(useThisMinute(), zone));
  const changes = {
    ...texts,
    ...(isMoved(facts.start, times.start, zone) && { start: times.start }),
    ...(isMoved(facts.end, times.finish, zone) && { finish: times.finish }),
  };

  const errorAt = (field: EditProblem['field']): string | undefined =>
    problem?.field === field ? editProblemText(problem, categories, local) : undefined;

  const timeField = (field: Edge): DraftField<WallTime> => ({
    value: times[field],
    onChange(time) {
      setChoices((earlier) => withChoice(earlier, times, field, time));
      setProblem(undefined);
    },
    error: errorAt(field),
  });

  const textField = (field: 'categoryId' | 'note', saved: string): DraftField<string> => ({
    value: texts[field] ?? saved,
    onChange(text) {
      setTexts((earlier) => ({ ...earlier, [field]: text === saved ? undefined : text }));
      setProblem(undefined);
    },
  });

  return {
    category: textField('categoryId', canonicalId(categories, facts.categoryId)),
    start: timeField('start'),
    finish: timeField('finish'),
    note: { ...textField('note', facts.note ?? ''), error: errorAt('note') },
    changes,
    hasChanges: Object.values(changes).some((value) => value !== undefined),
    problem,
    refuse: setProblem,
  };
}
