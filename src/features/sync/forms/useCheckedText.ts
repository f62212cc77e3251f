import { useState } from 'react';
import type { Outcome } from '@/core/outcome';

export interface CheckedText<Problem> {
  readonly text: string;
  readonly isChanged: boolean;
  /** From a failed `submit` until the next change. */
  readonly problem?: Problem;
  readonly change: (text: string) => void;
  /** The checked value, or null. */
  readonly submit: () => string | null;
  /** For a problem that shows only once the value is used. */
  readonly refuse: (problem: Problem) => void;
}

export function useCheckedText<Problem>(
  untouched: string,
  check: (text: string) => Outcome<string, Problem>,
): CheckedText<Problem> {
  const [{ text = untouched, problem }, setDraft] = useState<{ text?: string; problem?: Problem }>(
    {},
  );
  return {
    text,
    problem,
    isChanged: text !== untouched,
    change: (typed) => setDraft({ text: typed }),
    refuse: (found) => setDraft((draft) => ({ ...draft, problem: found })),
    submit() {
      const checked = check(text);
      if (checked.ok) return checked.value;
      setDraft({ text, problem: checked.problem });
      return null;
    },
  };
}
