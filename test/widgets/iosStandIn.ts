import { Platform } from 'react-native';

const freshInstall = () => ({
  layouts: {},
  timeline: [],
  activities: [],
  /** Ended activities that stay on the Lock Screen. */
  lingering: [],
  allowsActivities: true,
  isAppActive: () => true,
});

/** What iOS holds for the app. It outlives a relaunch. */
export const ios = freshInstall();

let activityCount = 0;

function assertStorable(value) {
  if (value === null || value === undefined) throw new Error('UserDefaults cannot hold a null');
  if (typeof value === 'object') Object.values(value).forEach(assertStorable);
}

class Widget {
  constructor(_name, layout) {
    ios.layouts.widget = layout;
  }

  updateTimeline(entries) {
    assertStorable(entries);
    ios.timeline = entries;
  }
}

class Activity {
  id = ++activityCount;

  constructor(props, url, staleDate) {
    Object.assign(this, { props: JSON.parse(props), url, staleDate });
  }

  async update(props, staleDate) {
    if (!ios.activities.includes(this)) throw new Error("Can't find live activity");
    Object.assign(this, { props: JSON.parse(props), staleDate });
  }

  async end(policy) {
    if (!ios.activities.includes(this)) throw new Error("Can't find live activity");
    ios.activities = ios.activities.filter((activity) => activity !== this);
    if (policy !== 'immediate') ios.lingering.push(this);
  }
}

class LiveActivityFactory {
  constructor(_name, layout) {
    ios.layouts.activity = layout;
  }

  start(props, url, staleDate) {
    if (!ios.allowsActivities) throw new Error('Live Activities are not supported on this device');
    if (!ios.isAppActive()) throw new Error('Failed to start live activity: not in the foreground');
    if (Buffer.byteLength(props) > 4096)
      throw new Error('Failed to start live activity: too large');
    return addActivity(props, url, staleDate);
  }

  getInstances() {
    return [...ios.activities];
  }
}

export function addActivity(props = '{}', url?, staleDate?) {
  const activity = new Activity(props, url, staleDate);
  ios.activities.push(activity);
  return activity;
}

/** Stands in for the native half of expo-widgets, so that its JavaScript half runs for real. */
export function resetIos({ hasWidgets = true, version = '18.0' } = {}) {
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Object.assign(ios, freshInstall());
  globalThis.expo.modules.ExpoWidgets = hasWidgets ? { Widget, LiveActivityFactory } : undefined;
}
