import { useState } from 'react';
import { MINUTE } from '@/core/time';
import { durationText } from '@/i18n/durations';
import { readDuration, type DurationProblem } from '@/i18n/readDuration';

export interface DurationDraft {
  /** Null while the text is no length that a plan can have. */
  readonly minutes: number | null;
  /** Gives `minutes`, and from then on shows any problem at the field. */
  readonly submit: () => number | null;
  readonly field: {
    readonly text: string;
    readonly onChangeText: (text: string) => void;
    readonly problem?: DurationProblem;
  };
}

/** The state behind a `DurationField`, which shows `untouchedMin` until it is changed. */
export function useDurationDraft(untouchedMin: number): DurationDraft {
  const [typed, setTyped] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const text = typed ?? durationText(untouchedMin * MINUTE);
  const reading = readDuration(text);
  const minutes = reading.ok ? reading.value : null;
  return {
    minutes,
    submit() {
      setWasSubmitted(true);
      return minutes;
    },
    field: {
      text,
      onChangeText: setTyped,
      problem: wasSubmitted && !reading.ok ? reading.problem : undefined,
    },
  };
}
