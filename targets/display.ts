import type { SharedTimerState } from '@/domain/sessions/sharedTimerState';
import type { Services } from '@/services/services';

/** Brings one widget, activity or notification in line with the timer. Null means that none runs. */
export type Display = (state: SharedTimerState | null) => Promise<void>;

export type DisplayServices = Pick<Services, 'clock' | 'foreground' | 'locales' | 'storage'>;
