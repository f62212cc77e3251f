import { createHash, randomBytes } from 'node:crypto';
import type { SharedTimerState } from '@/domain/sessions/sharedTimerState';
import type { Haptic, Services } from '@/services/services';
import { memoryFiles } from './memoryFiles';
import { MemoryStorage } from './memoryStorage';
import { recordingReminders } from './recordingReminders';
import { at, nextId } from './rows';

function testClock() {
  const clock = {
    time: at('10:00'),
    zone: 'UTC',
    uses24Hours: true,
    now: (): number => clock.time,
    tapTime: (): number => clock.now(),
    local: (): { zone: string; uses24Hours: boolean } => ({
      zone: clock.zone,
      uses24Hours: clock.uses24Hours,
    }),
  };
  return clock;
}

function testForeground() {
  const listeners = new Set<() => void>();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(active: boolean) {
      isActive = active;
      listeners.forEach((listener) => listener());
    },
  };
}

function testSecrets() {
  const values = new Map<string, string>();
  return {
    values,
    read: async (name: string) => values.get(name) ?? null,
    write: async (name: string, secret: string) => void values.set(name, secret),
    remove: async (name: string) => void values.delete(name),
  };
}

function recordingSurface() {
  const shown: (SharedTimerState | null)[] = [];
  return {
    shown,
    update: async (state: SharedTimerState) => void shown.push(state),
    clear: async () => void shown.push(null),
  };
}

function recordingSounds() {
  const played: { sound: string; purpose: string }[] = [];
  return {
    played,
    play: async (sound: string, purpose: string) => void played.push({ sound, purpose }),
    stop: () => {},
  };
}

/** A whole device in memory, with the handles that a test needs to steer and to inspect it. */
export function testServices() {
  const haptics: Haptic[] = [];
  const clock = testClock();
  const services = {
    storage: new MemoryStorage(),
    secrets: testSecrets(),
    clock,
    foreground: testForeground(),
    locales: () => [{ code: 'en', region: 'GB' }],
    randomness: {
      uuid: nextId,
      secureBytes: async (count: number): Promise<Uint8Array> => randomBytes(count),
    },
    sha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
    allowsLoopbackHttp: true,
    clipboard: { copyText: async () => true },
    files: memoryFiles(),
    reminders: recordingReminders(clock),
    sounds: recordingSounds(),
    timerSurface: recordingSurface(),
    playHaptic: (haptic: Haptic) => void haptics.push(haptic),
    watchScreenReader: () => () => {},
    applyAppearance: () => {},
    DateTimeField: () => null,
  } satisfies Services;
  return { ...services, haptics };
}
