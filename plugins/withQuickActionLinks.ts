import {
  CodeGenerator,
  withAppDelegate,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

const IOS_METHOD = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    if let url = URL(string: shortcutItem.type) {
      _ = self.application(application, open: url, options: [:])
    }
    completionHandler(true)
  }`;

const ANDROID_METHODS = `  private fun asLink(intent: android.content.Intent): android.content.Intent {
    val shortcut = expo.modules.quickactions.ExpoQuickActionsModule.convertShortcutIntent(intent) ?: return intent
    return android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse(shortcut.id))
  }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(asLink(intent))
  }`;

/**
 * From Recents, or after a change of font size, Android hands the activity its last intent again,
 * also one that was set here. Its link would start another timer.
 */
const ANDROID_LAUNCH = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setData(null) else setIntent(asLink(intent))`;

function insertBefore(file: { contents: string }, anchor: RegExp, tag: string, code: string): void {
  const options = { src: file.contents, newSrc: code, anchor, tag, offset: 0, comment: '//' };
  file.contents = CodeGenerator.mergeContents(options).contents;
}

/**
 * Opens a quick action's id as a link. expo-quick-actions itself loses a tap that launches the app:
 * on iOS under scenes (its pull request 61), and on Android once a redraw of the widget has loaded
 * the bundle, since it reads the launching action only then.
 */
const withQuickActionLinks: ConfigPlugin = (config) => {
  const withIos = withAppDelegate(config, (mod) => {
    insertBefore(mod.modResults, /\/\/ Linking API/, 'quick-action-links', IOS_METHOD);
    return mod;
  });
  return withMainActivity(withIos, (mod) => {
    insertBefore(mod.modResults, /override fun onCreate/, 'quick-action-links', ANDROID_METHODS);
    insertBefore(mod.modResults, /super\.onCreate/, 'quick-action-launch', ANDROID_LAUNCH);
    return mod;
  });
};

export default withQuickActionLinks;
