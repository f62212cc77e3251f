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
    submit() {
      const checked = check(text);
      if (checked.ok) return checked.value;
      setDraft({ text, problem: checked.problem });
      return null;
    },
  };
}
