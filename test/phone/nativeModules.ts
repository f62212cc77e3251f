import { randomFillSync, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import appJson from '../../app.json';
import * as notifications from '../fakeNotifications';
import { nativeWidget, resetAndroid } from '../widgets/androidStandIn';
import { resetIos } from '../widgets/iosStandIn';

const freshInstall = () => ({
  storage: new Map(),
  keychain: new Map(),
  quickActions: [],
  locale: { languageCode: 'en', regionCode: 'GB' },
  isSplashShown: true,
});

/** What the system holds for the app, beside its notifications and widgets. It outlives a kill. */
export const phone = freshInstall();

export function install() {
  Object.assign(phone, freshInstall());
  notifications.system.reset();
  resetIos();
  resetAndroid();
}

const asyncStorage = {
  getAllKeys: (done) => done(null, [...phone.storage.keys()]),
  multiGet: (keys, done) =>
    done(
      null,
      keys.map((key) => [key, phone.storage.get(key) ?? null]),
    ),
  multiSet: (pairs, done) => done(pairs.forEach((pair) => phone.storage.set(...pair))),
  multiRemove: (keys, done) => done(keys.forEach((key) => phone.storage.delete(key))),
};

const nothing = async () => {};

const EXPO_MODULES = {
  ExponentConstants: { manifest: appJson.expo, executionEnvironment: 'bare' },
  ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {} },
  ExpoCrypto: { randomUUID, getRandomValues: randomFillSync },
  ExpoHaptics: {
    impactAsync: nothing,
    notificationAsync: nothing,
    performHapticsAsync: nothing,
    selectionAsync: nothing,
  },
  ExpoLocalization: {
    getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true }],
    getLocales: () => [phone.locale],
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => phone.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  },
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => true,
    internalPreventAutoHideAsync: async () => true,
    internalMaybeHideAsync: nothing,
    hide: () => void (phone.isSplashShown = false),
  },
  // These take the same arguments as the library's functions do.
  ExpoNotificationCategoriesModule: notifications,
  ExpoNotificationChannelManager: notifications,
  ExpoNotificationPermissionsModule: notifications,
  ExpoNotificationPresenter: notifications,
  ExpoNotificationsEmitter: notifications,
  ExpoNotificationScheduler: {
    ...notifications,
    scheduleNotificationAsync: (identifier, content, { timestamp: date, ...trigger }) =>
      notifications.scheduleNotificationAsync({
        identifier,
        content,
        trigger: { ...trigger, date },
      }),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
};

/** Gives a new module registry its native half, as a launch does. The preset supplies the rest. */
export function startProcess(launchLink = null) {
  const core = jest.requireMock('expo-modules-core');
  const { AppState, Linking, NativeModules, Platform } = jest.requireActual('react-native');
  const links = new EventEmitter();
  let lastLink = launchLink;

  const ExpoLinking = { getLinkingURL: () => lastLink, clearInitialURL: () => (lastLink = null) };
  const modules = Object.fromEntries(
    Object.entries({ ...EXPO_MODULES, ExpoLinking }).map(([name, members]) => [
      name,
      Object.assign(new core.NativeModule(), members, { __expo_module_name__: name }),
    ]),
  );
  // The preset poses as Expo Go, which has no widgets.
  modules.ExpoGo = null;
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const fromPreset = core[lookUp];
    core[lookUp] = (name) => (name in modules ? modules[name] : fromPreset(name));
  }
  globalThis.expo.modules.ExpoQuickActions = {
    setItems: async (items) => void (phone.quickActions = items),
  };
  Object.assign(NativeModules, { RNCAsyncStorage: asyncStorage, AndroidWidget: nativeWidget });
  NativeModules.SourceCode.getConstants = () => ({ scriptURL: 'file:///main.jsbundle' });
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.0');
  AppState.currentState = 'active';
  Linking.getInitialURL = async () => launchLink;
  Linking.addEventListener = (type, listener) => {
    links.on(type, listener);
    return { remove: () => links.off(type, listener) };
  };
  const presses = notifications.addNotificationResponseReceivedListener((response) =>
    modules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response),
  );
  phone.isSplashShown = true;

  return {
    openLink(url) {
      lastLink = url;
      links.emit('url', { url });
    },
    end: presses.remove,
  };
}
