import { rememberingWeakly } from '@/core/remembering';
import type { FinishedSession } from '../rows';

/** About half a year of heavy use. */
export const RECENT_COUNT = 2000;

/** The end of a list of all records. What reads only this costs no more with ten years. */
export const recentRecords = rememberingWeakly((records: readonly FinishedSession[]) =>
  records.slice(-RECENT_COUNT),
);
