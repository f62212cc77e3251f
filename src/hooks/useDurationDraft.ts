import { useState } from 'react';
import { checkDuration, readDuration, type DurationProblem } from '@/i18n/readDuration';

export interface DurationDraft {
  /** Null while the field holds no length that a plan can have. */
  readonly minutes: number | null;
  /** Gives `minutes`, and from then on shows any problem at the field. */
  readonly submit: () => number | null;
  readonly field: {
    /** Minutes, or the text while the user types. */
    readonly value: number | string;
    readonly onChange: (value: number | string) => void;
    readonly problem?: DurationProblem;
  };
}

/** The state behind a `DurationField`, which shows `untouchedMin` until it is changed. */
export function useDurationDraft(untouchedMin: number): DurationDraft {
  const [value = untouchedMin, setValue] = useState<number | string>();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const reading = typeof value === 'string' ? readDuration(value) : checkDuration(value);
  const minutes = reading.ok ? reading.value : null;
  return {
    minutes,
    submit() {
      setWasSubmitted(true);
      return minutes;
    },
    field: {
      value,
      onChange: setValue,
      problem: wasSubmitted && !reading.ok ? reading.problem : undefined,
    },
  };
}
