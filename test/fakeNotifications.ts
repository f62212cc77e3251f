import { Platform } from 'react-native';

// Stands in for expo-notifications, after its documentation and its native sources.

const IS_IOS = Platform.OS === 'ios';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const freshPhone = () => ({
  pending: new Map(),
  shown: new Map(),
  channels: new Map(),
  categories: new Map(),
  isGranted: false,
  allowsSound: true,
  /** What the user says to the prompt. */
  accepts: true,
  refusals: 0,
  lastResponse: null,
});

const listeners = new Set();

/** The system's side, for a test to steer and to inspect. */
export const system = {
  ...freshPhone(),
  handler: null,
  reset: () => Object.assign(system, freshPhone()),
  deliver(id) {
    const request = system.pending.get(id);
    system.pending.delete(id);
    system.shown.set(id, request);
    return request;
  },
  /** A response goes to the listeners, and also stays readable until it is cleared. */
  tap(request, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    const response = { actionIdentifier, notification: { request } };
    system.lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },
};

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const AndroidNotificationPriority = { HIGH: 'high' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = (handler) => void (system.handler = handler);

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { identifier, trigger } = request;
  const date = IS_IOS ? Math.floor(trigger.date / 1000) * 1000 : trigger.date;
  if (trigger.type !== 'date') system.shown.set(identifier, request);
  else if (date > Date.now()) system.pending.set(identifier, { ...request, ringsAt: date });
  else if (IS_IOS) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  else system.pending.delete(identifier);
  return identifier;
});

export const getAllScheduledNotificationsAsync = jest.fn(async () => [...system.pending.values()]);

export const getPresentedNotificationsAsync = jest.fn(async () =>
  [...system.shown.values()].map((request) => ({ request })),
);

export const cancelScheduledNotificationAsync = jest.fn(async (id) => system.pending.delete(id));

export const dismissNotificationAsync = jest.fn(async (id) => system.shown.delete(id));

export const setNotificationCategoryAsync = jest.fn(async (id, actions) =>
  system.categories.set(id, actions),
);

export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  // Of a channel that exists, only the name can change.
  system.channels.set(
    id,
    Object.assign(system.channels.get(id) ?? channel, { name: channel.name }),
  );
});

export const getNotificationChannelAsync = jest.fn(async (id) => system.channels.get(id) ?? null);

export const getPermissionsAsync = jest.fn(async () => {
  const { isGranted: granted, refusals, allowsSound } = system;
  const withheld = IS_IOS && refusals === 0 ? 'undetermined' : 'denied';
  return {
    granted,
    status: granted ? 'granted' : withheld,
    canAskAgain: refusals < (IS_IOS ? 1 : 2),
    ...(IS_IOS && { ios: { allowsSound: granted && allowsSound } }),
  };
});

export const requestPermissionsAsync = jest.fn(async () => {
  const { canAskAgain } = await getPermissionsAsync();
  if (canAskAgain && (IS_IOS || system.channels.size > 0)) {
    if (system.accepts) system.isGranted = true;
    else system.refusals++;
  }
  return getPermissionsAsync();
});

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getLastNotificationResponse = () => system.lastResponse;

export const clearLastNotificationResponse = () => void (system.lastResponse = null);
