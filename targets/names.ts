/** The widget's name in app.json, on both platforms. Renaming it empties users' placed widgets. */
export const WIDGET_NAME = 'SweephandTimer';

/** While a session runs, the Dial shows it. */
export const DIAL_URL = 'sweephand:///';

/** Apart from the app's own keys, which it reads and checks at each launch. */
export const STORAGE_PREFIX = 'sweephand-widgets/';
