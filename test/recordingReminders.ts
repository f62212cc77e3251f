import type { ReminderMessage, ReminderPermission } from '@/services/reminderScheduler';

interface Scheduled extends ReminderMessage {
  at: number;
  sound: string;
}

/** A scheduler that lists what is pending, and has either platform's ways. */
export function recordingReminders(clock: { now(): number }) {
  const pending = new Map<string, Scheduled>();
  const scheduler = {
    platform: 'ios' as 'ios' | 'android',
    capacity: 64,
    pending,
    state: 'allowed' as ReminderPermission,
    /** What the user says to the prompt. */
    accepts: true as boolean | Promise<boolean>,
    prompts: 0,

    async schedule(id: string, at: number, sound: string, message: ReminderMessage) {
      if (at > clock.now()) scheduler.pending.set(id, { at, sound, ...message });
      else if (scheduler.platform === 'android') scheduler.pending.delete(id);
      else throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    },
    cancel: async (id: string): Promise<void> => void scheduler.pending.delete(id),
    list: async () => [...pending].map(([id, { at }]) => ({ id, at })),
    permission: async (): Promise<ReminderPermission> => scheduler.state,
    async prompt() {
      scheduler.prompts++;
      const canAskAgain = scheduler.platform === 'android' && scheduler.prompts === 1;
      if (await scheduler.accepts) scheduler.state = 'allowed';
      else scheduler.state = canAskAgain ? 'askable' : 'blocked';
    },
    openSystemSettings: async () => {},
    onAnswer: () => () => {},
  };
  return scheduler;
}
