import { AppRegistry, NativeModules } from 'react-native';
import { WIDGET_NAME } from '../../targets/names';

const PLACED = { widgetName: WIDGET_NAME, widgetId: 7, width: 250, height: 90 };

/** What Android holds for the app. It outlives a relaunch. */
export const android = {
  /** The light and dark trees of the one placed widget. */
  tile: null,
  channels: new Map(),
  notifications: new Map(),
};

export const nativeWidget = {
  getWidgetInfo: async (name) => (name === WIDGET_NAME ? [PLACED] : []),
  drawWidgetById: (trees) => void (android.tile = trees),
};

/** For `jest.mock('expo-notifications')`. */
export const notificationsStandIn = {
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async (id, channel) => void android.channels.set(id, channel),
  setNotificationCategoryAsync: async () => {},
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    const channel = android.channels.get(trigger.channelId);
    android.notifications.set(identifier ?? Symbol('new id'), { content, trigger, channel });
  },
  dismissNotificationAsync: async (id) => void android.notifications.delete(id),
};

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

/** As Android does when the widget is placed, resized or half an hour old. */
export const runWidgetTask = (widgetAction = 'WIDGET_UPDATE') =>
  registerTask.mock.lastCall[1]()({ ...PLACED, widgetAction });

/** Stands in for the widget library's native half, so that its JavaScript half runs for real. */
export function resetAndroid({ hasWidgets = true } = {}) {
  Object.assign(android, { tile: null, channels: new Map(), notifications: new Map() });
  NativeModules.AndroidWidget = hasWidgets ? nativeWidget : undefined;
}
