import { useState } from 'react';
import { MINUTE } from '@/core/time';
import { MAX_TARGET_MIN, MIN_PLAN_MIN } from '@/domain/limits';
import type { WeeklyTarget } from '@/domain/rows';
import { durationText } from '@/i18n/durations';
import { readHours } from '@/i18n/readDuration';
import type { TargetFieldProps } from './TargetField';

interface TargetDraft {
  readonly isChanged: boolean;
  /** Null for no target. Undefined if the hours are at fault, which the field then says. */
  readonly submit: () => WeeklyTarget | null | undefined;
  readonly field: TargetFieldProps;
}

/** The state behind a `TargetField`, which shows `saved` until it is changed. */
export function useTargetDraft(saved?: WeeklyTarget | null): TargetDraft {
  const savedBound = saved?.bound ?? 'none';
  const savedHours = saved ? durationText(saved.minutes * MINUTE) : '';
  const [bound = savedBound, setBound] = useState<TargetFieldProps['bound']>();
  const [hours = savedHours, setHours] = useState<string>();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const typedMin = readHours(hours) ?? 0;
  const minutes = typedMin >= MIN_PLAN_MIN && typedMin <= MAX_TARGET_MIN ? typedMin : undefined;

  return {
    isChanged: bound !== savedBound || (bound !== 'none' && hours !== savedHours),
    submit() {
      setWasSubmitted(true);
      if (bound === 'none') return null;
      return minutes === undefined ? undefined : { ...saved, bound, minutes };
    },
    field: {
      bound,
      hours,
      minutes,
      isInvalid: wasSubmitted && minutes === undefined,
      onBound: setBound,
      onHours: setHours,
    },
  };
}
