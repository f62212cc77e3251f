import { bestEffort } from '@/core/bestEffort';
import { SECOND, type Instant } from '@/core/time';
import type { Unsubscribe } from '@/core/together';
import type { OutsideRequest } from '@/domain/outsideRequests';
import type { Sound } from '@/domain/sounds';
import { foreground } from '@/phone/foreground';
import type {
  ReminderMessage,
  ReminderPermission,
  ReminderScheduler,
} from '@/services/reminderScheduler';
import { showToast } from '@/state/toastStore';
import { browserSounds, loadAudio } from './browserSounds';

const PERMISSIONS: Record<NotificationPermission, ReminderPermission> = {
  granted: 'allowed',
  default: 'askable',
  denied: 'blocked',
};

/** What takes each reminder away, whether it is pending or shown. */
const removers = new Map<string, () => void>();
const times = new Map<string, Instant>();
const listeners = new Set<(answer: OutsideRequest) => void>();
let reported: ReminderPermission | undefined;

const alarms = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

/** The timeout is on time in a hidden tab. The ticker notices sleep and a changed clock. */
function setAlarm(at: Instant, ring: () => void): Unsubscribe {
  const timeout = setTimeout(ringIfDue, at - Date.now());
  alarms.add(ringIfDue);
  ticker ??= setInterval(() => alarms.forEach((check) => check()), SECOND);

  function clear(): void {
    clearTimeout(timeout);
    alarms.delete(ringIfDue);
  }

  function ringIfDue(): void {
    if (Date.now() < at) return;
    clear();
    ring();
  }

  return clear;
}

function show(id: string, { title, body, planItemId }: ReminderMessage): void {
  const notification = new Notification(title, { body, tag: id, silent: true });
  notification.onclick = () => {
    window.focus();
    listeners.forEach((listener) => listener({ planItemId }));
  };
  removers.set(id, () => notification.close());
}

function deliver(id: string, sound: Sound, message: ReminderMessage): void {
  if (reported === 'allowed') void bestEffort(() => show(id, message));
  // An app that was told anything else plays the sound itself, but only while it is in view.
  else if (foreground.isActive()) return;
  if (sound !== 'silent') void bestEffort(() => browserSounds.play(sound, 'reminder'));
}

/** Rings for as long as the tab is open. A browser's notifications have no Stop or Extend. */
export const browserReminders: ReminderScheduler = {
  capacity: 64,

  async schedule(id, at, sound, message) {
    removers.get(id)?.();
    const clearAlarm = setAlarm(at, () => deliver(id, sound, message));
    removers.set(id, clearAlarm);
    times.set(id, at);
    if (sound !== 'silent') loadAudio(sound);
  },

  async cancel(id) {
    removers.get(id)?.();
    times.delete(id);
  },

  list: async () => [...times].map(([id, at]) => ({ id, at })),

  async permission() {
    reported = 'Notification' in window ? PERMISSIONS[Notification.permission] : 'blocked';
    return reported;
  },

  async prompt() {
    await Notification.requestPermission();
  },

  openSystemSettings: async () =>
    showToast({ text: 'Allow notifications in this site’s settings, beside the address bar.' }),

  onAnswer(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
