import { MINUTE } from '@/core/time';

/** Slot 1 is the dial's outer ring. */
export const SLOTS = [1, 2, 3, 4, 5] as const;
export type Slot = (typeof SLOTS)[number];

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** In code points. */
export const MAX_NAME_LENGTH = 30;
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

export const MIN_PLAN_MIN = 5;
export const MAX_PLAN_MIN = 720;
export const PLAN_STEP_MIN = 5;

export const canBePlanned = (minutes: number): boolean =>
  minutes >= MIN_PLAN_MIN && minutes <= MAX_PLAN_MIN;

export const TARGET_BOUNDS = ['atLeast', 'atMost'] as const;
export const MAX_TARGET_MIN = 7 * 24 * 60;

export const SHORTEST_RECORD_MS = 3 * MINUTE;
