import type { SharedTimerState } from '@/domain/sessions/sharedTimerState';
import { timerViewOf } from '../../targets/timerView';
import { at, iso } from '../rows';

export const LONGEST_NAME = 'Quarterly "planning" & reviews';

export const aTimerState = (overrides: Partial<SharedTimerState> = {}): SharedTimerState => ({
  sessionId: 'session',
  categoryName: 'Study',
  slot: 2,
  actualStart: iso('10:00'),
  plannedEnd: iso('10:50'),
  ...overrides,
});

export const viewAt = (time: string, state: SharedTimerState | null = aTimerState()) =>
  timerViewOf(state, at(time), { zone: 'UTC', uses24Hours: true });
