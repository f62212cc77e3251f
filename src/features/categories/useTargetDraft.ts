import { useState } from 'react';
import { MAX_TARGET_MIN, MIN_PLAN_MIN } from '@/domain/limits';
import type { WeeklyTarget } from '@/domain/rows';
import { readHours } from '@/i18n/readDuration';
import type { TargetFieldProps } from './TargetField';

interface TargetDraft {
  readonly isChanged: boolean;
  /** Null for no target. Undefined if the hours are at fault, which the field then says. */
  readonly submit: () => WeeklyTarget | null | undefined;
  readonly field: TargetFieldProps;
}

/** "9" or "7:30", as one would type it. */
const hoursText = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`.replace(':00', '');

/** The state behind a `TargetField`, which shows `saved` until it is changed. */
export function useTargetDraft(saved?: WeeklyTarget | null): TargetDraft {
  const savedBound = saved?.bound ?? 'none';
  const savedHours = saved ? hoursText(saved.minutes) : '';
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
